import { useNavigation } from "@react-navigation/native";
import { type FinishedTool, finishTool } from "@/actions/tools/finishTool";
import { assessRisk } from "@/domain/risk/assessRisk";
import { useAction } from "@/hooks/actions/useAction";
import { useServices } from "@/hooks/contexts";
import { useOpenInPlace } from "@/hooks/navigation/useOpenInPlace";

/** Logs a tool, then puts the finish screen in its place, or the crisis card if its note calls for that. */
export function useFinishTool() {
    const navigation = useNavigation();
    const openInPlace = useOpenInPlace();
    const { haptics } = useServices();
    const { run, isRunning, problem } = useAction(finishTool, {
        inline: true,
        onDone(_, tool) {
            const { level, isUrgent } = assessRisk(tool.note ?? "");
            if (level === "crisis") return openInPlace("Crisis", { isUrgent });
            haptics.success();
            openInPlace("ToolFinished", tool);
        },
    });
    return {
        finish(tool: FinishedTool) {
            // A tap while the screen fades out would log it twice.
            if (navigation.isFocused()) run(tool);
        },
        isSaving: isRunning,
        problem,
    };
}

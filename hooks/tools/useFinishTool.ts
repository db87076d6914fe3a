import { useRoute } from "@react-navigation/native";
import { type FinishedTool, finishTool } from "@/actions/tools/finishTool";
import { useAction } from "@/hooks/actions/useAction";
import { useServices } from "@/hooks/contexts";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useOpenInPlace } from "@/hooks/navigation/useOpenInPlace";
import type { ScreenProps } from "@/navigation/routes";

/** Logs a tool, then puts the finish screen in its place, unless the crisis card has opened over it. */
export function useFinishTool(onLogged?: () => void) {
    const { params } =
        useRoute<ScreenProps<"Breathing" | "Grounding">["route"]>();
    const openInPlace = useOpenInPlace();
    const help = useHelp();
    const { haptics } = useServices();
    const { run, isRunning, problem } = useAction(finishTool, {
        inline: true,
        onDone(id, tool) {
            onLogged?.();
            if (help.closeBehindCard()) return;
            haptics.success();
            openInPlace("ToolFinished", {
                ...tool,
                id,
                checkInId: params?.checkInId,
            });
        },
    });
    return {
        finish(tool: FinishedTool) {
            help.offer();
            run(tool);
        },
        isSaving: isRunning,
        problem,
    };
}

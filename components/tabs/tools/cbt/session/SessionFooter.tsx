import { useNavigation } from "@react-navigation/native";
import { Text } from "@/components/common/text/Text";
import { CrisisHelpButton } from "@/components/crisis/CrisisHelpButton";
import { StepButtons } from "@/components/tabs/tools/cbt/parts/StepButtons";
import { UnsavedNotice } from "@/components/tabs/tools/cbt/parts/UnsavedNotice";
import { answeredAmong } from "@/domain/cbt/worksheet";
import type { SessionControls } from "@/hooks/cbt/useSessionPlayer";
import { useIsLargeText } from "@/hooks/contexts";
import { useRisk } from "@/hooks/crisis/useHelp";

type Props = { player: SessionControls };

export function SessionFooter({ player }: Props) {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const { step, previousIndex } = player.place;
    // A sleep window is often not on offer yet, so going on without one is not
    // skipping.
    const questions =
        step?.questions.filter(({ kind }) => kind !== "sleepWindow") ?? [];
    const isSkipping =
        questions.length > 0 &&
        answeredAmong(questions, player.sheet.answers).length === 0;
    const onward = step ? (!isLargeText && step.next) || "Next" : "Finish";
    // Words that show risk put their own link in the footer.
    const isAtRisk = useRisk().level !== "none";
    const hasHelp = !isAtRisk && step?.links.includes("help");

    return (
        <>
            {player.isUnsaved && <UnsavedNotice onRetry={player.retry} />}
            {hasHelp && (
                <CrisisHelpButton
                    onPress={() => navigation.navigate("Crisis")}
                />
            )}
            {!player.isUnsaved && !hasHelp && (
                <Text variant="caption" soft center maxScale={1.2}>
                    Saved as you go
                </Text>
            )}
            <StepButtons
                onBack={previousIndex === null ? undefined : player.back}
                other={
                    step?.finishHere
                        ? {
                              label: step.finishHere,
                              disabled: isSkipping,
                              onPress: player.finishHere,
                          }
                        : undefined
                }
                onward={{
                    label: isSkipping ? "Skip" : onward,
                    tone: isSkipping ? "secondary" : "primary",
                    busy: player.isFinishing,
                    onPress: player.next,
                }}
            />
        </>
    );
}

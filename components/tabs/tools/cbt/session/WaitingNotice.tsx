import { Notice } from "@/components/common/card/Notice";
import { titleOf } from "@/domain/cbt/exerciseWording";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { useOpenInPlace } from "@/hooks/navigation/useOpenInPlace";

type Props = { attempt: CbtProgress; color: string };

/** Leads from a new exercise to the one that was left unfinished. */
export function WaitingNotice({ attempt, color }: Props) {
    const openInPlace = useOpenInPlace();
    const { id: attemptId, programId, sessionId } = attempt;
    return (
        <Notice
            icon="pencil"
            color={color}
            message={`Not finished: ${titleOf(attempt)}`}
            action={{
                label: "Carry on with it",
                onPress: () =>
                    openInPlace("Session", { programId, sessionId, attemptId }),
            }}
        />
    );
}

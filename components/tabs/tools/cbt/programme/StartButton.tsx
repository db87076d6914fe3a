import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/common/buttons/Button";
import type { SessionProgress } from "@/domain/cbt/progress";
import { useIsHardMoment } from "@/hooks/home/useIsHardMoment";

type Props = { progress: SessionProgress };

/** Starts, resumes or repeats a session, or leads to Pro if it is locked. */
export function StartButton({ progress }: Props) {
    const navigation = useNavigation();
    const isHardMoment = useIsHardMoment();
    const { programId, sessionId, number, isUnderWay, lastFinishedOn } =
        progress;

    if (progress.isLocked) {
        return isHardMoment ? null : (
            <Button
                label="Unlock with Pro"
                tone="pro"
                icon="lock-open-outline"
                onPress={() =>
                    navigation.navigate("Paywall", { reason: "allSessions" })
                }
            />
        );
    }
    const start = lastFinishedOn ? "Do it again" : `Start session ${number}`;
    return (
        <Button
            label={isUnderWay ? `Continue session ${number}` : start}
            onPress={() =>
                navigation.navigate("Session", { programId, sessionId })
            }
        />
    );
}

import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Button } from "@/components/common/buttons/Button";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { PracticeCard } from "@/components/tabs/tools/cbt/parts/PracticeCard";
import { isExercise } from "@/domain/cbt/content/exercises";
import { describeFinish } from "@/domain/cbt/progressWording";
import { useAccess } from "@/hooks/pro/useAccess";
import { recapOf, type Worksheet } from "@/domain/cbt/worksheet";
import { useIsHardMoment } from "@/hooks/home/useIsHardMoment";
import { useGoBack } from "@/hooks/navigation/useGoBack";

type Props = { sheet: Worksheet; color: string };

export function SessionFinished({ sheet, color }: Props) {
    const goBack = useGoBack();
    const isHardMoment = useIsHardMoment();
    const access = useAccess();
    const { practice, risk } = recapOf(sheet);
    // Someone who has just written down a worry may not be feeling cheerful.
    const isSubdued =
        isHardMoment ||
        risk.level !== "none" ||
        isExercise({ programId: sheet.programme.id });
    return (
        <Screen
            lastingRisk={risk}
            footer={<Button label="Done" onPress={goBack} />}
        >
            <EmptyState
                art={
                    <FrogOnPad
                        pose={isSubdued ? "calm" : "good"}
                        icon="check-bold"
                        color={color}
                    />
                }
                {...describeFinish(sheet, access, isHardMoment)}
            >
                <PracticeCard practice={practice} color={color} />
            </EmptyState>
        </Screen>
    );
}

import { Scene } from "@/components/common/art/Scene";
import type { SceneName } from "@/components/common/art/scenes";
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
import { ExerciseFeltWorse } from "./ExerciseFeltWorse";

type Props = { sheet: Worksheet; color: string };

const EXERCISE_SCENES: Record<string, SceneName> = {
    untangle: "untangled",
    "worry-log": "worryLogged",
};

export function SessionFinished({ sheet, color }: Props) {
    const goBack = useGoBack();
    const isHardMoment = useIsHardMoment();
    const access = useAccess();
    const { practice, risk, shifts } = recapOf(sheet);
    const isSubdued = isHardMoment || risk.level !== "none";
    const exercise = isExercise({ programId: sheet.programme.id })
        ? EXERCISE_SCENES[sheet.session.id]
        : undefined;
    const feelsWorse = shifts.some(({ before, after }) => after > before);
    if (exercise && feelsWorse && risk.level === "none")
        return <ExerciseFeltWorse />;
    // After words that show risk, nothing is shown as untangled or put away.
    const scene = isSubdued
        ? "sessionDoneQuietly"
        : (exercise ?? "sessionDone");
    return (
        <Screen
            lastingRisk={risk}
            footer={<Button label="Done" onPress={goBack} />}
        >
            <EmptyState
                art={<Scene name={scene} />}
                {...describeFinish(sheet, access, isHardMoment)}
            >
                <PracticeCard practice={practice} color={color} />
            </EmptyState>
        </Screen>
    );
}

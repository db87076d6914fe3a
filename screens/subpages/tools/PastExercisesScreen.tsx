import { Scene } from "@/components/common/art/Scene";
import { Button } from "@/components/common/buttons/Button";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { EXERCISE_LOOKS } from "@/components/tabs/tools/cbt/exercises/exerciseLooks";
import { ExerciseRow } from "@/components/tabs/tools/cbt/exercises/ExerciseRow";
import { RecentExercises } from "@/components/tabs/tools/cbt/exercises/RecentExercises";
import { PagedRows } from "@/components/tabs/tools/PagedRows";
import { EXERCISE_WORDS } from "@/domain/cbt/exerciseWording";
import { usePastExercises } from "@/hooks/cbt/usePastExercises";
import type { ScreenProps } from "@/navigation/routes";

export function PastExercisesScreen({
    route,
    navigation,
}: ScreenProps<"PastExercises">) {
    const { exercise } = route.params;
    const { list, recent } = usePastExercises(exercise);
    const { past, start, none } = EXERCISE_WORDS[exercise];
    return (
        <Screen
            fixed
            header={<PageHeader title={past} />}
            footer={
                <Button
                    label={start}
                    onPress={() =>
                        navigation.navigate(EXERCISE_LOOKS[exercise].route)
                    }
                />
            }
        >
            <PagedRows
                query={list}
                keyOf={attempt => attempt.id}
                header={recent && <RecentExercises {...recent} />}
                empty={
                    <EmptyState
                        art={
                            <Scene
                                name={
                                    exercise === "untangle"
                                        ? "noThoughts"
                                        : "noWorries"
                                }
                            />
                        }
                        title="Nothing here yet"
                        message={none}
                    />
                }
            >
                {attempt => <ExerciseRow attempt={attempt} />}
            </PagedRows>
        </Screen>
    );
}

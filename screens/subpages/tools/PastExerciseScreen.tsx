import { Scene } from "@/components/common/art/Scene";
import { TalkAboutThis } from "@/components/ai/TalkAboutThis";
import { Button } from "@/components/common/buttons/Button";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Loaded } from "@/components/common/states/Loaded";
import { ExerciseAnswers } from "@/components/tabs/tools/cbt/exercises/ExerciseAnswers";
import { AttemptDay } from "@/components/tabs/tools/cbt/review/AttemptDay";
import { DeleteAnswersButton } from "@/components/tabs/tools/cbt/review/DeleteAnswersButton";
import { isExercise } from "@/domain/cbt/content/exercises";
import { thoughtRecordOf } from "@/domain/cbt/exerciseRecords";
import { wayOnFrom, wordsFor } from "@/domain/cbt/exerciseWording";
import { usePastAttempts } from "@/hooks/cbt/usePastAttempts";
import type { ScreenProps } from "@/navigation/routes";

/** One thought record or worry. One from a programme is deleted or carried on in its session. */
export function PastExerciseScreen({
    route,
    navigation,
}: ScreenProps<"PastExercise">) {
    const { query } = usePastAttempts(route.params);
    const past = query.data;
    const own = past && isExercise(past.attempt) ? past : null;
    const wayOn = own && wayOnFrom(own.attempt);

    return (
        <Screen
            header={
                <PageHeader
                    title={past ? wordsFor(past.attempt).record : undefined}
                    right={own && <DeleteAnswersButton past={own} />}
                />
            }
            footer={
                wayOn && (
                    <Button
                        label={wayOn}
                        onPress={() =>
                            navigation.navigate("Session", {
                                programId: own.attempt.programId,
                                sessionId: own.attempt.sessionId,
                                attemptId: own.attempt.id,
                            })
                        }
                    />
                )
            }
        >
            <Loaded query={query}>
                {found =>
                    found ? (
                        <>
                            <AttemptDay attempt={found.attempt} />
                            <ExerciseAnswers past={found} />
                            {thoughtRecordOf(found.attempt) && (
                                <TalkAboutThis
                                    about={{
                                        kind: "thoughtRecord",
                                        id: found.attempt.id,
                                    }}
                                />
                            )}
                        </>
                    ) : (
                        <EmptyState
                            art={<Scene name="deleted" />}
                            title="This record was deleted"
                            message="It is no longer on this phone."
                        />
                    )
                }
            </Loaded>
        </Screen>
    );
}

import { Scene } from "@/components/common/art/Scene";
import { EmptyState } from "@/components/common/states/EmptyState";
import { FeelingList } from "@/components/tabs/insights/period/FeelingList";
import { LongViewPage } from "@/components/tabs/insights/period/LongViewPage";
import { PageAnswer } from "@/components/tabs/insights/period/PageAnswer";
import { PeriodChoice } from "@/components/tabs/insights/period/PeriodChoice";
import { describeCommonest } from "@/domain/insights/feelingsWording";
import { useFeelingsIn } from "@/hooks/insights/useLongView";
import type { ScreenProps } from "@/navigation/routes";

export function FeelingsScreen({ route, navigation }: ScreenProps<"Feelings">) {
    const { length } = route.params;
    return (
        <LongViewPage title="Feelings" query={useFeelingsIn(length)}>
            {feelings => {
                const answer = describeCommonest(feelings);
                return (
                    <>
                        <PeriodChoice
                            value={length}
                            onChange={next =>
                                navigation.setParams({ length: next })
                            }
                        />
                        {answer ? (
                            <>
                                <PageAnswer
                                    title={answer.title}
                                    detail={answer.detail}
                                />
                                <FeelingList
                                    counts={feelings.counts}
                                    onOpen={word =>
                                        navigation.navigate("Feeling", {
                                            word,
                                            length,
                                        })
                                    }
                                />
                            </>
                        ) : (
                            <EmptyState
                                art={<Scene name="noFeelings" />}
                                title="No feelings here yet"
                                message={`None is named in ${feelings.period.name}. Pick a word such as Calm or Anxious when you check in.`}
                                action={{
                                    label: "Check in",
                                    onPress: () =>
                                        navigation.navigate("CheckIn"),
                                }}
                            />
                        )}
                    </>
                );
            }}
        </LongViewPage>
    );
}

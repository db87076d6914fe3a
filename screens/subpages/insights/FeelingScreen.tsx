import { FeelingCards } from "@/components/tabs/insights/period/FeelingCards";
import { LongViewPage } from "@/components/tabs/insights/period/LongViewPage";
import { PageAnswer } from "@/components/tabs/insights/period/PageAnswer";
import { isSameFeeling } from "@/domain/feelings/feelingChoice";
import { describeShare } from "@/domain/insights/share";
import { useFeelingsIn } from "@/hooks/insights/useLongView";
import { useTags } from "@/hooks/tags/useTags";
import type { ScreenProps } from "@/navigation/routes";

export function FeelingScreen({ route }: ScreenProps<"Feeling">) {
    const { word, length } = route.params;
    const feelings = useFeelingsIn(length);
    const tags = useTags();
    const query = {
        data: feelings.data &&
            tags.data && { all: feelings.data, tags: tags.data },
        isError: feelings.isError || tags.isError,
    };
    return (
        <LongViewPage title="Feeling" query={query}>
            {({ all, tags }) => {
                const count = all.counts.find(each =>
                    isSameFeeling(each.word, word)
                );
                const share = {
                    some: count?.days ?? 0,
                    all: all.period.days.length,
                };
                return (
                    <>
                        <PageAnswer
                            title={`${word} on ${describeShare(share)}`}
                            detail={`In ${all.period.name}. Only days with a feeling are counted.`}
                        />
                        {count && (
                            <FeelingCards
                                count={count}
                                feelings={all}
                                tags={tags}
                            />
                        )}
                    </>
                );
            }}
        </LongViewPage>
    );
}

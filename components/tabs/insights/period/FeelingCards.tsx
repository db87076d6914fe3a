import { useMemo } from "react";
import { Text } from "@/components/common/text/Text";
import { TagNames } from "@/components/common/text/TagNames";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import type { ActivityTag } from "@/domain/entities/activityTag";
import type { FeelingCount, Feelings } from "@/domain/insights/feelingDays";
import { shareWith, tagsWithFeeling } from "@/domain/insights/feelingTags";
import { describeStrength } from "@/domain/insights/feelingsWording";
import { describeShare } from "@/domain/insights/share";
import { capitalise } from "@/domain/text/wording";
import { feelingColor } from "./feelingColor";
import { ShareBar } from "./ShareBar";

type Props = {
    count: FeelingCount;
    feelings: Feelings;
    tags: readonly ActivityTag[];
};

/** One feeling: how it has changed, how strong it was, and the tags that came with it. */
export function FeelingCards({ count, feelings, tags }: Props) {
    const { word, ratedDays, strongDays } = count;
    const { period, change } = feelings;
    const color = feelingColor(word);
    const company = useMemo(
        () => tagsWithFeeling(word, period.days, tags),
        [word, period, tags]
    );
    return (
        <>
            <TitledCard
                title="How it has changed"
                sentence={
                    change
                        ? undefined
                        : "There are no earlier feelings to compare with yet."
                }
            >
                {change &&
                    [change.earlier, change.later].map(({ name, days }) => {
                        const share = shareWith(word, days);
                        return (
                            <ShareBar
                                key={name}
                                name={capitalise(name)}
                                count={describeShare(share)}
                                share={share.some / share.all}
                                color={color}
                            />
                        );
                    })}
            </TitledCard>
            <TitledCard title="How strongly" sentence={describeStrength(count)}>
                {ratedDays > 0 && (
                    <ShareBar
                        name="Strong"
                        count={describeShare({
                            some: strongDays,
                            all: ratedDays,
                        })}
                        share={strongDays / ratedDays}
                        color={color}
                    />
                )}
            </TitledCard>
            <TitledCard
                title="Tags on those days"
                sentence={
                    company.length === 0
                        ? "No tag came up much more on those days than on your others."
                        : undefined
                }
            >
                {company.map(({ tag, withFeeling, without }) => (
                    <ShareBar
                        key={tag.id}
                        name={<TagNames tags={[tag]} />}
                        count={`${describeShare(withFeeling)}, against ${describeShare(without)} without the feeling`}
                        share={withFeeling.some / withFeeling.all}
                        color={color}
                    />
                ))}
                {company.length > 0 && (
                    <Text variant="caption" soft>
                        Each tag is counted from the day it began. Counts can’t
                        say that a tag brought the feeling on.
                    </Text>
                )}
            </TitledCard>
        </>
    );
}

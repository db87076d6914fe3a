import type { ActivityTag } from "@/domain/entities/activityTag";
import { countEach } from "@/domain/lists/countEach";
import { countLeading } from "@/domain/lists/countLeading";
import type { FeelingDay } from "./feelingDays";
import type { Share } from "./share";

export type FeelingTag = {
    tag: ActivityTag;
    withFeeling: Share;
    without: Share;
};

const MIN_DAYS = 3;
/** How much larger a tag's share of the feeling's days must be than its share of the others. */
const MIN_LEAD = 0.1;
const MOST_TAGS = 3;

export function shareWith(word: string, days: readonly FeelingDay[]): Share {
    const some = days.filter(day => day.feelings.includes(word)).length;
    return { some, all: days.length };
}

const leadOf = ({ withFeeling, without }: FeelingTag) =>
    withFeeling.some / withFeeling.all - without.some / without.all;

/**
 * The tags that were on more of a feeling's days than of the others. Each is
 * counted only from the day on which it began. `days` are oldest first.
 */
export function tagsWithFeeling(
    word: string,
    days: readonly FeelingDay[],
    tags: readonly ActivityTag[]
): FeelingTag[] {
    const firstUse = new Map<string, string>();
    for (const { localDate, tagIds } of days)
        for (const id of tagIds)
            if (!firstUse.has(id)) firstUse.set(id, localDate);

    const sharesAmong = (side: readonly FeelingDay[]) => {
        const uses = countEach(side.flatMap(day => day.tagIds));
        return ({ id, since }: ActivityTag): Share => {
            const first = firstUse.get(id) ?? since;
            const tooEarly = countLeading(
                side,
                ({ localDate }) => localDate < since && localDate < first
            );
            return { some: uses.get(id) ?? 0, all: side.length - tooEarly };
        };
    };
    const withFeeling = sharesAmong(
        days.filter(day => day.feelings.includes(word))
    );
    const without = sharesAmong(
        days.filter(day => !day.feelings.includes(word))
    );
    return tags
        .filter(tag => !tag.archived)
        .map(tag => ({
            tag,
            withFeeling: withFeeling(tag),
            without: without(tag),
        }))
        .filter(
            each =>
                each.withFeeling.some >= MIN_DAYS &&
                each.without.all >= MIN_DAYS &&
                leadOf(each) >= MIN_LEAD
        )
        .sort((a, b) => leadOf(b) - leadOf(a))
        .slice(0, MOST_TAGS);
}

import { formatRelativeDay, keepDatesWhole } from "@/domain/dates/format";
import { addDays, type LocalDate } from "@/domain/dates/localDate";
import type { ActivityTag } from "@/domain/entities/activityTag";
import { countOf } from "@/domain/text/wording";

export type TagUse = { days: number; lastDay: LocalDate };

/** By the tag's id. A tag that no check-in has is left out. */
export type TagUses = ReadonlyMap<string, TagUse>;

const SIX_MONTHS_IN_DAYS = 184;

/** "34 days, last used yesterday". */
export function describeUse(use: TagUse | undefined, today: LocalDate): string {
    if (!use) return "Not used yet";
    const last = keepDatesWhole(formatRelativeDay(use.lastDay, today));
    const isTodayOrYesterday = [today, addDays(today, -1)].includes(
        use.lastDay
    );
    return `${countOf(use.days, "day")}, last used ${isTodayOrYesterday ? last.toLowerCase() : last}`;
}

/**
 * The unpinned tags that have gone unused for six months. Those months end
 * with the last day that has any tag, so a break from the app makes no tag old.
 */
export function longUnusedTags(
    tags: readonly ActivityTag[],
    uses: TagUses,
    today: LocalDate
): ActivityTag[] {
    const latest = [...uses.values()]
        .map(use => use.lastDay)
        .sort()
        .at(-1);
    if (!latest) return [];
    const cutOff = addDays(
        latest < today ? latest : today,
        -SIX_MONTHS_IN_DAYS
    );
    return tags.filter(
        ({ id, archived, pinned, since }) =>
            !archived && !pinned && (uses.get(id)?.lastDay ?? since) <= cutOff
    );
}

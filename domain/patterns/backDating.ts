import { type LocalDate, toInstant } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { countLeading } from "@/domain/lists/countLeading";

/**
 * Someone who installs the app and fills in last week could choose every tag
 * for those days, though they fall before its `since`. This moves `since` back
 * over the days with a check-in written once the tag existed, and stops at the
 * first without one, such as an imported day. `checkIns` is oldest first.
 */
export function withBackDatedDays<Tag extends { since: LocalDate }>(
    tags: readonly Tag[],
    checkIns: readonly Pick<MoodEntry, "localDate" | "createdAt">[]
): Tag[] {
    return tags.map(tag => {
        const madeAt = toInstant(tag.since).getTime();
        let { since } = tag;
        const earlier = countLeading(checkIns, each => each.localDate < since);
        for (let index = earlier - 1; index >= 0; index--) {
            const { createdAt, localDate } = checkIns[index]!;
            if (Date.parse(createdAt) >= madeAt) since = localDate;
            const endsDay = checkIns[index - 1]?.localDate !== localDate;
            if (endsDay && since !== localDate) break;
        }
        return { ...tag, since };
    });
}

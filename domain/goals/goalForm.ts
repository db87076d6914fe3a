import type { ActivityTag } from "@/domain/entities/activityTag";
import type { GoalDirection } from "@/domain/entities/goal";
import { findNamed } from "@/domain/text/names";
import { matchesSearch } from "@/domain/text/search";

export const STARTING_TARGET = 3;

/** The form says how often the tag came up in this many days. */
export const LATELY_DAYS = 28;

const OFFERED_TAGS = 8;

export type GoalForm = {
    /** Its tag's name. A tag that the user lacks is made. */
    name: string;
    direction: GoalDirection | undefined;
    days: number;
};

/** The tags to pick from while a name is typed. "Swim on Thursdays" finds "swim". */
export function tagsOfferedFor(
    tags: readonly ActivityTag[],
    typed: string
): ActivityTag[] {
    const inUse = tags.filter(tag => !tag.archived);
    const first = inUse.slice(0, OFFERED_TAGS);
    // The chips stay where they are when one of them is tapped.
    if (findNamed(first, typed)) return first;
    return inUse
        .filter(
            ({ name }) =>
                matchesSearch(name, typed) || matchesSearch(typed, name)
        )
        .slice(0, OFFERED_TAGS);
}

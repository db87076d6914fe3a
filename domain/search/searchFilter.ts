import type { DateRange } from "@/domain/dates/localDate";
import type { ActivityTag } from "@/domain/entities/activityTag";
import type { JournalType } from "@/domain/entities/journalEntry";
import type { Mood } from "@/domain/entities/moodEntry";
import { fold } from "@/domain/text/fold";
import { lengthOf } from "@/domain/text/length";
import { searchWords } from "@/domain/text/search";

/** Which records a search looks in. */
export type SearchScope = "everything" | "checkIns" | "entries" | JournalType;

export type SearchFilter = {
    /** Each word must be in a check-in's note or feelings, or in an entry's title or body. */
    words: string;
    scope: SearchScope;
    /** A check-in must have one of these, unless there are none. */
    moods: Mood[];
    /** A check-in must have all of these. */
    feelings: string[];
    /** A check-in must have all of these. */
    tagIds: string[];
    dates: DateRange | null;
};

export const NO_FILTER: SearchFilter = {
    words: "",
    scope: "everything",
    moods: [],
    feelings: [],
    tagIds: [],
    dates: null,
};

const asksAboutCheckIns = ({ moods, feelings, tagIds }: SearchFilter) =>
    moods.length + feelings.length + tagIds.length > 0;

export function findsCheckIns({ scope }: SearchFilter): boolean {
    return scope === "everything" || scope === "checkIns";
}

/** An entry has no mood, feeling or tag, so asking for one leaves only check-ins. */
export function findsEntries(filter: SearchFilter): boolean {
    return filter.scope === "everything"
        ? !asksAboutCheckIns(filter)
        : filter.scope !== "checkIns";
}

export function isFiltered(filter: SearchFilter): boolean {
    return (
        searchWords(filter.words).length > 0 ||
        filter.scope !== "everything" ||
        filter.dates !== null ||
        asksAboutCheckIns(filter)
    );
}

const MOST_TAGS_OFFERED = 2;

/** The tags that the typed words may mean, closest first. */
export function tagsNamedBy(
    { words, tagIds }: SearchFilter,
    tags: readonly ActivityTag[]
): ActivityTag[] {
    const typed = fold(words).trim();
    if (lengthOf(typed) < 2) return [];
    const named = tags.filter(
        tag =>
            !tagIds.includes(tag.id) &&
            fold(` ${tag.name}`).includes(` ${typed}`)
    );
    return named
        .sort((a, b) => a.name.length - b.name.length)
        .slice(0, MOST_TAGS_OFFERED);
}

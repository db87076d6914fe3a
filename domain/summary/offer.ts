import type { DateRange } from "@/domain/dates/localDate";
import { countOf } from "@/domain/text/wording";
import type { Section, SummaryRow } from "./summary";

type Pickable = { key: string; label: string; startsIncluded: boolean };

/** One row that can be put in or left out. */
export type Item = Pickable & {
    row: SummaryRow;
    /** It holds the user's own words, or a value from the health app. */
    isPrivate: boolean;
};

export type Part = Pickable & {
    /** Says in the picker what it holds, or why it is empty. */
    detail: string;
    /** Without the rows of `items`. */
    section: Section;
    items: Item[];
    isHalfWidth?: boolean;
};

/** All that a summary of these dates could hold. */
export type Offer = {
    range: DateRange;
    title: string;
    subtitle: string;
    parts: Part[];
};

/** What the user has switched on or off, by key. */
export type Picks = Readonly<Record<string, boolean>>;

const MOST_AT_FIRST = 6;

export const isIncluded = ({ key, startsIncluded }: Pickable, picks: Picks) =>
    picks[key] ?? startsIncluded;

export const isEmptyPart = ({ section, items }: Part) =>
    items.length === 0 && !section.opening;

export type Candidate = Omit<Item, "startsIncluded" | "label"> & {
    label?: string;
};

type PartPlan = Omit<Part, "startsIncluded" | "items" | "section"> & {
    section?: Partial<Section>;
    /** The most telling first. */
    candidates?: Candidate[];
};

/** Every part is made here, so that nothing private can start included. */
export function partOf({ section, candidates = [], ...part }: PartPlan): Part {
    const first = candidates
        .filter(each => !each.isPrivate)
        .slice(0, MOST_AT_FIRST);
    return {
        ...part,
        startsIncluded: true,
        section: { title: part.label, rows: [], ...section },
        items: candidates.map(each => ({
            ...each,
            key: `${part.key}:${each.key}`,
            label: each.label ?? each.row.text,
            startsIncluded: first.includes(each),
        })),
    };
}

/** The private rows that the summary holds. */
export const privatePicks = ({ parts }: Offer, picks: Picks) =>
    parts
        .filter(part => isIncluded(part, picks))
        .flatMap(part => part.items)
        .filter(item => item.isPrivate && isIncluded(item, picks))
        .map(item => item.row);

/** Says how much of what is private the summary holds. */
export function describePicks(privateCount: number, hasTalk: boolean): string {
    const picked = `${countOf(privateCount, "private item")} that you picked`;
    if (hasTalk)
        return privateCount === 0
            ? "Of your words, only those below"
            : `Your words below, and ${picked}`;
    return privateCount === 0
        ? "Nothing you wrote, until you pick it"
        : `With ${picked}`;
}

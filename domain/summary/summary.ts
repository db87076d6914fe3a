import { formatDate, keepDatesWhole } from "@/domain/dates/format";
import {
    type DateRange,
    dayCountOf,
    type LocalDate,
} from "@/domain/dates/localDate";
import { isInvisible } from "@/domain/text/spacing";
import type { Plot } from "./moodPlot";
import { isIncluded, type Offer, type Part, type Picks } from "./offer";

export const TALK_TITLE = "What I want to talk about";
export const TALK_LIMIT = 2000;

export type SummaryRow = {
    date?: string;
    text: string;
    value?: string;
    /** Each goes on a line of its own under `text`. */
    details?: string[];
};

export type Section = {
    title: string;
    plot?: Plot;
    /** A paragraph above the rows. */
    opening?: string;
    rows: SummaryRow[];
    /** How to read the rows. */
    note?: string;
};

/** Every word that is shared. The preview and the PDF both draw this and nothing else. */
export type Summary = {
    range: DateRange;
    title: string;
    subtitle: string;
    /** Each holds one section, or two side by side. */
    bands: Section[][];
    foot: string;
};

const FOOT =
    "From my own records in Moonpond, for these dates only. I chose what to include. It is not a diagnosis.";

/** A row's day, with its year only where the dates could hold that day twice. */
export function rowDate(date: LocalDate, range: DateRange): string {
    return keepDatesWhole(
        formatDate(date, dayCountOf(range) > 365 ? "medium" : "short")
    );
}

function sectionOf(part: Part, picks: Picks): Section | null {
    if (!isIncluded(part, picks)) return null;
    const picked = part.items.filter(item => isIncluded(item, picks));
    const rows = [...part.section.rows, ...picked.map(item => item.row)];
    return rows.length > 0 || part.section.opening
        ? { ...part.section, rows }
        : null;
}

export function composeSummary(
    { parts, ...heading }: Offer,
    picks: Picks,
    talk: string
): Summary {
    const bands: Section[][] = [];
    let halfFull: Section[] | null = null;
    for (const part of parts) {
        const section = sectionOf(part, picks);
        if (!section) continue;
        if (part.isHalfWidth && halfFull) {
            halfFull.push(section);
            halfFull = null;
        } else {
            const band = [section];
            bands.push(band);
            halfFull = part.isHalfWidth ? band : null;
        }
    }
    // It comes first, so that a reader with little time does not miss it.
    if (!isInvisible(talk))
        bands.unshift([{ title: TALK_TITLE, opening: talk.trim(), rows: [] }]);
    return { ...heading, bands, foot: FOOT };
}

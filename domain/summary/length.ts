// No web view can measure the page beforehand, so its length is worked out here,
// always erring on the long side.
import { sumOf } from "@/domain/lists/sumOf";
import { lengthOf } from "@/domain/text/length";
import { formatCount } from "@/domain/text/wording";
import {
    PAGE_MARGIN,
    PAGE_SIZES as SIZES,
    type Paper,
    textWidthOf,
} from "./paper";
import {
    type Section,
    type Summary,
    type SummaryRow,
    TALK_LIMIT,
    TALK_TITLE,
} from "./summary";

export const MOST_PAGES = 3;

export const TOO_LONG =
    "This is more than three pages. Leave something out, or choose fewer days.";

/** A heading or a short row that would be split moves whole to the next page. */
const LOST_AT_A_BREAK = 5 * SIZES.line;

/** In ems. The first that matches counts, and anything else is as wide as an emoji. */
const WIDTHS: [RegExp, number][] = [
    [/[ .,:;'’!|fijlrt]/, 0.36],
    [/[mwMW@%]/, 1],
    [/[A-Z]/, 0.78],
    [/[ -~\u00A0·“”]/, 0.62],
    [/[\u00A1-\u06FF]/, 0.85],
    [/[\u3000-\uD7FF]/, 1.05],
];
const WIDEST = 1.4;

const widthOf = (text: string) =>
    SIZES.font *
    sumOf(
        [...text],
        letter => WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? WIDEST
    );

/** Wraps at spaces, and inside a word that is longer than a line. */
function heightOf(text: string, room: number): number {
    let lines = 0;
    for (const paragraph of text.split(/\r\n?|[\n\u2028\u2029]/)) {
        let used = 0;
        lines++;
        for (const word of paragraph.split(" ")) {
            const width = widthOf(word);
            if (used > 0 && used + width > room) {
                lines++;
                used = 0;
            }
            lines += Math.floor(width / room);
            used += (width % room) + widthOf(" ");
        }
    }
    return lines * SIZES.line;
}

const paragraphHeight = (text: string | undefined, room: number) =>
    text ? SIZES.rowGap + heightOf(text, room) : 0;

function rowHeight(row: SummaryRow, width: number): number {
    const { date, text, value = "", details = [] } = row;
    const room = width - (date ? SIZES.dateColumn + SIZES.cellGap : 0);
    const mostForValue = room * SIZES.valueShare;
    const besideValue =
        room - Math.min(widthOf(value), mostForValue) - SIZES.cellGap;
    return (
        SIZES.rowGap +
        Math.max(heightOf(text, besideValue), heightOf(value, mostForValue)) +
        sumOf(details, detail => heightOf(detail, room))
    );
}

const sectionHeight = ({ plot, opening, rows, note }: Section, room: number) =>
    SIZES.sectionGap +
    SIZES.heading +
    (plot ? SIZES.chart + SIZES.rowGap : 0) +
    paragraphHeight(opening, room) +
    sumOf(rows, row => rowHeight(row, room)) +
    paragraphHeight(note, room);

/** The most pages that it can take. */
export function estimatePages({ bands, foot }: Summary, paper: Paper): number {
    const width = textWidthOf(paper);
    const bandHeight = (band: Section[]) => {
        const room = band.length > 1 ? (width - SIZES.columnGap) / 2 : width;
        return Math.max(...band.map(section => sectionHeight(section, room)));
    };
    const height =
        SIZES.header +
        sumOf(bands, bandHeight) +
        SIZES.sectionGap +
        heightOf(foot, width);
    const perPage = paper.height - 2 * PAGE_MARGIN - LOST_AT_A_BREAK;
    return Math.max(1, Math.ceil((height - LOST_AT_A_BREAK) / perPage));
}

/** Why it cannot be shared as it is. Null if it can. Nothing is ever cut to make it fit. */
export function problemWith(summary: Summary, paper: Paper): string | null {
    const first = summary.bands[0]?.[0];
    if (!first) return "Nothing is included yet.";
    if (
        first.title === TALK_TITLE &&
        lengthOf(first.opening ?? "") > TALK_LIMIT
    )
        return `What you want to talk about holds up to ${formatCount(TALK_LIMIT)} characters.`;
    return estimatePages(summary, paper) > MOST_PAGES ? TOO_LONG : null;
}

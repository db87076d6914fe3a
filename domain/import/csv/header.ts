import Papa from "papaparse";
import { Refusal } from "@/domain/errors/Refusal";
import { listOf } from "@/domain/text/wording";
import {
    type Columns,
    daylioHeaderFor,
    findColumns,
    moodHeadings,
} from "./columns";

const SEPARATORS = [",", ";", "\t", "|"];
const LINES_SEARCHED = 50;
const CHARACTERS_SEARCHED = 100_000;

export type Header = {
    separator: string;
    headings: string[];
    columns: Columns;
    /** Everything before the first row, the header's own line included. */
    linesAbove: string[];
};

/** The lines among which the header must be. */
export const headOf = (text: string) =>
    text.slice(0, CHARACTERS_SEARCHED).split("\n", LINES_SEARCHED);

/** Every early line, split in every way. */
function candidatesIn(text: string): Header[] {
    const lines = headOf(text);
    return lines.flatMap((line, index) =>
        SEPARATORS.filter(separator => line.includes(separator)).map(
            separator => {
                const [headings = []] = Papa.parse<string[]>(line, {
                    delimiter: separator,
                }).data;
                return {
                    separator,
                    headings,
                    columns: findColumns(headings),
                    linesAbove: lines.slice(0, index + 1),
                };
            }
        )
    );
}

const columnsNamed = ({ columns }: Header) =>
    new Set(Object.values(columns)).size;

/** For a Daylio file whose header was deleted, so that this line is a row. */
function impliedBy({ separator, headings: row, linesAbove }: Header): Header[] {
    const headings = daylioHeaderFor(row);
    if (!headings) return [];
    const columns = findColumns(headings);
    // A damaged row above this one is still a row, to be read or reported.
    const first = linesAbove.findIndex(line => /^\W*\d/.test(line));
    return [
        {
            separator,
            headings,
            columns,
            linesAbove: linesAbove.slice(0, first),
        },
    ];
}

function withOneMood(header: Header): Header {
    const names = moodHeadings(header.headings, header.columns);
    if (names.length === 1) return header;
    throw new Refusal(
        `This table has moods under ${listOf(names.map(name => `“${name}”`))}. Put them in one column, with a row for each, and try again.`
    );
}

/** Looks past titles and notes for the line that names the most columns. */
const writtenAmong = (candidates: Header[]) =>
    candidates
        .filter(({ columns }) => "date" in columns && "mood" in columns)
        .sort((a, b) => columnsNamed(b) - columnsNamed(a))[0];

/** Like `findHeader`, for a text that may not be the table at all. */
export function likelyHeader(text: string): Header | undefined {
    const candidates = candidatesIn(text);
    return writtenAmong(candidates) ?? candidates.flatMap(impliedBy)[0];
}

export function findHeader(text: string): Header {
    const candidates = candidatesIn(text);
    const written = writtenAmong(candidates);
    if (written) return withOneMood(written);

    const dated = candidates.filter(({ columns }) => "date" in columns);
    const withMood = candidates.filter(({ columns }) => "mood" in columns);
    if (dated.length + withMood.length > 0) {
        const missing = dated.length > 0 ? "mood" : "date";
        throw new Refusal(
            `This table has no ${missing} column. Head the column “${missing}” and try again.`
        );
    }
    const [implied] = candidates.flatMap(impliedBy);
    if (implied) return implied;
    throw new Refusal(
        "This isn't a file that Moonpond can read. Choose one from Moonpond or Daylio, or a UTF-8 CSV with columns headed “date” and “mood”."
    );
}

// Far above any real diary, and low enough for a phone's memory. A file that is
// past a limit is refused, and nothing is ever cut to fit.
import {
    BYTES_PER_MB,
    MAX_FILE_BYTES,
    MAX_FILE_MB,
} from "@/domain/archive/format";
import { Refusal } from "@/domain/errors/Refusal";
import { strictNameKey } from "@/domain/text/names";
import { formatCount } from "@/domain/text/wording";
import type { Lists } from "./diary";

const MAX_TABLE_MB = 25;
/** For a table, and for another app's JSON. */
export const MAX_TABLE_BYTES = MAX_TABLE_MB * BYTES_PER_MB;
/** Over twenty-five a day for ten years. */
export const MAX_ROWS = 100_000;
/** The records in another app's JSON, which are slower to read. Most apps write one a day. */
export const MAX_RECORDS = 25_000;
export const MAX_COLUMNS = 2_500;
/** Empty cells take memory too. Ten years with a column for each of 2,000 habits fit. */
export const MAX_CELLS = 7_500_000;
export const MAX_CELL_LENGTH = 100_000;
/** Different tags. Feelings and amounts each have the same limit. */
export const MAX_TAGS = 2_000;
/** The tags, feelings and amounts of all rows together. */
const MAX_DETAILS = 500_000;
/** The lists and objects of a JSON file, or the lines of a table. Excel can save a million empty ones. */
const MAX_PARTS = 1_100_000;

export const isTooLarge = (bytes: number) => bytes > MAX_FILE_BYTES;

export class FileTooLarge extends Refusal {
    constructor() {
        super(
            `This file holds more than the ${MAX_FILE_MB} MB that Moonpond can read. If it's a Daylio backup with photos, import Daylio's CSV instead.`
        );
    }
}

export class PastLimit extends Refusal {
    constructor(
        limit: number,
        things: string,
        advice = "Split it into smaller files and import each."
    ) {
        super(
            `This file has more than the ${formatCount(limit)} ${things} that Moonpond can read at once. ${advice}`
        );
    }
}

export function checkTableSize(bytes: number): void {
    if (bytes > MAX_TABLE_BYTES) throw new PastLimit(MAX_TABLE_MB, "MB");
}

/** Counts the matches of a global pattern, before a parser makes an object for each. */
export function hasTooManyParts(text: string, part: RegExp): boolean {
    let count = 0;
    while (count <= MAX_PARTS && part.test(text)) count += 1;
    return count > MAX_PARTS;
}

/** Gives a function that takes names, and refuses once too many differ. */
function nameCounter(things: string) {
    const spellings = new Set<string>();
    const keys = new Set<string>();
    return (name: string) => {
        if (spellings.has(name)) return;
        spellings.add(name);
        if (name.trim() && keys.add(strictNameKey(name)).size > MAX_TAGS)
            throw new PastLimit(
                MAX_TAGS,
                things,
                "If a column holds writing, import it as a note."
            );
    };
}

/** Gives a function that takes each row, and refuses as soon as a limit is passed. */
export function limitChecker() {
    const countTag = nameCounter("tags");
    const countFeeling = nameCounter("feelings");
    const countAmount = nameCounter("amounts");
    let rows = 0;
    let details = 0;
    return ({ tags, feelings, amounts }: Lists) => {
        rows += 1;
        details += tags.length + feelings.length + amounts.length;
        if (rows > MAX_ROWS) throw new PastLimit(MAX_ROWS, "rows");
        if (details > MAX_DETAILS) throw new PastLimit(MAX_DETAILS, "values");
        for (const { name } of tags) countTag(name);
        for (const name of feelings) countFeeling(name);
        for (const { amount } of amounts) countAmount(amount.name);
    };
}

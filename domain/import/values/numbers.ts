import { MINUTES_PER_HOUR } from "@/domain/dates/minutes";
import { SCALE_TOP } from "@/domain/entities/amount";
import type { DiaryAmount } from "@/domain/import/diary";
import { fold } from "@/domain/import/text";

/** A number with what stood beside it: "72 kg" has a unit, and "7/10" a top. */
export type Measure = { value: number; unit: string; top?: number };

export const HOURS = "h";
export const MINUTES = "min";

const LONGEST_MEASURE = 40;
const DURATION =
    /^(\d{1,2})(?::| ?h[a-z]* ?)([0-5]?\d)(?::\d\d| ?m[a-z]*| ?h)?$/;
const MEASURE =
    /^[~≈(]?([$€£]?)([+-]?[.,]?\d(?:[.,]?\d|[ ']\d{3})*(?:e[+-]?\d+)?)(?: ?(?:\/|out of) ?(\d+))? ?(\D*)$/;
/** As in "4 - good" or "(4) good", where the word only names the number. */
const LABEL = /^[-–:=().]/;
const STARS = /^[★⭐]+(?=☆*$)/;

/** `groupMarks` are the marks that group thousands in a number like 1,234. */
function toNumber(digits: string, groupMarks: string): number {
    const [, mark = "", more, decimals] =
        /^[+-]?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*([.,]\d+)?$/.exec(digits) ?? [];
    const isGrouped = mark && (more || decimals || groupMarks.includes(mark));
    const plain = isGrouped ? digits.replaceAll(mark, "") : digits;
    return Number(plain.replace(/[ ']/g, "").replace(",", "."));
}

/** The many ways to write hours and minutes become one each. */
export function unitNamed(word: string): string {
    if (/^(?:h|hrs?|hours?|std\.?|stunden|heures?|horas?)$/i.test(word))
        return HOURS;
    return /^min(?:s|ut\w*|\.)?$/i.test(word) ? MINUTES : word;
}

/** Reads "7,5", "4,200", "72 kg", "7/10", "★★★", and "6:30" or "6h 30m" as hours. */
export function readMeasure(cell: string, groupMarks = ","): Measure | null {
    if (cell.length > LONGEST_MEASURE) return null;
    if (/^\d+$/.test(cell)) return { value: Number(cell), unit: "" };
    const text = fold(cell).replace(/^[−–]/, "-").replaceAll("\ufe0f", "");

    const [stars] = STARS.exec(text) ?? [];
    if (stars) return { value: stars.length, unit: "" };
    const [, hours, minutes] = DURATION.exec(text) ?? [];
    if (hours) {
        const value = Number(hours) + Number(minutes) / MINUTES_PER_HOUR;
        return { value, unit: HOURS };
    }

    const [, currency, digits, top, rest = ""] = MEASURE.exec(text) ?? [];
    const unit = LABEL.test(rest) ? "" : rest;
    const value = digits ? toNumber(digits, groupMarks) : NaN;
    if (!Number.isFinite(value) || unit.includes(" ")) return null;
    return {
        value,
        unit: currency || unitNamed(unit),
        top: top ? Number(top) : undefined,
    };
}

export function readNumber(cell: string): number | null {
    return readMeasure(cell)?.value ?? null;
}

/** A whole number from 1 to 5. */
export function readIntensity(cell: string): number | null {
    const value = readNumber(cell) ?? 0;
    return [1, 2, 3, 4, 5].includes(value) ? value : null;
}

/**
 * Which marks group thousands in a column. One "7,5" shows that the comma does
 * not. Without such a sign a point is decimal, except in a table with
 * semicolons, which come from countries that write 8.500 steps.
 */
export function groupMarksIn(cells: readonly string[], separator: string) {
    const hasDecimal = (pattern: RegExp) => cells.some(c => pattern.test(c));
    if (hasDecimal(/^-?0,\d|\d,(?!\d{3}\b)\d/)) return ".";
    if (hasDecimal(/^-?0\.\d|\d\.(?!\d{3}\b)\d/)) return ",";
    return separator === ";" ? ".," : ",";
}

/** The amount whose values are written with this unit or top. */
export function amountMeasured(
    name: string,
    { unit, top }: Partial<Measure>
): DiaryAmount {
    if (top === SCALE_TOP) return { name, kind: "scale" };
    if (top) return { name, unit: `out of ${top}` };
    return unit === HOURS
        ? { name, kind: "hours" }
        : { name, unit: unit || null };
}

import type { Amount } from "@/domain/entities/amount";
import {
    describeRange,
    fitsKind,
    MOST_DECIMALS,
    toMostDecimals,
} from "./amountKinds";

/** An ambiguous number, such as "1,250", comes with its two `readings`. */
export type Unreadable = { problem: string; readings?: number[] };

const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** Thousands set apart by one mark, and perhaps decimals after the other. */
const GROUPED =
    /^(-?[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const HOURS_AND_MINUTES = /^(\d{1,2}):([0-5]\d)$/;

/** Number keypads in Arabic and Persian type their own digits and decimal mark. */
function inPlainDigits(typed: string): string {
    return typed
        .normalize("NFKC")
        .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit =>
            String(digit.charCodeAt(0) % 16)
        )
        .replace("\u066B", ".")
        .replace("−", "-")
        .trim();
}

function readingsOf(text: string, kind: Amount["kind"]): number[] {
    const [, hours, minutes] = HOURS_AND_MINUTES.exec(text) ?? [];
    if (kind === "hours" && hours)
        return [Number((Number(hours) + Number(minutes) / 60).toFixed(2))];
    const [, whole, , decimals = "0"] = GROUPED.exec(text) ?? [];
    const written = [];
    if (whole) written.push(`${whole.replace(/[., ]/g, "")}.${decimals}`);
    if (DECIMAL.test(text)) written.push(text.replace(",", "."));
    // Adding 0 turns "-0" into 0.
    return written.map(digits => Number(digits) + 0);
}

/** Reads a typed number, with a decimal point or a decimal comma. Nothing typed is a blank. */
export function readTypedAmount(
    kind: Amount["kind"],
    typed: string
): { value: number | null } | Unreadable {
    const text = inPlainDigits(typed);
    if (text === "") return { value: null };
    const readings = readingsOf(text, kind).filter(each =>
        fitsKind(kind, each)
    );
    const [value, other] = readings;
    if (value === undefined) return { problem: `Type ${describeRange(kind)}.` };
    if (other !== undefined)
        return {
            problem: `That could be ${value} or ${other}. Which did you mean?`,
            readings,
        };
    return toMostDecimals(value) === value
        ? { value }
        : { problem: `Use at most ${MOST_DECIMALS} decimal places.` };
}

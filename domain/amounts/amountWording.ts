import { type Amount, SCALE_TOP } from "@/domain/entities/amount";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { formatCount } from "@/domain/text/wording";
import { toMostDecimals } from "./amountKinds";
import { dailyValuesOf } from "./dailyAmounts";

type Worded = Pick<Amount, "name" | "kind" | "unit">;

const PARTS_OF_AN_HOUR: Record<string, string> = { 25: "¼", 5: "½", 75: "¾" };

/** A value that could have been typed is kept whole. An average is shortened. */
function rounded(size: number): number {
    if (toMostDecimals(size) === size) return size;
    return size < 1 ? toMostDecimals(size) : Number(size.toFixed(1));
}

/** The number alone: "6½" for hours, otherwise "3", "72.5" or "4,210". */
export function formatAmountValue(
    { kind }: Pick<Amount, "kind">,
    value: number
): string {
    const size = rounded(Math.abs(value));
    const sign = value < 0 && size > 0 ? "−" : "";
    const whole = formatCount(Math.trunc(size));
    const [, decimals] = String(size).split(".");
    if (Number.isInteger(size) || !decimals) return sign + whole;
    const fraction = kind === "hours" && PARTS_OF_AN_HOUR[decimals];
    if (fraction) return sign + (size < 1 ? "" : whole) + fraction;
    return `${sign}${whole}.${decimals}`;
}

/** The number with what it measures: "6½ hours", "7/10", "72.5 kg" or "3". */
export function formatWithUnit(
    amount: Pick<Amount, "kind" | "unit">,
    value: number
): string {
    const number = formatAmountValue(amount, value);
    if (amount.kind === "scale") return `${number}/${SCALE_TOP}`;
    if (amount.kind === "hours")
        return `${number} ${value > 0 && rounded(value) <= 1 ? "hour" : "hours"}`;
    return amount.unit ? `${number} ${amount.unit}` : number;
}

/** "6½ hours slept", "3 coffees", "Energy: 7/10" or "Weight: 72.5 kg". */
export function describeAmount(amount: Worded, value: number): string {
    const { name, kind } = amount;
    const measure = formatWithUnit(amount, value);
    const [, activity] = /^hours (.+)/i.exec(name) ?? [];
    if (kind === "hours" && activity) return `${measure} ${activity}`;
    // A user's own name may be in any language, so only ours is made plural.
    if (kind === "count" && name === "Coffee")
        return `${measure} ${value === 1 ? "coffee" : "coffees"}`;
    return `${name}: ${measure}`;
}

/** Each value that a check-in holds, in the order of `amounts`. */
export function describeAmounts(
    values: MoodEntry["amounts"],
    amounts: readonly Amount[]
): string[] {
    return amounts.flatMap(amount => {
        const value = values[amount.id];
        return typeof value === "number" ? describeAmount(amount, value) : [];
    });
}

/** Like `describeAmounts`, for all of one day's check-ins, added up or averaged. */
export function describeDayAmounts(
    checkIns: readonly MoodEntry[],
    amounts: readonly Amount[]
): string[] {
    return amounts.flatMap(amount =>
        Array.from(dailyValuesOf(amount, checkIns).values(), value =>
            describeAmount(amount, value)
        )
    );
}

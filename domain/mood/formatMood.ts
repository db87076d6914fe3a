import { capitalise, countOf } from "@/domain/text/wording";
import { DUST, moodShown } from "./moodScale";

/** An average mood, such as "3.4". */
export function formatMood(average: number): string {
    return (average + DUST).toFixed(1);
}

/** The gap between two averages as they are shown, so that the figures on screen add up. */
export function shownChange(average: number, before: number): number {
    return Number(formatMood(average)) - Number(formatMood(before));
}

/** An earlier period. It is whole if each of its days has a check-in. */
type Before = { name: string; average: number; days: number; isWhole: boolean };

/** "up 0.2 on the week before", with how many days that had if some are missing. */
export function describeChange(average: number, before: Before): string {
    const change = shownChange(average, before.average);
    const name = before.isWhole
        ? before.name
        : `${before.name} (${countOf(before.days, "day")} with a check-in)`;
    if (change === 0) return `same as ${name}`;
    return `${change > 0 ? "up" : "down"} ${formatMood(Math.abs(change))} on ${name}`;
}

/** "+0.3", "−0.4" or "0.0". */
export function formatSigned(value: number, decimals = 1): string {
    const digits = (Math.abs(value) + DUST).toFixed(decimals);
    if (Number(digits) === 0) return digits;
    return (value > 0 ? "+" : "−") + digits;
}

/** "Good, 3.8", or "No check-in". */
export function describeMood(average: number | null): string {
    if (average === null) return "No check-in";
    return `${capitalise(moodShown(average))}, ${formatMood(average)}`;
}

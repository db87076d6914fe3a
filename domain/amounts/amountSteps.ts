import { type Amount, SCALE_TOP } from "@/domain/entities/amount";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { commonestFirst } from "@/domain/lists/countEach";
import { clamp } from "@/domain/statistics/clamp";
import { fitsKind, KIND_RULES, toMostDecimals } from "./amountKinds";

/** How one amount is entered without typing, learnt from its recent values. */
export type AmountSteps = {
    /**
     * The value that the plus button gives a blank amount. Null when there is
     * nothing to guess from.
     */
    first: number | null;
    /** The values that are offered for one tap, in rising order. */
    choices: number[];
    /** The next value up (1) or down (-1). */
    next(value: number, direction: 1 | -1): number;
};

const MOST_CHOICES = 12;
const USUAL_NIGHT_HOURS = 7;

function stepOf(kind: Amount["kind"], values: number[]): number {
    if (kind === "hours") return 0.5;
    return kind === "number" && !values.every(Number.isInteger) ? 0.1 : 1;
}

function usualBeforeAnyValue({ kind, name }: Amount): number {
    if (kind === "scale") return SCALE_TOP / 2;
    return kind === "hours" && /sleep|slept/i.test(name)
        ? USUAL_NIGHT_HOURS
        : 1;
}

/** `recent` is the latest check-ins, newest first. */
export function stepsFor(
    amount: Amount,
    recent: readonly Pick<MoodEntry, "amounts">[]
): AmountSteps {
    const { id, kind } = amount;
    const { min, max } = KIND_RULES[kind];
    const values = recent
        .flatMap(checkIn => checkIn.amounts[id] ?? [])
        .filter(value => fitsKind(kind, value));
    const step = stepOf(kind, values);
    const rising = (list: number[]) => [...list].sort((a, b) => a - b);

    function next(value: number, direction: 1 | -1) {
        const toStep = direction > 0 ? Math.floor : Math.ceil;
        const steps = toStep(toMostDecimals(value / step)) + direction;
        return clamp(toMostDecimals(steps * step), min, max);
    }

    // A weight or a dose stays near its last value, and has no natural range.
    if (kind === "number")
        return {
            first: values[0] ?? null,
            choices: rising(commonestFirst(values).slice(0, MOST_CHOICES)),
            next,
        };

    const middle = rising(values)[Math.floor(values.length / 2)];
    const usual =
        Math.round((middle ?? usualBeforeAnyValue(amount)) / step) * step;
    const length = Math.min(MOST_CHOICES, max / step + 1);
    const lowest = clamp(
        usual - (MOST_CHOICES / 2) * step,
        min,
        max - (length - 1) * step
    );
    // Cups and cigarettes are counted up from one.
    const isTally = kind === "count" && lowest === 0;
    return {
        first: isTally ? 1 : Math.max(usual, step),
        choices: Array.from({ length }, (_, index) => lowest + index * step),
        next,
    };
}

/** The check-in's values with this one set or, for null, left blank. */
export function withAmountValue(
    values: MoodEntry["amounts"],
    id: string,
    value: number | null
): MoodEntry["amounts"] {
    if (value !== null) return { ...values, [id]: value };
    return Object.fromEntries(
        Object.entries(values).filter(([key]) => key !== id)
    );
}

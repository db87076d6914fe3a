import {
    formatAmountValue,
    formatWithUnit,
} from "@/domain/amounts/amountWording";
import { HEALTH_WORDING } from "@/domain/health/healthWording";
import type { NumberSubject } from "./subject";

type NumberWording = Omit<typeof HEALTH_WORDING.steps, "name" | "phrase">;

/** The words for an amount, in the same shape as a health value's. */
export function wordingOf(subject: NumberSubject): NumberWording {
    if (subject.kind === "health") return HEALTH_WORDING[subject.id];

    const { amount, phrase, step } = subject;
    const isCounted = amount.kind === "count" || amount.kind === "hours";
    const more = `${isCounted ? "more" : "higher"} ${phrase}`;
    const perOne = {
        count: "for each one",
        hours: "an hour",
        scale: "a step up the scale",
        number: null,
    }[amount.kind];
    return {
        more,
        when: [`with ${more}`, `the day after ${more}`],
        span: "day",
        unit: step,
        roundTo: step / 10,
        perUnit:
            (step === 1 && perOne) || `per ${formatWithUnit(amount, step)}`,
        format: value => formatWithUnit(amount, value),
        formatTick: value => formatAmountValue(amount, value),
    };
}

import { mean, squaresAboutMean } from "@/domain/statistics/mean";
import { criticalT } from "@/domain/statistics/studentT";

export const MIN_PAIRS = 7;

/** One-sided p-values. */
const CLEAR = 0.05;
const MAYBE = 0.2;
/** The variance that rounding two days to a five-point scale adds by itself. */
const LEAST_NOISE = 1 / 6;

/** The moods of two days side by side, of which chance gave one the habit. */
export type Pair = { habit: number; usual: number };

export type Comparison = {
    verdict: "brighter" | "maybe-brighter" | "no-clear-difference" | "lower";
    pairs: Pair[];
    /** Mood on habit days minus mood on the others. `low` to `high` is its 90% range. */
    gap: number;
    low: number;
    high: number;
};

export type Result = Comparison | { verdict: "too-few-days"; pairs: Pair[] };

export type Verdict = Result["verdict"];

/** The pairs that have a check-in on both days. */
function pairsOf(
    plan: readonly boolean[],
    moods: readonly (number | null)[]
): Pair[] {
    const pairs: Pair[] = [];
    for (let day = 0; day + 1 < plan.length; day += 2) {
        const [first, second] = [moods[day], moods[day + 1]];
        if (!first || !second) continue;
        pairs.push(
            plan[day]
                ? { habit: first, usual: second }
                : { habit: second, usual: first }
        );
    }
    return pairs;
}

/**
 * A paired t test of the days as they were planned. It never asks whether the
 * habit was done: people skip it on bad days, which would fake an effect.
 */
export function resultOf(
    plan: readonly boolean[],
    moods: readonly (number | null)[]
): Result {
    const pairs = pairsOf(plan, moods);
    if (pairs.length < MIN_PAIRS) return { verdict: "too-few-days", pairs };

    const freedom = pairs.length - 1;
    const gaps = pairs.map(pair => pair.habit - pair.usual);
    const gap = mean(gaps) ?? 0;
    const noise = Math.max(squaresAboutMean(gaps) / freedom, LEAST_NOISE);
    const marginAt = (p: number) =>
        criticalT(2 * p, freedom) * Math.sqrt(noise / pairs.length);

    const margin = marginAt(CLEAR);
    const figures = { pairs, gap, low: gap - margin, high: gap + margin };
    if (gap > margin) return { verdict: "brighter", ...figures };
    if (gap < -margin) return { verdict: "lower", ...figures };
    const leans = gap > marginAt(MAYBE);
    return {
        verdict: leans ? "maybe-brighter" : "no-clear-difference",
        ...figures,
    };
}

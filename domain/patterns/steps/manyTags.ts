// Step 4. The more things were tried, the more evidence each one needs.
import { isSameKey, type ShownHeadline } from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import { hasDaysEachWay, isMeasurable } from "./enoughDays";
import type { Measured } from "./measure";
import type { Trial } from "./trial";

export type RankedTrial = Trial & {
    q: number;
    /** Its q is enough without the company of others. */
    standsAlone: boolean;
};

/** Counts the factors that had enough days to show something, whether or not they did. */
export function countTried(measured: readonly Measured[]): number {
    const tried = measured.filter(
        ({ result }) => isMeasurable(result) && hasDaysEachWay(result)
    );
    return new Set(tried.map(({ factor }) => factor)).size;
}

/** Strongest first, with Benjamini and Hochberg's q-values. */
export function rankTrials(
    trials: readonly Trial[],
    tried: number,
    previous: readonly ShownHeadline[]
): RankedTrial[] {
    const weakestFirst = [...trials].sort((a, b) => byStrength(b, a));
    let q = 1;
    return weakestFirst
        .map((trial, index) => {
            const rank = trials.length - index;
            q = Math.min(q, (trial.p * tried) / rank);
            return { q, standsAlone: q <= barFor(trial, previous), ...trial };
        })
        .reverse();
}

function byStrength(a: Trial, b: Trial): number {
    return (
        a.p - b.p ||
        a.result.lag - b.result.lag ||
        (a.result.id < b.result.id ? -1 : 1)
    );
}

/**
 * The q-value that a result must reach. One that was shown last time gets an
 * easier one, so that it does not come and go from week to week.
 */
function barFor({ result }: Trial, previous: readonly ShownHeadline[]): number {
    const wasShown = previous.some(
        shown => isSameKey(shown, result) && shown.r * result.r > 0
    );
    return wasShown ? RULES.stayQ : RULES.likelyQ;
}

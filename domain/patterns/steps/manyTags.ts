// Step 4. The more things were tried, the more evidence each one needs.
import {
    isSameKey,
    type Link,
    type ShownHeadline,
} from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import type { Measured } from "./measure";
import type { Trial } from "./trial";

export type RankedTrial = Trial & { q: number; passes: boolean };

/** Counts the tests that had enough days to show a link, whether or not they did. */
export function countTried(measured: readonly Measured[]): number {
    const tried = measured.filter(({ factor, result: { n, r, daysWith } }) => {
        const rarerSide =
            daysWith === undefined ? n : Math.min(daysWith, n - daysWith);
        return (
            !factor.archived &&
            r !== null &&
            n >= RULES.minDays &&
            rarerSide >= RULES.minDaysEachWay
        );
    });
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
            return { q, passes: q <= barFor(trial.link, previous), ...trial };
        })
        .reverse();
}

function byStrength(a: Trial, b: Trial): number {
    return (
        a.p - b.p || a.link.lag - b.link.lag || (a.link.id < b.link.id ? -1 : 1)
    );
}

/**
 * The q-value that a link must reach. One that was shown last time gets an easier
 * one, so that it does not come and go from week to week.
 */
function barFor(link: Link, previous: readonly ShownHeadline[]): number {
    const wasShown = previous.some(
        shown => isSameKey(shown, link) && shown.r * link.r > 0
    );
    return wasShown ? RULES.stayQ : RULES.likelyQ;
}

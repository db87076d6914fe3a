import type { Effect } from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import { deviationOfX, sumPairs } from "@/domain/statistics/correlation";
import { type Fit, tScore } from "@/domain/statistics/regression";
import { criticalT } from "@/domain/statistics/studentT";
import type { Candidate } from "./enoughDays";
import { supports, type Trial } from "./trial";

/** Two standard deviations of a number compare with a tag's 0 to 1. */
function spanOf({ factor, values }: Candidate): number {
    if (factor.kind === "tag") return 1;
    return 2 * deviationOfX(sumPairs(values, values));
}

/**
 * The share of a slope to believe. Links get noticed when luck has made them
 * look large, so the noisier a slope, the more it is pulled towards zero.
 */
function shareToKeep(fit: Fit, span: number): number {
    return 1 / (1 + ((fit.standardError * span) / RULES.typicalEffect) ** 2);
}

export function estimateEffect(candidate: Candidate, fit: Fit): Effect {
    const span = spanOf(candidate);
    const keep = shareToKeep(fit, span);
    const effect = keep * fit.slope;
    const margin =
        criticalT(RULES.outsideRange, fit.freedom) *
        fit.standardError *
        Math.sqrt(keep);
    return {
        effect,
        low: effect - margin,
        high: effect + margin,
        size: Math.abs(effect) * span,
    };
}

/**
 * Roughly how many more check-in days a link needs if its effect is as it
 * looks: t grows with the square root of the days. Null if that is years away.
 */
export function estimateDaysToSettle(
    trial: Trial,
    tried: number
): number | null {
    const { fit, result } = trial;
    if (!supports(fit, trial)) return null;
    const penalty = result.lag ? RULES.nextDayPenalty : 1;
    const needed = criticalT(RULES.likelyQ / tried / penalty, fit.freedom);
    const expected = tScore(fit) * shareToKeep(fit, spanOf(trial));
    const wait = Math.ceil(result.n * (needed / expected) ** 2) - result.n;
    return wait > RULES.longestWait ? null : Math.max(1, wait);
}

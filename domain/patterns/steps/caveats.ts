// Step 5. What else might explain a result: one of the strongest others, or weekends.
import type { Backdrop } from "@/domain/patterns/backdrop";
import type { FindingKey } from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import { overlapOf } from "@/domain/statistics/centre";
import { correlation } from "@/domain/statistics/correlation";
import { fitSlope, tScore } from "@/domain/statistics/regression";
import type { Candidate } from "./enoughDays";
import type { RankedTrial } from "./manyTags";
import { holdingFixed, pValueFor } from "./trial";

export type CheckedTrial = RankedTrial & {
    /** The rivals that it cannot be told apart from. */
    mayBe: FindingKey[];
    /** One of them is stronger. */
    isOverturned: boolean;
    /** It only repeats one of them, so it is no separate result. */
    isEcho: boolean;
};

/** Two tags that always come together tie, and neither overturns the other. */
const TIE = 1e-6;

/** Checks the trial at this rank among all of them, which are strongest first. */
export function checkRivals(
    trial: RankedTrial,
    rank: number,
    ranked: readonly RankedTrial[]
): CheckedTrial {
    const strongest = ranked.slice(0, RULES.rivals);
    const rivals = strongest.filter(rival => mayExplain(rival, trial));
    const isOverturned = rivals.some(
        rival => strengthOf(rival) > strengthOf(trial) + TIE
    );
    return {
        mayBe: rivals.map(({ result: { id, lag } }) => ({ id, lag })),
        isOverturned,
        isEcho:
            isOverturned ||
            rivals.some(rival => strongest.indexOf(rival) < rank),
        ...trial,
    };
}

const strengthOf = ({ fit }: RankedTrial) => (fit ? tScore(fit) : 0);

function mayExplain(rival: RankedTrial, trial: RankedTrial): boolean {
    const { result, model } = trial;
    if (!trial.fit || !rival.fit) return false;
    const mayPass = trial.standsAlone || trial.q <= RULES.inCompanyQ;
    // A link is shown even when it fails, so it too should name a rival that passes.
    if (!mayPass && !(rival.standsAlone && result.status === "link"))
        return false;
    // A next-day trial has already held the same day's value fixed.
    if (rival.result.id === result.id && rival.result.lag <= result.lag)
        return false;

    const { predictor } = rival.model;
    const overlap =
        overlapOf(model.predictor, predictor) *
        Math.sign(result.r * rival.result.r);
    if (overlap < RULES.rivalOverlap) return false;

    const refit = fitSlope(holdingFixed(predictor.values, model));
    return pValueFor(refit, trial) > RULES.survivesRivalP;
}

export function mayBeWeekends(
    { result, values }: Candidate,
    { weekend, weekendLift }: Backdrop
): boolean {
    const overlap = correlation(values, weekend);
    return (
        Math.abs(overlap) >= RULES.weekendOverlap &&
        (overlap * weekendLift) / result.r >= RULES.weekendShare
    );
}

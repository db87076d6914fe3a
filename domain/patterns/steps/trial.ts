// Step 3. Compare each day with the days around it, allowing for the day of the week.
import type { Backdrop } from "@/domain/patterns/backdrop";
import { valuesOf } from "@/domain/patterns/dailyTable";
import { RULES } from "@/domain/patterns/rules";
import { slopeOf, sumPairs } from "@/domain/statistics/correlation";
import {
    type Fit,
    fitSlope,
    type Model,
    pValue,
} from "@/domain/statistics/regression";
import { dayAfter, dayBefore, type Series } from "@/domain/statistics/series";
import type { Candidate } from "./enoughDays";

/**
 * How a tag fares among the days that have any tag. "halved" keeps under half
 * of its slope there. "untold" shrinks there, but has too few such days to judge.
 */
type AmongTaggedDays = "holds" | "halved" | "untold";

type Outcome = { model: Model; fit: Fit | null; p: number };

export type Trial = Candidate & Outcome & { amongTaggedDays: AmongTaggedDays };

export function runTrial(candidate: Candidate, backdrop: Backdrop): Trial {
    const model: Model = {
        calendar: backdrop.calendar,
        outcome: backdrop.centredMood,
        predictor: backdrop.centre(candidate.values),
        controls: [],
    };
    if (candidate.result.lag === 1)
        return {
            amongTaggedDays: "holds",
            ...candidate,
            ...tryNextDay(candidate, model, backdrop),
        };

    const fit = fitSlope(model);
    const p = pValueFor(fit, candidate);
    return recheckOnTaggedDays(
        { model, fit, p, amongTaggedDays: "holds", ...candidate },
        backdrop
    );
}

/**
 * Yesterday's habit must add something to today's, whether or not yesterday's
 * mood is held fixed. That mood is measured roughly, so over years a faint trace
 * of "the mood led to the habit" would pass. Half the plain slope must be left.
 */
function tryNextDay(
    candidate: Candidate,
    plain: Model,
    { calendar: { days }, centre, centredMood, mood }: Backdrop
): Outcome {
    const model = holdingFixed(centre(candidate.sameDay).values, plain);
    const fit = fitSlope(model);
    const refit = fitSlope(holdingFixed(dayBefore(centredMood, days), model));
    const plainSlope = slopeOf(
        sumPairs(valuesOf(candidate.factor, days.length), dayAfter(mood, days))
    );
    if (!refit || refit.slope / plainSlope < RULES.nextDayShare)
        return { model, fit, p: 1 };

    const p = Math.max(pValueFor(fit, candidate), pValueFor(refit, candidate));
    return { model, fit, p: Math.min(1, RULES.nextDayPenalty * p) };
}

/**
 * People skip the tags on bad days, which makes every tag look good. So a tag
 * whose slope shrinks among the days with any tag must hold there too.
 */
function recheckOnTaggedDays(trial: Trial, backdrop: Backdrop): Trial {
    const { calendar, centre, moodOnTaggedDays, onTaggedDays } = backdrop;
    const { factor, fit, p } = trial;
    if (factor.kind !== "tag" || !moodOnTaggedDays || !fit || p > RULES.stayQ)
        return trial;

    const values = onTaggedDays(trial.values);
    const refit = fitSlope({
        calendar,
        outcome: moodOnTaggedDays,
        predictor: centre(values),
        controls: [],
    });
    const shareLeft = refit ? refit.slope / fit.slope : 0;
    if (shareLeft >= RULES.taggedDaysShare) return trial;
    if (values.filter(value => value === 0).length < RULES.minDaysEachWay)
        return { ...trial, amongTaggedDays: "untold" };

    const isHalved =
        p <= RULES.survivesRivalP && shareLeft < RULES.taggedDaysCaveatShare;
    return {
        ...trial,
        p: Math.max(p, pValueFor(refit, trial)),
        amongTaggedDays: isHalved ? "halved" : "holds",
    };
}

export function holdingFixed(control: Series, model: Model): Model {
    return { ...model, controls: [...model.controls, control] };
}

/** A slope that points against r is no evidence. */
export function supports(fit: Fit | null, { result }: Candidate): fit is Fit {
    return fit !== null && fit.slope * result.r > 0;
}

export function pValueFor(fit: Fit | null, candidate: Candidate): number {
    return supports(fit, candidate) ? pValue(fit) : 1;
}

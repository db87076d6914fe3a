// Step 3. Compare each day with the days around it, with weekends held fixed.
import type { Factor } from "@/domain/patterns/dailyTable";
import type { Link } from "@/domain/patterns/finding";
import type { RecentDays } from "@/domain/patterns/recentDays";
import { RULES } from "@/domain/patterns/rules";
import {
    type Fit,
    fitSlope,
    type Model,
    pValue,
} from "@/domain/statistics/regression";
import { dayBefore, type Series } from "@/domain/statistics/series";
import { countDays, type DayCounts } from "./enoughDays";

/** A link, with the value that it pairs with each recent day's mood. */
export type Candidate = {
    link: Link;
    factor: Factor;
    values: Series;
    counts: DayCounts;
};

export type Trial = Candidate & { model: Model; fit: Fit | null; p: number };

export function toCandidate(
    link: Link,
    factor: Factor,
    recent: RecentDays
): Candidate {
    const sameDay = recent.valuesOf(factor);
    const values = link.lag ? dayBefore(sameDay, recent.days) : sameDay;
    return { link, factor, values, counts: countDays(factor, values) };
}

export function runTrial(candidate: Candidate, recent: RecentDays): Trial {
    const { link, factor, values } = candidate;
    const sameDay: Model = {
        days: recent.days,
        outcome: recent.centredMood,
        predictor: recent.centre(values),
        controls: [recent.centredWeekend],
    };
    if (link.lag === 0) {
        const fit = fitSlope(sameDay);
        return {
            model: sameDay,
            fit,
            p: pValueForLink(fit, link),
            ...candidate,
        };
    }

    // Yesterday's habit must add something to today's, and must do so whether
    // or not yesterday's mood is held fixed.
    const today = recent.centre(recent.valuesOf(factor)).values;
    const model = holdingFixed(today, sameDay);
    const fit = fitSlope(model);
    const yesterdaysMood = dayBefore(recent.centredMood, recent.days);
    const stricterFit = fitSlope(holdingFixed(yesterdaysMood, model));
    const chance = Math.max(
        pValueForLink(fit, link),
        pValueForLink(stricterFit, link)
    );
    const p = Math.min(1, RULES.nextDayPenalty * chance);
    return { model, fit, p, ...candidate };
}

export function holdingFixed(control: Series, model: Model): Model {
    return { ...model, controls: [...model.controls, control] };
}

/** A slope that points against r is no evidence for the link. */
export function supports(fit: Fit | null, link: Link): fit is Fit {
    return fit !== null && fit.slope * link.r > 0;
}

export function pValueForLink(fit: Fit | null, link: Link): number {
    return supports(fit, link) ? pValue(fit) : 1;
}

// Step 2. Choose what is worth testing, and see whether it has enough days.
import type { Backdrop } from "@/domain/patterns/backdrop";
import { type Factor, valuesOf } from "@/domain/patterns/dailyTable";
import type { Link, NoLink, Shortfall } from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import { pearson } from "@/domain/statistics/correlation";
import { pullInExtremes } from "@/domain/statistics/extremes";
import { dayBefore, isKnown, type Series } from "@/domain/statistics/series";
import { type Measured, tagSummer } from "./measure";

/** For a number, the days "with" it are those on which it is not its median. */
type DayCounts = { daysWith: number; daysWithout: number; stretches: number };

/** A link, or a factor without one that may have a gap. */
export type Candidate = {
    factor: Factor;
    result: (Link | NoLink) & { r: number };
    /** Each day's own value. A number's extremes are pulled in. */
    sameDay: Series;
    /** The value that is paired with each day's mood. */
    values: Series;
    counts: DayCounts;
};

/** Whether a tag has enough days with and without it. A number always has. */
export function hasDaysEachWay({ n, daysWith }: Measured["result"]): boolean {
    return (
        daysWith === undefined ||
        Math.min(daysWith, n - daysWith) >= RULES.minDaysEachWay
    );
}

export function chooseCandidates(
    measured: readonly Measured[],
    { calendar, adjustedMood }: Backdrop
): Candidate[] {
    const sumWithAdjustedMood = tagSummer(adjustedMood);

    // A gap is looked for on the same day only. Most tags have none, and a
    // quick score spares them the trial.
    function mayHaveGap(factor: Factor, result: Candidate["result"]) {
        if (result.lag === 1 || !hasDaysEachWay(result)) return false;
        if (factor.kind !== "tag") return true;
        const adjustedR = pearson(sumWithAdjustedMood(factor)) ?? 0;
        const score = adjustedR * Math.sign(result.r) * Math.sqrt(result.n);
        return score >= RULES.minQuickScore;
    }

    return measured.flatMap(({ factor, result }) =>
        isMeasurable(result) &&
        (result.status === "link" || mayHaveGap(factor, result))
            ? toCandidate(factor, result, calendar.days)
            : []
    );
}

export function isMeasurable(
    result: Measured["result"]
): result is Candidate["result"] {
    return result.status !== "need-more-data" && result.r !== null;
}

function toCandidate(
    factor: Factor,
    result: Candidate["result"],
    days: Series
): Candidate {
    const paired = (series: Series) =>
        result.lag ? dayBefore(series, days) : series;

    if (factor.kind === "tag") {
        const sameDay = valuesOf(factor, days.length);
        const values = paired(sameDay);
        const { n, daysWith = 0 } = result;
        const stretches = countStretches(values);
        const counts = { daysWith, daysWithout: n - daysWith, stretches };
        return { factor, result, sameDay, values, counts };
    }

    const pulledIn = pullInExtremes(factor.values, RULES.extremeShare);
    const values = paired(pulledIn.values);
    let daysWith = 0;
    for (const value of values)
        if (isKnown(value) && value !== pulledIn.median) daysWith++;
    const counts = { daysWith, daysWithout: result.n, stretches: result.n };
    return { factor, result, sameDay: pulledIn.values, values, counts };
}

function countStretches(values: Series): number {
    let stretches = 0;
    let previous = 0;
    for (const value of values) {
        if (value !== value) continue;
        if (value > previous) stretches++;
        previous = value;
    }
    return stretches;
}

export function shortfallOf({ counts }: Candidate): Shortfall {
    return {
        daysWith: Math.max(0, RULES.minDaysEachWay - counts.daysWith),
        daysWithout: Math.max(0, RULES.minDaysEachWay - counts.daysWithout),
        stretches: Math.max(0, RULES.minStretches - counts.stretches),
    };
}

export function canBeTested(candidate: Candidate): boolean {
    return !Object.values(shortfallOf(candidate)).some(Boolean);
}

// Step 1. Pearson's r over all days with a check-in decides what counts as a link.
import type {
    DailyTable,
    Factor,
    TagFactor,
} from "@/domain/patterns/dailyTable";
import type { Lag, Link, Measurement, NoLink } from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import {
    type PairSums,
    pearson,
    sumPairs,
} from "@/domain/statistics/correlation";
import { dayAfter, isKnown, type Series } from "@/domain/statistics/series";

export type Measured = { factor: Factor; result: Link | NoLink };

/** An r of exactly 0.2 can come out a hair under it. */
const R_TOLERANCE = 1e-9;
const LAGS: Lag[] = [0, 1];

/** Each factor against the same day's mood, then the next day's. */
export function measureFactors(table: DailyTable): Measured[] {
    const { dates, days, mood, factors } = table;
    const moodAt = [mood, dayAfter(mood, days)] as const;
    const sumTagAt = [tagSummer(moodAt[0]), tagSummer(moodAt[1])] as const;

    function measure(factor: Factor, lag: Lag): Measurement {
        const { id } = factor;
        if (factor.kind !== "tag") {
            const sums = sumPairs(factor.values, moodAt[lag]);
            return { id, lag, n: sums.n, r: pearson(sums) };
        }
        const sums = sumTagAt[lag](factor);
        const { n, x: daysWith, y: allMood, xy: moodWith } = sums;
        return {
            id,
            lag,
            n,
            r: pearson(sums),
            daysWith,
            meanWith: daysWith > 0 ? moodWith / daysWith : null,
            meanWithout:
                n > daysWith ? (allMood - moodWith) / (n - daysWith) : null,
            firstUsed: dates[factor.rows[0] ?? dates.length] ?? null,
        };
    }

    return factors.flatMap(factor =>
        LAGS.map(lag => ({ factor, result: classify(measure(factor, lag)) }))
    );
}

function classify(measurement: Measurement): Link | NoLink {
    const { n, r } = measurement;
    if (n < RULES.minDays)
        return { status: "need-more-data", tier: null, ...measurement };
    if (r === null || Math.abs(r) < RULES.minR - R_TOLERANCE)
        return { status: "no-clear-link", tier: null, ...measurement };
    return { status: "link", ...measurement, r };
}

/**
 * Pairs tags with `moods`. Mood is summed once, from each row to the end, so a
 * tag then costs only the days that it is on, whenever it was made.
 */
export function tagSummer(moods: Series): (tag: TagFactor) => PairSums {
    const daysFrom = new Float64Array(moods.length + 1);
    const moodFrom = new Float64Array(moods.length + 1);
    const squaresFrom = new Float64Array(moods.length + 1);
    for (let row = moods.length - 1; row >= 0; row--) {
        const isPaired = isKnown(moods[row]!);
        const mood = isPaired ? moods[row]! : 0;
        daysFrom[row] = daysFrom[row + 1]! + Number(isPaired);
        moodFrom[row] = moodFrom[row + 1]! + mood;
        squaresFrom[row] = squaresFrom[row + 1]! + mood * mood;
    }

    return ({ rows, firstRow }) => {
        let daysWith = 0;
        let moodWith = 0;
        for (const row of rows) {
            if (!isKnown(moods[row]!)) continue;
            daysWith++;
            moodWith += moods[row]!;
        }
        return {
            n: daysFrom[firstRow]!,
            x: daysWith,
            y: moodFrom[firstRow]!,
            xx: daysWith,
            yy: squaresFrom[firstRow]!,
            xy: moodWith,
        };
    };
}

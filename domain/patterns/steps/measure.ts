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

type MoodSums = Pick<PairSums, "n" | "y" | "yy">;

/** An r of exactly 0.2 can come out a hair under it. */
const R_TOLERANCE = 1e-9;
const NO_DAYS: MoodSums = { n: 0, y: 0, yy: 0 };

/** Each factor against the same day's mood, then the next day's. */
export function measureFactors({
    days,
    mood,
    factors,
}: DailyTable): Measured[] {
    const measures = [measurerAt(0, mood), measurerAt(1, dayAfter(mood, days))];
    return factors.flatMap(factor =>
        measures.map(measure => ({ factor, result: classify(measure(factor)) }))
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

/** `moods` holds, in each row, the mood that the row's value is paired with. */
function measurerAt(lag: Lag, moods: Series) {
    // Mood is summed once, from each row to the end. Measuring a tag then reads
    // only the days that it is on, however many days there are and whenever it was
    // made.
    const moodFrom: MoodSums[] = [];
    for (let row = moods.length - 1, sums = NO_DAYS; row >= 0; row--) {
        const y = moods[row]!;
        if (isKnown(y))
            sums = { n: sums.n + 1, y: sums.y + y, yy: sums.yy + y * y };
        moodFrom.push(sums);
    }
    moodFrom.reverse();

    function measureTag({ id, rows, firstRow }: TagFactor): Measurement {
        const { n, y, yy } = moodFrom[firstRow] ?? NO_DAYS;
        let daysWith = 0;
        let moodWith = 0;
        for (const row of rows) {
            const mood = moods[row];
            // An unknown mood is NaN, and no known one is 0.
            if (!mood) continue;
            daysWith++;
            moodWith += mood;
        }
        return {
            id,
            lag,
            n,
            r: pearson({ n, x: daysWith, y, xx: daysWith, yy, xy: moodWith }),
            daysWith,
            meanWith: daysWith > 0 ? moodWith / daysWith : null,
            meanWithout: n > daysWith ? (y - moodWith) / (n - daysWith) : null,
        };
    }

    return (factor: Factor): Measurement => {
        if (factor.kind === "tag") return measureTag(factor);
        const sums = sumPairs(factor.values, moods);
        return { id: factor.id, lag, n: sums.n, r: pearson(sums) };
    };
}

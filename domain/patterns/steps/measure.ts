// Step 1. Pearson's r over the whole journal decides what counts as a link.
import { type PairSums, pearson, sumPairs } from "../../statistics/correlation";
import { dayBefore, followsOn } from "../../statistics/series";
import type { DailyTable, Factor, TagFactor } from "../dailyTable";
import type { Lag, Link, Measurement, NoLink } from "../finding";
import { RULES } from "../rules";

export type Measured = { factor: Factor; result: Link | NoLink };

type MoodSums = Pick<PairSums, "n" | "y" | "yy">;

/** An r of exactly 0.2 can come out a hair under it. */
const R_TOLERANCE = 1e-9;
const NO_DAYS: MoodSums = { n: 0, y: 0, yy: 0 };

/** Each factor against the same day's mood, then the next day's. */
export function measureFactors(table: DailyTable): Measured[] {
    const measures = [measurerAt(0, table), measurerAt(1, table)];
    return table.factors.flatMap(factor =>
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

function measurerAt(lag: Lag, { days, mood }: DailyTable) {
    const isPaired = (row: number) => lag === 0 || followsOn(days, row);

    // With mood summed once from each row to the end, a tag costs only the
    // days that it is on, however long the journal and whenever it was made.
    const moodFrom: MoodSums[] = [];
    for (let row = mood.length - 1, sums = NO_DAYS; row >= 0; row--) {
        const y = mood[row]!;
        if (isPaired(row))
            sums = { n: sums.n + 1, y: sums.y + y, yy: sums.yy + y * y };
        moodFrom.push(sums);
    }
    moodFrom.reverse();

    function measureTag({ id, rows, firstRow }: TagFactor): Measurement {
        const { n, y, yy } = moodFrom[firstRow + lag] ?? NO_DAYS;
        let daysWith = 0;
        let moodWith = 0;
        for (const row of rows) {
            if (!isPaired(row + lag)) continue;
            daysWith++;
            moodWith += mood[row + lag]!;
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
        const values = lag ? dayBefore(factor.values, days) : factor.values;
        const sums = sumPairs(values, mood);
        return { id: factor.id, lag, n: sums.n, r: pearson(sums) };
    };
}

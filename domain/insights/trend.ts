import type { Chart } from "./chartPoints";

/** Over days, the smoothing reaches about this share of the period to each side. */
const REACH_OVER_DAYS = 1 / 10;
/** Weeks and months are averages already, so it reaches only this many of them. */
const REACH = { week: 1.5, month: 0.8 };
/** A period this short is drawn through its days exactly. */
const UNSMOOTHED_DAYS = 7;

/** `index` counts the chart's points from the first. */
export type TrendPoint = { index: number; level: number };

/** The smoothed mood at each point that has a check-in. Every day weighs the same. */
export function trendOf({ step, points }: Chart): TrendPoint[] {
    const logged = points.flatMap(({ average, days }, index) =>
        average === null ? [] : { index, level: average, days }
    );
    if (points.length <= UNSMOOTHED_DAYS) return logged;

    const reach =
        step === "day" ? REACH_OVER_DAYS * points.length : REACH[step];
    return logged.map(({ index }) => {
        let total = 0;
        let weights = 0;
        for (const other of logged) {
            const distance = (other.index - index) / reach;
            const weight = other.days * Math.exp(-(distance * distance) / 2);
            total += weight * other.level;
            weights += weight;
        }
        return { index, level: total / weights };
    });
}

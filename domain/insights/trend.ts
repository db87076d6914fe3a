import type { DayAverage } from "./period";

/** The smoothing reaches about this share of the period to each side. */
const REACH = 1 / 10;
/** A period this short is drawn through its days exactly. */
const UNSMOOTHED_DAYS = 7;

/** `index` counts days from the start of the period. */
export type TrendPoint = { index: number; level: number };

/** The smoothed mood on each day that has a check-in. */
export function trendOf(days: readonly DayAverage[]): TrendPoint[] {
    const logged = days.flatMap(({ average }, index) =>
        average === null ? [] : { index, level: average }
    );
    if (days.length <= UNSMOOTHED_DAYS) return logged;

    const reach = REACH * days.length;
    return logged.map(({ index }) => {
        let total = 0;
        let weights = 0;
        for (const other of logged) {
            const weight = Math.exp(
                -(((other.index - index) / reach) ** 2) / 2
            );
            total += weight * other.level;
            weights += weight;
        }
        return { index, level: total / weights };
    });
}

import type { Centred } from "./centre";
import { dot, type Series } from "./series";
import { chanceOf } from "./studentT";

/** Each row's day number, and its kind of day, from 0 up to `kindCount`. */
export type Calendar = { days: Series; kinds: Series; kindCount: number };

/** Every series is already centred. The kind of day is always held fixed. */
export type Model = {
    calendar: Calendar;
    outcome: Series;
    predictor: Centred;
    controls: readonly Series[];
};

export type Fit = { slope: number; standardError: number; freedom: number };

/** One value for each row in which the predictor is known. */
type Column = Float64Array;

const NEARLY_ZERO = 1e-9;
const MIN_FREEDOM = 5;
/** The share of the predictor's variation that the controls must leave. */
const MIN_SHARE_LEFT = 0.05;
/** The variance of rounding to a whole number: no mood is known better. */
const ROUNDING_NOISE = 1 / 12;
/** A few weeks of check-ins understate how much of a mood carries into the next day. */
const MIN_CARRY_OVER = 0.2;

/**
 * The least-squares slope with the controls held fixed. Null when there are
 * too few days, or the predictor is nearly the same thing as its controls.
 */
export function fitSlope(model: Model): Fit | null {
    const { calendar } = model;
    const { values, rows, freedomUsed } = model.predictor;
    const n = rows.length;
    const freedom =
        n - freedomUsed - model.controls.length - calendar.kindCount;
    if (freedom < MIN_FREEDOM) return null;

    const adjust = (series: Series) => lessKindOfDay(series, rows, calendar);
    const x = adjust(values);
    const y = adjust(model.outcome);
    const controls = model.controls.map(adjust);
    controls.forEach((control, index) => {
        for (const series of [...controls.slice(index + 1), x, y])
            takeOut(control, series);
    });
    const variation = dot(x, x);
    if (variation <= MIN_SHARE_LEFT * model.predictor.variation + NEARLY_ZERO)
        return null;

    const slope = dot(x, y) / variation;
    const left = sumResiduals(x, y, slope, rows, calendar.days);
    const noise = Math.max(
        left.squares / freedom,
        (n * left.weightedSquares) / variation / freedom,
        ROUNDING_NOISE
    );
    // Neighbouring days tend to be alike, so each adds less evidence than an
    // independent day would.
    const streakiness =
        Math.max(0, left.neighboursOfX / variation) *
        Math.max(MIN_CARRY_OVER, left.neighbours / left.squares);
    const inflation = (1 + streakiness) / (1 - streakiness);
    return {
        slope,
        standardError: Math.sqrt((noise / variation) * inflation),
        freedom,
    };
}

/** How many standard errors the slope is from zero. */
export function tScore({ slope, standardError }: Fit): number {
    return Math.abs(slope / standardError);
}

/** Two-sided, from Student's t. */
export function pValue(fit: Fit): number {
    return chanceOf(tScore(fit), fit.freedom);
}

/**
 * The value in each of `rows`, minus the average for its kind of day. An unknown
 * one becomes 0, the local average.
 */
export function lessKindOfDay(
    series: Series,
    rows: readonly number[],
    { kinds, kindCount }: Calendar
): Column {
    const totals = new Float64Array(kindCount);
    const counts = new Float64Array(kindCount);
    for (let index = 0; index < rows.length; index++) {
        const value = series[rows[index]!]!;
        if (value !== value) continue;
        const kind = kinds[rows[index]!]!;
        totals[kind]! += value;
        counts[kind]!++;
    }
    const column = new Float64Array(rows.length);
    for (let index = 0; index < rows.length; index++) {
        const value = series[rows[index]!]!;
        const kind = kinds[rows[index]!]!;
        if (value === value)
            column[index] = value - totals[kind]! / counts[kind]!;
    }
    return column;
}

/** Removes from `column`, in place, what `part` explains. */
function takeOut(part: Column, column: Column) {
    const variation = dot(part, part);
    if (variation <= NEARLY_ZERO) return;
    const slope = dot(part, column) / variation;
    for (let index = 0; index < column.length; index++)
        column[index]! -= slope * part[index]!;
}

/**
 * Totals of what the slope leaves unexplained. The weighted squares favour the
 * days that decide the slope. Neighbours are products of adjacent calendar days.
 */
function sumResiduals(
    x: Column,
    y: Column,
    slope: number,
    rows: readonly number[],
    days: Series
) {
    let squares = NEARLY_ZERO;
    let weightedSquares = 0;
    let neighbours = 0;
    let neighboursOfX = 0;
    let lastDay = NaN;
    let lastResidual = 0;
    for (let index = 0; index < x.length; index++) {
        const value = x[index]!;
        const residual = y[index]! - slope * value;
        const day = days[rows[index]!]!;
        squares += residual * residual;
        weightedSquares += residual * residual * value * value;
        if (day === lastDay + 1) {
            neighbours += residual * lastResidual;
            neighboursOfX += value * x[index - 1]!;
        }
        lastDay = day;
        lastResidual = residual;
    }
    return { squares, weightedSquares, neighbours, neighboursOfX };
}

/**
 * One number a day, with NaN where the value is unknown. Series that are used
 * together have the same length, so an index into one is safe in the others.
 */
export type Series = readonly number[];

export const UNKNOWN = NaN;

/**
 * Only NaN differs from itself. Hermes checks that faster than it calls isNaN.
 * The loops that every test runs write the comparison out, to spare the call too.
 */
export function isKnown(value: number): boolean {
    return value === value;
}

/** Whether this row's day comes straight after the day in the row above. */
function followsOn(days: Series, row: number): boolean {
    return row > 0 && days[row - 1]! + 1 === days[row];
}

/** Each day's value from the calendar day before, unknown after a gap. */
export function dayBefore(values: Series, days: Series): Series {
    return values.map((_, row) =>
        followsOn(days, row) ? values[row - 1]! : UNKNOWN
    );
}

export function dayAfter(values: Series, days: Series): Series {
    return values.map((_, row) =>
        followsOn(days, row + 1) ? values[row + 1]! : UNKNOWN
    );
}

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
    let total = 0;
    for (let row = a.length - 1; row >= 0; row--) total += a[row]! * b[row]!;
    return total;
}

import {
    addDays,
    type DateRange,
    eachDay,
    type LocalDate,
    toInstant,
} from "../dates/localDate";
import {
    HEALTH_VALUES,
    type HealthDaily,
    type HealthValue,
} from "../entities/healthDaily";

export type DailyValues = Map<LocalDate, number>;
export type TimeSpan = { start: Date; end: Date };

export function midnightsAround({ from, to }: DateRange): TimeSpan {
    return { start: toInstant(from), end: toInstant(addDays(to, 1)) };
}

function healthDay(
    localDate: LocalDate,
    valueOf: (name: HealthValue) => number | null
): HealthDaily {
    return {
        localDate,
        steps: valueOf("steps"),
        sleepMinutes: valueOf("sleepMinutes"),
        restingHr: valueOf("restingHr"),
    };
}

/** A row for each day in the range that has any value. */
export function toHealthDays(
    range: DateRange,
    values: Partial<Record<HealthValue, DailyValues>>
): HealthDaily[] {
    return eachDay(range)
        .map(date =>
            healthDay(date, name => {
                const value = values[name]?.get(date);
                return value === undefined ? null : Math.round(value);
            })
        )
        .filter(day => HEALTH_VALUES.some(name => day[name] !== null));
}

/**
 * The rows that a read adds or changes. A blank never erases a stored value,
 * since withdrawn access reads as blank too. Today's steps are left out: kept,
 * a half day would pass for a whole one if no later read corrected it.
 */
export function changedHealthDays(
    stored: readonly HealthDaily[],
    read: readonly HealthDaily[],
    today: LocalDate
): HealthDaily[] {
    const storedOn = new Map(stored.map(day => [day.localDate, day]));
    return withoutUnfinishedSteps(read, today).flatMap(day => {
        const before = (name: HealthValue) =>
            storedOn.get(day.localDate)?.[name] ?? null;
        const merged = healthDay(
            day.localDate,
            name => day[name] ?? before(name)
        );
        return HEALTH_VALUES.some(name => merged[name] !== before(name))
            ? [merged]
            : [];
    });
}

/** Today's steps are still being counted, so they would look like a slow day. */
export function withoutUnfinishedSteps(
    days: readonly HealthDaily[],
    today: LocalDate
): HealthDaily[] {
    return days.map(day =>
        day.localDate < today ? day : { ...day, steps: null }
    );
}

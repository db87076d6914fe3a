import {
    addDays,
    type DateRange,
    eachDay,
    type LocalDate,
    toInstant,
} from "@/domain/dates/localDate";
import {
    hasHealthValue,
    type HealthDaily,
    type HealthValue,
} from "@/domain/entities/healthDaily";

export type DailyValues = Map<LocalDate, number>;
export type TimeSpan = { start: Date; end: Date };

export function midnightsAround({ from, to }: DateRange): TimeSpan {
    return { start: toInstant(from), end: toInstant(addDays(to, 1)) };
}

export function healthDay(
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
        .filter(hasHealthValue);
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

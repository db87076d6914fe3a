import type { LocalDate } from "@/domain/dates/localDate";
import {
    HEALTH_VALUES,
    type HealthDaily,
    type HealthValue,
} from "@/domain/entities/healthDaily";
import { healthDay, withoutUnfinishedSteps } from "./healthDays";

type Days = readonly HealthDaily[];

type Comparison = {
    /** What the database holds for the days that were read, imports included. */
    stored: Days;
    /** What the health store gave before. */
    lastRead: Days;
    read: Days;
};

function valuesOf(days: Days) {
    const byDate = new Map(days.map(day => [day.localDate, day]));
    return (date: LocalDate, name: HealthValue) =>
        byDate.get(date)?.[name] ?? null;
}

/**
 * The rows that a read adds, changes or empties. Today's steps are left out:
 * kept, a half day would pass for a whole one if no later read corrected it.
 */
export function changedHealthDays(
    { stored, lastRead, read }: Comparison,
    today: LocalDate
): HealthDaily[] {
    const kept = valuesOf(stored);
    const gaveBefore = valuesOf(lastRead);
    const gives = valuesOf(withoutUnfinishedSteps(read, today));

    // A blank may also mean that access was withdrawn or limited to recent days. A
    // value on an earlier day rules out both.
    const wasDeleted = (date: LocalDate, name: HealthValue) =>
        kept(date, name) === gaveBefore(date, name) &&
        read.some(day => day.localDate < date && day[name] !== null);

    const dates = new Set([...stored, ...read].map(day => day.localDate));
    return [...dates]
        .map(date =>
            healthDay(
                date,
                name =>
                    gives(date, name) ??
                    (wasDeleted(date, name) ? null : kept(date, name))
            )
        )
        .filter(day =>
            HEALTH_VALUES.some(name => day[name] !== kept(day.localDate, name))
        );
}

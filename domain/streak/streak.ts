import {
    type DateRange,
    dayNumber,
    fromDayNumber,
    type LocalDate,
} from "@/domain/dates/localDate";

export type Streak = {
    /** Consecutive days up to today or, while today is empty, yesterday. */
    length: number;
    /** The days that `length` counts; null when it is 0. */
    range: DateRange | null;
    /** The longest streak there has been, this one included. */
    best: number;
};

/**
 * `dates` are the days with a check-in: distinct, oldest first. Days after
 * `today`, which flying west can leave behind, count once they arrive.
 */
export function streakOn(
    dates: readonly LocalDate[],
    today: LocalDate
): Streak {
    let run = 0;
    let best = 0;
    let lastDay = -Infinity;
    for (const date of dates) {
        if (date > today) break;
        const day = dayNumber(date);
        run = day === lastDay + 1 ? run + 1 : 1;
        best = Math.max(best, run);
        lastDay = day;
    }
    if (lastDay < dayNumber(today) - 1) return { length: 0, range: null, best };
    const range = {
        from: fromDayNumber(lastDay - run + 1),
        to: fromDayNumber(lastDay),
    };
    return { length: run, range, best };
}

import {
    addDays,
    type DateRange,
    dayCountOf,
    dayNumber,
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
 * `runs` are unbroken runs of days with a check-in, in any order. Days after
 * `today`, which flying west can leave behind, count once they arrive.
 */
export function streakFromRuns(
    runs: readonly DateRange[],
    today: LocalDate
): Streak {
    const yesterday = addDays(today, -1);
    const soFar = runs
        .filter(run => run.from <= today)
        .map(({ from, to }) => ({ from, to: to < today ? to : today }));
    const range = soFar.find(run => run.to >= yesterday) ?? null;
    return {
        length: range ? dayCountOf(range) : 0,
        range,
        best: Math.max(0, ...soFar.map(dayCountOf)),
    };
}

/** The same from the days with a check-in: distinct, oldest first. */
export function streakOn(
    dates: readonly LocalDate[],
    today: LocalDate
): Streak {
    const runs: DateRange[] = [];
    let run: DateRange | undefined;
    let lastDay = -Infinity;
    for (const date of dates) {
        if (date > today) break;
        const day = dayNumber(date);
        if (run && day === lastDay + 1) run.to = date;
        else {
            run = { from: date, to: date };
            runs.push(run);
        }
        lastDay = day;
    }
    return streakFromRuns(runs, today);
}

/** The streak's length if yesterday were filled in. Null unless yesterday alone broke it. */
export function mendedLength(
    runs: readonly DateRange[],
    today: LocalDate
): number | null {
    const broken = runs.find(run => run.to === addDays(today, -2));
    return broken
        ? dayCountOf(broken) + 1 + streakFromRuns(runs, today).length
        : null;
}

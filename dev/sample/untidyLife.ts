import { dayNumber, isWeekend, type LocalDate } from "@/domain/dates/localDate";
import { sumOf } from "@/domain/lists/sumOf";
import { clamp } from "@/domain/statistics/clamp";
import type { Random } from "./random";
import type { SampleDay } from "./sample";
import { UNTIDY_HABITS } from "./untidyHabits";

const DAYS_A_YEAR = 365.25;
/** The usual mood in each year, latest first. */
const YEARS = [3.62, 3.3, 3.25, 3.1, 3.15, 3, 2.8, 2.95, 2.85, 2.75];
const WEEKEND_LIFT = 0.2;
/** Midsummer above the year's usual, and midwinter below it. */
const SEASON_SWING = 0.14;
const LIFT_PER_HOUR_OF_SLEEP = 0.26;
const LIFT_PER_POINT_OF_PAIN = -0.14;
const USUAL_PAIN = 2.5;
const DAY_AFTER_SCREEN_TIME = -0.5;
const ROUGH_DAY = -1.4;
/** In days before today. */
const PAIN_TRACKED_FROM = 1100;
const BREAKS = [
    { from: 2400, to: 2362 },
    { from: 3210, to: 3195 },
];

function usualMood(date: LocalDate, daysAgo: number): number {
    const day = dayNumber(date);
    const year = Math.min(Math.floor(daysAgo / DAYS_A_YEAR), YEARS.length - 1);
    const winter = Math.cos((2 * Math.PI * (day - 14)) / DAYS_A_YEAR);
    return (
        YEARS[year]! -
        SEASON_SWING * winter +
        (isWeekend(day) ? WEEKEND_LIFT : 0)
    );
}

/**
 * Makes up days, oldest first, as untidy as a real diary's: mood rises over the
 * years, tags come and go, and most effects are small or rare.
 */
export function untidyLife(random: Random) {
    let spell = 0;
    let carried = 0;
    let flare = 0;

    return (date: LocalDate, daysAgo: number): SampleDay => {
        const atWeekend = isWeekend(dayNumber(date));
        const done = UNTIDY_HABITS.filter(
            ({ chance, weekend = chance, began = Infinity, ended = 0 }) =>
                random.chance(atWeekend ? weekend : chance) &&
                daysAgo <= began &&
                daysAgo > ended
        );
        const habits = done.map(habit => habit.name);
        if (random.chance(habits.includes("exercise") ? 0.7 : 0.12))
            habits.push("outdoors");
        const sleepMinutes = Math.round(random.normal(425, 60));
        if (random.chance(0.7) && sleepMinutes > 470) habits.push("sleep");
        flare = 0.5 * flare + random.normal(0, 1.8);
        const pain = clamp(Math.round(USUAL_PAIN + flare), 0, 10);

        spell = 0.9 * spell + random.normal(0, 0.1);
        const mood =
            random.normal(usualMood(date, daysAgo), 0.35) +
            spell +
            carried +
            sumOf(done, habit => habit.lift ?? 0) +
            (LIFT_PER_HOUR_OF_SLEEP * (sleepMinutes - 425)) / 60 +
            LIFT_PER_POINT_OF_PAIN * (pain - USUAL_PAIN) +
            (random.chance(0.04) ? ROUGH_DAY : 0);
        carried = habits.includes("screen time") ? DAY_AFTER_SCREEN_TIME : 0;

        return {
            date,
            mood,
            sleepMinutes,
            habits,
            pain: daysAgo <= PAIN_TRACKED_FROM ? pain : undefined,
            hasCheckIn: !BREAKS.some(
                ({ from, to }) => daysAgo <= from && daysAgo >= to
            ),
        };
    };
}

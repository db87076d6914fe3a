import {
    addDays,
    dayNumber,
    eachDay,
    isWeekend,
    lastDays,
    type LocalDate,
} from "@/domain/dates/localDate";
import { sumOf } from "@/domain/lists/sumOf";
import { untidyLife } from "./untidyLife";
import type { Random } from "./random";
import { isUntidy, type Sample, type SampleDay } from "./sample";

/** The chance of each habit on a weekday and at the weekend, and what it does to the day. */
const HABITS = [
    { name: "exercise", weekday: 0.35, weekend: 0.38, lift: 0.85 },
    { name: "work", weekday: 0.88, weekend: 0.04, lift: 0 },
    { name: "social", weekday: 0.22, weekend: 0.4, lift: 0.55 },
    { name: "family", weekday: 0.15, weekend: 0.4, lift: 0 },
    { name: "reading", weekday: 0.22, weekend: 0.3, lift: 0.3 },
    { name: "cooking", weekday: 0.15, weekend: 0.3, lift: 0 },
    { name: "music", weekday: 0.15, weekend: 0.15, lift: 0 },
    { name: "screen time", weekday: 0.3, weekend: 0.3, lift: 0 },
];
const LIFT_PER_HOUR_OF_SLEEP = 0.36;
const DAY_AFTER_SCREEN_TIME = -0.95;
const ROUGH_DAY = -1.3;
/** The lengths of the streaks before the current one, latest first, over and over. */
const EARLIER_STREAKS = [9, 21, 17, 6, 19, 15];

function skippedDays(size: Sample["size"], today: LocalDate): Set<LocalDate> {
    const skipped = new Set<LocalDate>();
    for (let daysAgo = size.streak + 1; daysAgo <= size.days;)
        for (const streak of EARLIER_STREAKS) {
            skipped.add(addDays(today, -daysAgo));
            daysAgo += streak + 1;
        }
    return skipped;
}

/**
 * Makes up days in which exercise, sleep and yesterday's screen time really do
 * go with mood. The outdoors and sleep tags only come along for the ride.
 */
function tidyLife(random: Random) {
    let spell = 0;
    let carried = 0;

    return (date: LocalDate): SampleDay => {
        const kind = isWeekend(dayNumber(date)) ? "weekend" : "weekday";
        const done = HABITS.filter(habit => random.chance(habit[kind]));
        const habits = done.map(habit => habit.name);
        if (random.chance(habits.includes("exercise") ? 0.7 : 0.12))
            habits.push("outdoors");
        const sleepMinutes = Math.round(random.normal(425, 60));
        if (random.chance(0.7) && sleepMinutes > 470) habits.push("sleep");

        spell = 0.8 * spell + random.normal(0, 0.14);
        const lift = sumOf(done, habit => habit.lift);
        const mood =
            random.normal(3.35, 0.3) +
            spell +
            carried +
            lift +
            (LIFT_PER_HOUR_OF_SLEEP * (sleepMinutes - 425)) / 60 +
            (random.chance(0.05) ? ROUGH_DAY : 0);
        carried = habits.includes("screen time") ? DAY_AFTER_SCREEN_TIME : 0;

        return {
            date,
            mood,
            sleepMinutes,
            habits,
            hasCheckIn: true,
        };
    };
}

export function liveDays(
    size: Sample["size"],
    today: LocalDate,
    random: Random
): SampleDay[] {
    const skipped = skippedDays(size, today);
    const live = isUntidy(size) ? untidyLife(random) : tidyLife(random);
    return eachDay(lastDays(size.days, addDays(today, -1))).map(
        (date, index) => {
            const day = live(date, size.days - index);
            return skipped.has(date) ? { ...day, hasCheckIn: false } : day;
        }
    );
}

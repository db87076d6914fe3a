import {
    addDays,
    eachDay,
    lastDays,
    type LocalDate,
    weekdayOf,
} from "../../domain/dates/localDate";
import type { Random } from "./random";
import type { Sample, SampleDay } from "./sample";

/** The chance of each habit on a weekday and at the weekend, and what it does to the day. */
const HABITS = [
    { name: "exercise", weekday: 0.35, weekend: 0.4, lift: 0.85 },
    { name: "work", weekday: 0.85, weekend: 0.05, lift: -0.1 },
    { name: "social", weekday: 0.18, weekend: 0.5, lift: 0.3 },
    { name: "family", weekday: 0.15, weekend: 0.45, lift: 0 },
    { name: "outdoors", weekday: 0.25, weekend: 0.45, lift: 0.2 },
    { name: "screen time", weekday: 0.33, weekend: 0.33, lift: 0 },
    { name: "reading", weekday: 0.22, weekend: 0.3, lift: 0 },
    { name: "cooking", weekday: 0.15, weekend: 0.3, lift: 0 },
    { name: "music", weekday: 0.15, weekend: 0.15, lift: 0 },
];
const LIFT_PER_HOUR_OF_SLEEP = 0.3;
const DAY_AFTER_SCREEN_TIME = -0.65;

/** Makes up days in which exercise, sleep and screen time really do go with mood. */
export function liveDays(
    size: Sample["size"],
    today: LocalDate,
    random: Random
): SampleDay[] {
    const lastGap = addDays(today, -size.streak - 1);
    let spell = 0;
    let carried = 0;

    return eachDay(lastDays(size.days, addDays(today, -1))).map(date => {
        const isWeekend = weekdayOf(date) % 6 === 0;
        const done = HABITS.filter(habit =>
            random.chance(isWeekend ? habit.weekend : habit.weekday)
        );
        const habits = done.map(habit => habit.name);
        const sleepMinutes = Math.round(random.normal(425, 60));
        if (sleepMinutes > 480 && random.chance(0.7)) habits.push("sleep");

        spell = 0.8 * spell + random.normal(0, 0.12);
        const lift = done.reduce((sum, habit) => sum + habit.lift, 0);
        const mood =
            random.normal(3.15, 0.35) +
            spell +
            carried +
            lift +
            (LIFT_PER_HOUR_OF_SLEEP * (sleepMinutes - 425)) / 60;
        carried = habits.includes("screen time") ? DAY_AFTER_SCREEN_TIME : 0;

        const wasSkipped = random.chance(0.04) || date === lastGap;
        return {
            date,
            mood,
            sleepMinutes,
            habits,
            hasCheckIn: date > lastGap || !wasSkipped,
        };
    });
}

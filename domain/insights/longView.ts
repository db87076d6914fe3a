import { formatDate } from "@/domain/dates/format";
import {
    type ClockTime,
    dayNumber,
    eachDay,
    type LocalDate,
    MS_PER_DAY,
    MS_PER_MINUTE,
    partsOfTime,
    placeInWeek,
    weekOf,
} from "@/domain/dates/localDate";
import { minutesAheadOfUtc } from "@/domain/dates/timeZone";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { groupBy } from "@/domain/lists/groupBy";
import { findRhythms } from "@/domain/patterns/rhythms/findRhythms";
import { toRhythmDays } from "@/domain/patterns/rhythms/rhythmDays";
import { daysWithBoth } from "@/domain/patterns/rhythms/weekly";
import { averagesOf, groupOf } from "./dayGroup";
import { monthsOfEveryYear } from "./months";
import { yearsOf, yearsStoryOf } from "./years";

export type TimedCheckIn = Pick<
    MoodEntry,
    "localDate" | "localTime" | "createdAt" | "moodScore"
>;

export type LongView = ReturnType<typeof longViewOf>;

/**
 * A back-dated check-in starts with the time at which it was written, which says
 * nothing of its day. Half a day of leeway allows for travel since.
 */
function wasWrittenThen(date: LocalDate, time: ClockTime, createdAt: string) {
    const written = new Date(createdAt);
    const onTheClock =
        written.getTime() + minutesAheadOfUtc(written) * MS_PER_MINUTE;
    return (
        Math.abs(onTheClock - Date.parse(`${date}T${time}Z`)) < MS_PER_DAY / 2
    );
}

function hourOf({ localDate, localTime, createdAt }: TimedCheckIn) {
    return localTime !== null && wasWrittenThen(localDate, localTime, createdAt)
        ? partsOfTime(localTime).hour
        : null;
}

/** The tested rhythms of all the check-ins, and the counts that are drawn beside them. */
export function longViewOf(
    checkIns: readonly TimedCheckIn[],
    today: LocalDate
) {
    const days = toRhythmDays(
        checkIns.map(checkIn => ({
            localDate: checkIn.localDate,
            moodScore: checkIn.moodScore,
            hour: hourOf(checkIn),
        }))
    );
    const byWeekday = groupBy(days, ({ day }) => placeInWeek(day));
    const both = daysWithBoth(days);
    const years = yearsOf(days);
    return {
        dayCount: days.length,
        rhythms: findRhythms(days, today),
        /** Monday to Sunday. Each `date` only names its weekday. */
        weekdays: eachDay(weekOf(today)).map(date => ({
            date,
            ...groupOf(
                formatDate(date, "weekday"),
                averagesOf(byWeekday.get(placeInWeek(dayNumber(date))))
            ),
        })),
        timesOfDay: [
            groupOf(
                "Mornings",
                both.map(day => day.morning)
            ),
            groupOf(
                "Evenings",
                both.map(day => day.evening)
            ),
        ],
        months: monthsOfEveryYear(days),
        years,
        yearsStory: yearsStoryOf(years),
    };
}

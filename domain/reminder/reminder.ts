import {
    addDays,
    type ClockTime,
    clockTimeOf,
    DAYS_PER_WEEK,
    partsOfTime,
    toClockTime,
    toInstant,
    toLocalDate,
    weekdayOf,
} from "@/domain/dates/localDate";
import { reminderTimesSchema, type Settings } from "@/domain/entities/settings";
import { parseOrRefuse } from "@/domain/errors/parseOrRefuse";

export type ReminderChoice = {
    isOn: boolean;
    times: ClockTime[];
    onlyWithoutCheckIn: boolean;
};

export function reminderChoiceIn(settings: Settings): ReminderChoice {
    const times = settings.reminderTimes;
    return {
        isOn: settings.reminderTime !== null,
        times,
        // Someone who asks for several reminders means to check in several times.
        onlyWithoutCheckIn:
            settings.remindOnlyWithoutCheckIn ?? times.length === 1,
    };
}

export function withReminderChange(
    settings: Settings,
    change: Partial<ReminderChoice>
): Settings {
    const { isOn, times } = { ...reminderChoiceIn(settings), ...change };
    const reminderTimes = parseOrRefuse(reminderTimesSchema, times).sort();
    return {
        ...settings,
        reminderTime: isOn ? (reminderTimes[0] ?? null) : null,
        reminderTimes,
        remindOnlyWithoutCheckIn:
            change.onlyWithoutCheckIn ?? settings.remindOnlyWithoutCheckIn,
    };
}

/** The morning, evening or afternoon, whichever has no reminder within two hours of it. */
export function suggestAnotherTime(times: readonly ClockTime[]): ClockTime {
    const isFree = (hour: number) =>
        times.every(time => Math.abs(partsOfTime(time).hour - hour) > 2);
    return clockTimeOf([9, 20].find(isFree) ?? 14, 0);
}

export type PlannedReminder = {
    /** 0 for Sunday to 6 for Saturday. */
    weekday: number;
    time: ClockTime;
    /** Set if today's is skipped. This one then comes once, so many weeks from today. */
    postponed?: { weeks: number; to: Date };
};

/** iOS holds 64 notifications. Three times take 18 weekly ones, and 3 × 15 of these. */
const POSTPONED_WEEKS = 15;

/**
 * A phone cannot skip one turn of a repeating reminder, so each time repeats
 * weekly on each of the seven days. Today's can then give way to single
 * ones for the coming weeks, while the other days' carry on.
 */
export function planReminders(
    { isOn, times, onlyWithoutCheckIn }: ReminderChoice,
    { now, hasCheckedIn }: { now: Date; hasCheckedIn: boolean }
): PlannedReminder[] {
    if (!isOn) return [];
    const today = toLocalDate(now);
    const skippedDay =
        onlyWithoutCheckIn && hasCheckedIn ? weekdayOf(today) : null;
    const comingWeeks = (time: ClockTime) =>
        Array.from({ length: POSTPONED_WEEKS }, (_, index) => {
            const weeks = index + 1;
            const day = addDays(today, weeks * DAYS_PER_WEEK);
            return { weeks, to: toInstant(day, time) };
        });
    return times.flatMap(time =>
        Array.from({ length: DAYS_PER_WEEK }, (_, weekday) =>
            weekday === skippedDay && time > toClockTime(now)
                ? comingWeeks(time).map(postponed => ({
                      weekday,
                      time,
                      postponed,
                  }))
                : [{ weekday, time }]
        ).flat()
    );
}

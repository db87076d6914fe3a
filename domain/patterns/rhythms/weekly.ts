import { DAYS_PER_WEEK, isWeekend } from "@/domain/dates/localDate";
import { groupBy } from "@/domain/lists/groupBy";
import { mean } from "@/domain/statistics/mean";
import { chanceOf } from "@/domain/statistics/studentT";
import { judge, type Rhythm } from "./judge";
import { differenceOf, levelOf, type RhythmDay } from "./rhythmDays";
import { RHYTHM_RULES } from "./rules";

const { morningHours, eveningHours, minDaysWithBoth } = RHYTHM_RULES.evening;

function judgeWeeks(weeks: readonly number[], hasEnoughDays = true): Rhythm {
    return judge(weeks, {
        hasEnough: hasEnoughDays && weeks.length >= RHYTHM_RULES.minWeeks,
        isClear: ({ t, count }) => chanceOf(t, count - 1) <= RHYTHM_RULES.maxP,
    });
}

/** Each weekend minus the weekdays around it. */
export function weekendRhythm(days: readonly RhythmDay[]): Rhythm {
    // Day 0 was a Thursday, so these weeks run from Wednesday to Tuesday. With the
    // weekend in the middle, a steady rise or fall nearly cancels.
    const weeks = groupBy(days, ({ day }) =>
        Math.floor((day + 1) / DAYS_PER_WEEK)
    );
    return judgeWeeks(
        [...weeks.values()].flatMap(week =>
            differenceOf(
                levelOf(week.filter(({ day }) => isWeekend(day))),
                levelOf(week.filter(({ day }) => !isWeekend(day)))
            )
        )
    );
}

export type MorningAndEvening = {
    day: number;
    morning: number;
    evening: number;
};

/** Only days with both count: someone who checks in once may choose the hour by how they feel. */
export function daysWithBoth(days: readonly RhythmDay[]): MorningAndEvening[] {
    return days.flatMap(({ day, checkIns }) => {
        if (checkIns.length < 2) return [];
        const [morning = null, evening = null] = [
            morningHours,
            eveningHours,
        ].map(({ from, until }) =>
            mean(
                checkIns
                    .filter(
                        ({ hour }) =>
                            hour !== null && hour >= from && hour < until
                    )
                    .map(checkIn => checkIn.moodScore)
            )
        );
        return morning === null || evening === null
            ? []
            : { day, morning, evening };
    });
}

/** Evening minus morning, averaged by week because neighbouring days are alike. */
export function eveningRhythm(both: readonly MorningAndEvening[]): Rhythm {
    const weeks = groupBy(both, ({ day }) => Math.floor(day / DAYS_PER_WEEK));
    return judgeWeeks(
        [...weeks.values()].flatMap(
            week => mean(week.map(day => day.evening - day.morning)) ?? []
        ),
        both.length >= minDaysWithBoth
    );
}

import { formatDate } from "@/domain/dates/format";
import { DAYS_PER_WEEK } from "@/domain/dates/localDate";
import type { WeeklyReport } from "@/domain/entities/weeklyReport";
import { sumOf } from "@/domain/lists/sumOf";
import { describeChange, formatMood } from "@/domain/mood/formatMood";
import { milestoneAfter } from "@/domain/streak/milestones";
import { countOf } from "@/domain/text/wording";
import { type ReportDay, tidyScore } from "./week";
import type { WeekStreak } from "./weekStreak";

/** `daysBefore` is how many days of the week before have a check-in. */
export function describeAverage(
    { avgMood, deltaVsPrev }: WeeklyReport,
    daysBefore: number
): string {
    const average = `Average ${formatMood(avgMood)}`;
    if (deltaVsPrev === null)
        return `${average} · no check-ins the week before`;
    const change = describeChange(avgMood, {
        name: "the week before",
        average: tidyScore(avgMood - deltaVsPrev),
        days: daysBefore,
        isWhole: daysBefore === DAYS_PER_WEEK,
    });
    return `${average} · ${change}`;
}

export function describeBasis(days: readonly ReportDay[]): string {
    const checkIns = sumOf(days, day => day.count);
    const basis = `${countOf(checkIns, "check-in")} on ${countOf(days.length, "day")}.`;
    return checkIns > days.length ? `${basis} Each day counts once.` : basis;
}

/** `onSunday` is the streak on the week's last day. */
export function describeStreak(
    { peak, milestone }: WeekStreak,
    onSunday: number
) {
    const standing = `By Sunday your streak was ${countOf(onSunday, "day")}`;
    if (milestone) {
        const reached = `You reached ${milestone.days} days in a row`;
        const hasMoved = onSunday > 0 && onSunday !== milestone.days;
        return {
            title: `A milestone on ${formatDate(milestone.localDate, "weekday")}`,
            detail: hasMoved ? `${reached}. ${standing}.` : reached,
        };
    }
    if (onSunday === 0)
        return {
            title: `Your streak reached ${countOf(peak, "day")}`,
            detail: "Then came a day off, and that's fine",
        };
    const next = milestoneAfter(onSunday);
    return {
        title: standing,
        detail: next
            ? `${countOf(next - onSunday, "day")} from the ${next}-day milestone`
            : "Every lily is open",
    };
}

import { formatDate } from "@/domain/dates/format";
import type { WeeklyReport } from "@/domain/entities/weeklyReport";
import { sumOf } from "@/domain/lists/sumOf";
import { formatMood } from "@/domain/mood/formatMood";
import { milestoneAfter } from "@/domain/streak/milestones";
import { countOf, formatCount } from "@/domain/text/wording";
import { type ReportDay, tidyScore } from "./week";
import type { WeekStreak } from "./weekStreak";

/** The gap between the two averages as they are shown, so that the figures on screen add up. */
function shownChange({ avgMood, deltaVsPrev }: WeeklyReport) {
    if (deltaVsPrev === null) return null;
    const previous = tidyScore(avgMood - deltaVsPrev);
    return Number(formatMood(avgMood)) - Number(formatMood(previous));
}

export function describeAverage(report: WeeklyReport): string {
    const average = `Average ${formatMood(report.avgMood)}`;
    const change = shownChange(report);
    if (change === null) return `${average} · no check-ins the week before`;
    if (change === 0) return `${average} · same as the week before`;
    const direction = change > 0 ? "up" : "down";
    return `${average} · ${direction} ${formatMood(Math.abs(change))} on the week before`;
}

export function describeBasis(days: readonly ReportDay[]): string {
    const checkIns = sumOf(days, day => day.count);
    const basis = `${countOf(checkIns, "check-in")} on ${countOf(days.length, "day")}.`;
    return checkIns > days.length ? `${basis} Each day counts once.` : basis;
}

export function describeStreak(
    { peak, milestone }: WeekStreak,
    endedOn: number
) {
    if (milestone)
        return {
            title: `A milestone on ${formatDate(milestone.localDate, "weekday")}`,
            detail: `${milestone.days} days in a row · the week ended on ${endedOn}`,
        };
    if (endedOn === 0)
        return {
            title: `Your streak reached ${countOf(peak, "day")}`,
            detail: "The week ended on 0, and that's fine",
        };
    const next = milestoneAfter(endedOn);
    return {
        title: `The week ended on a streak of ${formatCount(endedOn)}`,
        detail: next
            ? `${countOf(next - endedOn, "day")} from the ${next}-day milestone`
            : "Every lily is open",
    };
}

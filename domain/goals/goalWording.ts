import { formatDate } from "@/domain/dates/format";
import { DAYS_PER_WEEK } from "@/domain/dates/localDate";
import type { Goal, GoalDirection } from "@/domain/entities/goal";
import { countOf, listOf } from "@/domain/text/wording";
import { statusOf } from "./goalTargets";
import type { GoalWeek } from "./goalWeeks";

export const DIRECTION_LABELS: Record<GoalDirection, string> = {
    "at-least": "At least",
    "at-most": "At most",
};

/** "At least 3 days a week". */
export function describeTarget(direction: GoalDirection, days: number): string {
    if (days === 0) return "Not on any day";
    if (days === DAYS_PER_WEEK) return "Every day";
    return `${DIRECTION_LABELS[direction]} ${countOf(days, "day")} a week`;
}

/** "2 of 3 days", or "1 day" where there is nothing to count up to. */
export function describeTally({ direction }: Goal, week: GoalWeek): string {
    const { daysWith, target } = week;
    return direction === "at-least" && daysWith <= target
        ? `${daysWith} of ${countOf(target, "day")}`
        : countOf(daysWith, "day");
}

/** How a goal stands, given its latest week. */
export function describeStanding(goal: Goal, week: GoalWeek): string {
    const status = statusOf(goal);
    if (status === "ended") return "This goal has ended";
    if (status === "paused") return "Paused for now";
    if (week.outcome === "kept") return "Kept this week";
    if (week.daysWith === 0) return "None so far this week";
    return `${describeTally(goal, week)} so far this week`;
}

/** A finished week. One that was missed gets its number and no verdict. */
export function describeWeek(goal: Goal, week: GoalWeek): string {
    const { outcome, daysUnknown } = week;
    if (outcome === "paused") return "Paused";
    if (daysUnknown === DAYS_PER_WEEK) return "No check-ins";
    const tally =
        goal.direction === "at-most"
            ? `${describeTally(goal, week)}, limit ${week.target}`
            : describeTally(goal, week);
    if (outcome === "partial") return `${tally} · part week`;
    return outcome === "unknown" ? `${tally} · ${daysUnknown} unknown` : tally;
}

/** For a screen reader: "On Monday and Friday. Unknown: Tuesday." */
export function describeDays({ days }: GoalWeek): string {
    const parts = [
        ["with", "On"],
        ["without", "Not on"],
        ["unknown", "Unknown:"],
    ].flatMap(([wanted, lead]) => {
        const names = days
            .filter(({ state }) => state === wanted)
            .map(({ date }) => formatDate(date, "weekday"));
        return names.length > 0 ? `${lead} ${listOf(names)}.` : [];
    });
    return parts.join(" ") || "No days yet.";
}

/** Only the kept weeks are counted out. */
export function describeWeeksBefore(weeks: readonly GoalWeek[]): string {
    const kept = weeks.filter(week => week.outcome === "kept").length;
    if (weeks.length === 1) return kept ? "Last week, kept" : "Last week";
    const span = `Last ${weeks.length} weeks`;
    return kept ? `${span}: ${kept} kept` : span;
}

import type { LocalDate } from "@/domain/dates/localDate";
import { meansLessCare } from "./goalSafety";
import { statusOf } from "./goalTargets";
import {
    daysToSpare,
    type GoalProgress,
    type GoalWeek,
    hasTagOn,
    type TaggedGoal,
} from "./goalWeeks";

/** Whether the app may offer "Did it" for this goal today. */
export function canTickToday(
    { goal, tag }: TaggedGoal,
    week: GoalWeek,
    today: LocalDate
): boolean {
    return (
        statusOf(goal) === "running" &&
        goal.direction === "at-least" &&
        !meansLessCare(tag.name, goal.direction) &&
        !hasTagOn(week, today)
    );
}

/** The goals that today could bring closer. The one with the fewest days to spare is first, and those out of reach are last. */
export function goalsForToday(
    goals: readonly GoalProgress[],
    today: LocalDate
) {
    return goals
        .flatMap(({ weeks, ...tagged }) => {
            const week = weeks.at(-1);
            if (week?.outcome !== "open" || !canTickToday(tagged, week, today))
                return [];
            const spare = daysToSpare(week, today);
            return { ...tagged, week, spare, isInReach: spare >= 0 };
        })
        .sort(
            (a, b) =>
                Number(b.isInReach) - Number(a.isInReach) || a.spare - b.spare
        );
}

import {
    addDays,
    type DateRange,
    DAYS_PER_WEEK,
    eachDay,
    type LocalDate,
    toInstant,
    weekOf,
} from "@/domain/dates/localDate";
import type { ActivityTag } from "@/domain/entities/activityTag";
import type { Goal } from "@/domain/entities/goal";
import { isPausedOn, targetOf } from "./goalTargets";

/** For each day with a check-in: its tags, and when its newest check-in was written. */
export type TagsByDay = Record<
    LocalDate,
    { tagIds: string[]; writtenAt: string }
>;

export type GoalDayState =
    | "with"
    | "without"
    /** It has no check-in, or the tag could not be chosen yet. */
    | "unknown"
    /** It is still to come, or the goal had ended. Today is this until it has a check-in. */
    | "blank";

/** See docs/goals.md. */
export type GoalOutcome =
    "kept" | "missed" | "unknown" | "paused" | "partial" | "open";

export type GoalWeek = {
    weekStart: LocalDate;
    target: number;
    /** Monday to Sunday. */
    days: { date: LocalDate; state: GoalDayState }[];
    daysWith: number;
    daysUnknown: number;
    outcome: GoalOutcome;
};

export type TaggedGoal = { goal: Goal; tag: ActivityTag };

/** `weeks` are oldest first. */
export type GoalProgress = TaggedGoal & { weeks: GoalWeek[] };

/** Its last day, or today. After a flight west it may have begun tomorrow. */
export function latestDayOf({ since, endedOn }: Goal, today: LocalDate) {
    return endedOn ?? (today < since ? since : today);
}

/** A day that was filled in once the tag existed could have had it. */
const couldChoose = (tag: ActivityTag, date: LocalDate, writtenAt: string) =>
    date >= tag.since ||
    Date.parse(writtenAt) >= toInstant(tag.since).getTime();

function weekOfGoal(
    { goal, tag }: TaggedGoal,
    tagsByDay: TagsByDay,
    week: DateRange,
    today: LocalDate
): GoalWeek {
    const isOver = (date: LocalDate) =>
        goal.endedOn !== null && date > goal.endedOn;

    function stateOf(date: LocalDate): GoalDayState {
        const day = tagsByDay[date];
        if (date > today || isOver(date)) return "blank";
        if (day?.tagIds.includes(tag.id)) return "with";
        if (day && couldChoose(tag, date, day.writtenAt)) return "without";
        return date === today ? "blank" : "unknown";
    }

    const days = eachDay(week).map(date => ({ date, state: stateOf(date) }));
    const inState = (state: GoalDayState) =>
        days.filter(day => day.state === state);
    const target = targetOf(goal, week.to);
    const daysWith = inState("with").length;
    const daysUnknown = inState("unknown").length;

    // "At most 2" asks for five days that are known to be without. Today can still get the tag.
    const isAtLeast = goal.direction === "at-least";
    const needed = isAtLeast ? target : DAYS_PER_WEEK - target;
    const counted = isAtLeast
        ? daysWith
        : inState("without").filter(({ date }) => date < today).length;

    function outcome(): GoalOutcome {
        const during = days.filter(
            ({ date }) => date >= goal.since && !isOver(date)
        );
        const paused = during.filter(({ date }) => isPausedOn(goal, date));
        if (paused.length === during.length) return "paused";
        if (counted >= needed) return "kept";
        if (today <= week.to && !goal.endedOn && !isPausedOn(goal, week.to))
            return "open";
        if (paused.length > 0) return "paused";
        if (during.length < DAYS_PER_WEEK || today <= week.to) return "partial";
        return counted + daysUnknown >= needed ? "unknown" : "missed";
    }

    return {
        weekStart: week.from,
        target,
        days,
        daysWith,
        daysUnknown,
        outcome: outcome(),
    };
}

/** The goal's weeks that touch `range`, oldest first. `tagsByDay` must cover those weeks whole. */
export function weeksOfGoal(
    tagged: TaggedGoal,
    tagsByDay: TagsByDay,
    range: DateRange,
    today: LocalDate
): GoalWeek[] {
    const { goal } = tagged;
    const latest = latestDayOf(goal, today);
    const first = weekOf(range.from > goal.since ? range.from : goal.since);
    const last = weekOf(range.to < latest ? range.to : latest);
    const weeks: GoalWeek[] = [];
    for (
        let week = first;
        week.from <= last.from;
        week = weekOf(addDays(week.to, 1))
    )
        weeks.push(weekOfGoal(tagged, tagsByDay, week, today));
    return weeks;
}

/** The `count` whole weeks that end with the week of `day`. */
export function lastWeeks(count: number, day: LocalDate): DateRange {
    const { from, to } = weekOf(day);
    return { from: addDays(from, (1 - count) * DAYS_PER_WEEK), to };
}

export const hasTagOn = ({ days }: GoalWeek, day: LocalDate) =>
    days.some(({ date, state }) => date === day && state === "with");

/** For an "at least" goal: how many of the days that are left could go without it. Below zero it is out of reach. */
export function daysToSpare(week: GoalWeek, today: LocalDate): number {
    const left = week.days.filter(
        ({ date, state }) => date >= today && state !== "with"
    );
    return week.daysWith + left.length - week.target;
}

import {
    EXPERIMENT_IDEAS,
    type ExperimentIdea,
    type HabitWords,
} from "@/data/experimentIdeas";
import { formatDate, formatDay, keepDatesWhole } from "@/domain/dates/format";
import { daysBetween, type LocalDate } from "@/domain/dates/localDate";
import { tagLabel } from "@/domain/entities/activityTag";
import { type Experiment, EXPERIMENT_DAYS } from "@/domain/entities/experiment";
import { findNamed } from "@/domain/text/names";
import { capitalise } from "@/domain/text/wording";
import type { Habit } from "./offer";
import { dayNumberIn, habitDaysOf, isHabitDay, stageOf } from "./plan";

export const ideaFor = ({ name }: Habit): ExperimentIdea | undefined =>
    findNamed(EXPERIMENT_IDEAS, name);

/** They follow the tag's name, so a renamed or merged tag reads right. */
export function wordsFor(tag: Habit): HabitWords {
    const quoted = `“${tagLabel({ id: "", ...tag })}”`;
    return (
        ideaFor(tag) ?? {
            habit: quoted,
            cause: "the habit",
            day: `a day for ${quoted}`,
            days: `${quoted} days`,
            did: "did it",
        }
    );
}

export const questionFor = (tag: Habit) =>
    `Does ${wordsFor(tag).habit} lift my day?`;

export const describeWithheld = (tag: Habit) =>
    `Patterns leave out “${tagLabel({ id: "", ...tag })}” until your experiment ends, so that they can't hint at its result.`;

/** "tomorrow", "on Saturday" or "on Monday 1 March". */
function formatDayAhead(date: LocalDate, today: LocalDate): string {
    const days = daysBetween(today, date);
    if (days === 1) return "tomorrow";
    return `on ${days < 7 ? formatDate(date, "weekday") : keepDatesWhole(formatDay(date, today))}`;
}

export type TodayWords = { when: string; title: string; detail: string | null };

/** What today is, in an experiment that has not ended. It never says "don't". */
export function describeToday(
    experiment: Experiment,
    tag: Habit,
    today: LocalDate
): TodayWords {
    const { day } = wordsFor(tag);
    const stage = stageOf(experiment, today);
    if (stage === "ready")
        return {
            when: `All ${EXPERIMENT_DAYS} days done`,
            title: "Your result is ready",
            detail: "Thank you for seeing it through.",
        };

    const next = habitDaysOf(experiment).find(date => date > today);
    const ahead = next
        ? `It's ${day} ${formatDayAhead(next, today)}`
        : "That was the last of them";
    if (stage === "waiting")
        return {
            when: `${EXPERIMENT_DAYS} days`,
            title: `It begins ${formatDayAhead(experiment.since, today)}`,
            detail: ahead,
        };

    const when = `Day ${dayNumberIn(experiment, today)} of ${EXPERIMENT_DAYS}`;
    return isHabitDay(experiment, today)
        ? { when, title: `Today is ${day}`, detail: experiment.note }
        : { when, title: "As usual today", detail: next ? ahead : null };
}

/** The plan's calendar, for a screen reader. */
export function describePlan(
    experiment: Experiment,
    tag: Habit,
    { today, doneDays }: { today: LocalDate; doneDays: number }
): string {
    const days = capitalise(wordsFor(tag).days);
    const ahead = habitDaysOf(experiment)
        .filter(date => date >= today)
        .map(date => formatDay(date, today));
    const done = `The plan. ${days} done: ${doneDays}.`;
    return experiment.stoppedOn || ahead.length === 0
        ? done
        : `${done} Still to come: ${ahead.join(", ")}.`;
}

import {
    addDays,
    daysBetween,
    eachDay,
    type LocalDate,
} from "@/domain/dates/localDate";
import type { ActivityTag } from "@/domain/entities/activityTag";
import {
    datesOf,
    type Experiment,
    EXPERIMENT_DAYS,
} from "@/domain/entities/experiment";

export type TaggedExperiment = { experiment: Experiment; tag: ActivityTag };

export const PAIRS = EXPERIMENT_DAYS / 2;

/** Each toss gives the habit to one day of a pair, so there are never three alike in a row. */
export function planFrom(tosses: readonly boolean[]): boolean[] {
    return tosses.flatMap(isFirst => [isFirst, !isFirst]);
}

/** "ready" is after its last day, while the result is still unopened. */
export type Stage = "waiting" | "running" | "ready" | "finished" | "stopped";

export function stageOf(experiment: Experiment, today: LocalDate): Stage {
    if (experiment.moods) return "finished";
    if (experiment.stoppedOn) return "stopped";
    const { from, to } = datesOf(experiment);
    if (today < from) return "waiting";
    return today > to ? "ready" : "running";
}

export const hasEnded = ({ moods, stoppedOn }: Experiment) =>
    moods !== null || stoppedOn !== null;

/** The newest that has not ended. */
export const findOpen = (all: readonly TaggedExperiment[]) =>
    all.find(({ experiment }) => !hasEnded(experiment));

export const resultDayOf = (experiment: Experiment) =>
    addDays(datesOf(experiment).to, 1);

/** 1 on its first day. */
export const dayNumberIn = ({ since }: Experiment, date: LocalDate) =>
    daysBetween(since, date) + 1;

/** False for any day outside the experiment too. */
export const isHabitDay = (experiment: Experiment, date: LocalDate) =>
    experiment.plan[dayNumberIn(experiment, date) - 1] === true;

export const habitDaysOf = (experiment: Experiment) =>
    eachDay(datesOf(experiment)).filter(date => isHabitDay(experiment, date));

/**
 * An import can bring together two experiments that cover the same days. The
 * earlier one then counts as stopped on the eve of the later. Takes and gives
 * them newest first.
 */
export function oneAtATime(stored: readonly Experiment[]): Experiment[] {
    let nextStart: LocalDate | null = null;
    return stored.map(experiment => {
        const givesWayOn =
            nextStart &&
            !hasEnded(experiment) &&
            nextStart <= datesOf(experiment).to &&
            addDays(nextStart, -1);
        if (givesWayOn) return { ...experiment, stoppedOn: givesWayOn };
        if (!experiment.stoppedOn) nextStart = experiment.since;
        return experiment;
    });
}

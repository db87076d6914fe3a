import { eachDay, type LocalDate } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { datesOf, type Experiment } from "@/domain/entities/experiment";
import type { Mood } from "@/domain/entities/moodEntry";
import { isHabitDay, PAIRS, planFrom } from "@/domain/experiments/plan";
import { aCheckIn } from "./checkIn";

/** Its first day is a habit day, and so are its fourth and fifth. */
export function anExperiment(
    since: LocalDate,
    fields: Partial<Experiment> = {}
): Experiment {
    const createdAt = `${since}T00:00:00.000Z`;
    return {
        id: `experiment-${since}`,
        tagId: BUILT_IN_TAGS.outdoors.id,
        note: null,
        since,
        plan: planFrom(Array.from({ length: PAIRS }, (_, at) => at % 3 !== 1)),
        stoppedOn: null,
        moods: null,
        createdAt,
        updatedAt: createdAt,
        ...fields,
    };
}

/** A check-in for each of its days, with the tag on every habit day. */
export function checkInsDuring(
    experiment: Experiment,
    moods: { habit: Mood; usual: Mood } = { habit: "good", usual: "okay" }
) {
    return eachDay(datesOf(experiment)).map(date =>
        isHabitDay(experiment, date)
            ? aCheckIn(date, { mood: moods.habit, tagIds: [experiment.tagId] })
            : aCheckIn(date, { mood: moods.usual })
    );
}

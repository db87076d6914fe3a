import { z } from "zod";
import { addDays, type DateRange } from "@/domain/dates/localDate";
import type { Descriptor } from "./descriptor";
import { idField, instantField, localDateField } from "./fields";
import { editOrder, withMissingNote } from "./mergeRules";

export const EXPERIMENT_DAYS = 42;

/** The verdict compares the two days of each pair, so exactly one of them has the habit. */
const isPaired = (plan: boolean[]) =>
    plan.every(
        (isHabitDay, day) => day % 2 === 0 || isHabitDay !== plan[day - 1]
    );

/** One habit, tried on days that chance picked. Only `stageOf` says whether it is running. */
export const experimentSchema = z.object({
    id: idField,
    tagId: idField,
    /** What a habit day asks for, such as "Twenty minutes, after lunch". */
    note: z.string().nullable(),
    /** Its first day. */
    since: localDateField,
    /** For each day, whether it is a habit day. */
    plan: z.array(z.boolean()).length(EXPERIMENT_DAYS).refine(isPaired),
    stoppedOn: localDateField.nullable(),
    /** Each day's average mood, as it stood when the result was opened. */
    moods: z
        .array(z.number().min(1).max(5).nullable())
        .length(EXPERIMENT_DAYS)
        .nullable(),
    createdAt: instantField,
    updatedAt: instantField,
});

export type Experiment = z.infer<typeof experimentSchema>;

export function datesOf({ since }: Pick<Experiment, "since">): DateRange {
    return { from: since, to: addDays(since, EXPERIMENT_DAYS - 1) };
}

const howFar = ({ moods, stoppedOn }: Experiment) =>
    moods ? 2 : stoppedOn ? 1 : 0;

/**
 * A result wins over a stop, and a stop over neither, so no import restarts an
 * experiment. Of two that ended alike, the one that ended first stands.
 */
function furtherOn(ours: Experiment, theirs: Experiment): Experiment {
    const lead = howFar(theirs) - howFar(ours);
    const endedFirst = howFar(ours) > 0 && editOrder(ours, theirs) < 0;
    const ending = ({ stoppedOn, moods }: Experiment) =>
        `${stoppedOn} ${moods}`;
    return lead > 0 ||
        (lead === 0 && endedFirst && ending(ours) !== ending(theirs))
        ? withMissingNote(theirs, ours)
        : withMissingNote(ours, theirs);
}

export const experimentDescriptor = {
    schema: experimentSchema,
    noun: ["experiment"],
    key: "id",
    date: { field: "since", is: "day" },
    withinDates: (experiment, { to }) => ({
        ...(datesOf(experiment).to > to && { moods: null }),
        ...(experiment.stoppedOn &&
            experiment.stoppedOn > to && { stoppedOn: null }),
    }),
    order: ["since", "createdAt"],
    blankWriting: { note: null },
    selected: { by: "choice", label: "Experiments" },
    references: [
        {
            field: "tagId",
            to: "ActivityTag",
            namesColumn: "tagName",
            ifMissing: "no-tag",
        },
    ],
    merge: furtherOn,
} as const satisfies Descriptor<Experiment>;

import { z } from "zod";
import { type DateRange, DAYS_PER_WEEK } from "@/domain/dates/localDate";
import type { Descriptor } from "./descriptor";
import { idField, instantField, localDateField } from "./fields";
import { newerEdit } from "./mergeRules";

export const GOAL_DIRECTIONS = ["at-least", "at-most"] as const;
export type GoalDirection = (typeof GOAL_DIRECTIONS)[number];

/** A tag on at least, or at most, so many days a week. Check-ins tick it, so it stores no progress. */
export const goalSchema = z
    .object({
        id: idField,
        tagId: idField,
        direction: z.enum(GOAL_DIRECTIONS),
        since: localDateField,
        /** The days a week that it asks for, by the day from which that holds. Null pauses it. */
        targets: z.record(
            localDateField,
            z.int().min(0).max(DAYS_PER_WEEK).nullable()
        ),
        endedOn: localDateField.nullable(),
        /** The journal entry that it was made from, which may be gone. */
        entryId: idField.nullable(),
        createdAt: instantField,
        updatedAt: instantField,
    })
    .refine(
        ({ since, targets, endedOn }) =>
            typeof targets[since] === "number" &&
            Object.keys(targets).every(day => day >= since) &&
            (endedOn ?? since) >= since
    );

export type Goal = z.infer<typeof goalSchema>;

/** As if it began on the first day in the range on which it ran. */
function targetsWithin({ targets }: Goal, { from, to }: DateRange) {
    const days = Object.keys(targets).sort();
    if (days.every(day => day >= from && day <= to)) return {};
    const within: Goal["targets"] = {};
    for (const day of days.filter(each => each <= to))
        within[day < from ? from : day] = targets[day] ?? null;
    const since = Object.keys(within).find(day => within[day] !== null) ?? from;
    const kept = Object.entries(within).filter(([day]) => day >= since);
    return { since, targets: Object.fromEntries(kept) };
}

export const goalDescriptor = {
    schema: goalSchema,
    noun: ["goal"],
    key: "id",
    date: { field: "since", is: "day" },
    runs: { values: "targets", until: "endedOn" },
    withinDates: (goal, range) => ({
        ...targetsWithin(goal, range),
        endedOn: goal.endedOn && goal.endedOn > range.to ? null : goal.endedOn,
    }),
    order: ["since", "createdAt"],
    blankWriting: {},
    selected: { by: "choice", label: "Goals" },
    references: [
        {
            field: "tagId",
            to: "ActivityTag",
            namesColumn: "tagName",
            ifMissing: "no-tag",
        },
    ],
    merge: newerEdit,
} as const satisfies Descriptor<Goal>;

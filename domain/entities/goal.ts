import { z } from "zod";
import { DAYS_PER_WEEK } from "@/domain/dates/localDate";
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

export const goalDescriptor = {
    schema: goalSchema,
    noun: ["goal"],
    key: "id",
    date: { field: "since", is: "day" },
    withinDates({ targets, endedOn }, { to }) {
        const kept = Object.entries(targets).filter(([day]) => day <= to);
        return {
            targets:
                kept.length < Object.keys(targets).length
                    ? Object.fromEntries(kept)
                    : targets,
            endedOn: endedOn && endedOn > to ? null : endedOn,
        };
    },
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

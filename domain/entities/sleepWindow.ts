import { z } from "zod";
import { toLocalDate } from "@/domain/dates/localDate";
import { MINUTES_PER_HOUR, minutesBetween } from "@/domain/dates/minutes";
import type { Descriptor } from "./descriptor";
import {
    clockTimeField,
    idField,
    instantField,
    localDateField,
} from "./fields";
import { newerEdit } from "./mergeRules";

export const SHORTEST_WINDOW = 6 * MINUTES_PER_HOUR;

const END_REASONS = [
    "replaced",
    "stopped",
    "usual-hours",
    "programme-finished",
    "condition",
    "warning-sign",
    "dozed-off",
] as const;
export type EndReason = (typeof END_REASONS)[number];

/** What a window asks of the user. A finished session keeps this much as its answer. */
export const windowHoursSchema = z.object({
    bedtime: clockTimeField,
    risingTime: clockTimeField,
    since: localDateField,
});

export type WindowHours = z.infer<typeof windowHoursSchema>;

/** Hours in bed that the user took on. Only `sleepPlanOf` says whether they still hold. */
export const sleepWindowSchema = z
    .object({
        id: idField,
        ...windowHoursSchema.shape,
        createdAt: instantField,
        endedAt: instantField.nullable(),
        endReason: z.enum(END_REASONS).nullable(),
        updatedAt: instantField,
    })
    .refine(
        ({ bedtime, risingTime }) =>
            minutesBetween(bedtime, risingTime) >= SHORTEST_WINDOW
    );

export type SleepWindow = z.infer<typeof sleepWindowSchema>;

/** An ended copy always wins, so that no import brings a sleep window back. */
function endedOrNewer(ours: SleepWindow, theirs: SleepWindow): SleepWindow {
    if (!ours.endReason === !theirs.endReason) return newerEdit(ours, theirs);
    return ours.endReason ? ours : theirs;
}

export const sleepWindowDescriptor = {
    schema: sleepWindowSchema,
    noun: ["sleep window"],
    key: "id",
    date: { field: "since", is: "day" },
    withinDates: ({ endedAt }, { to }) =>
        endedAt && toLocalDate(new Date(endedAt)) > to
            ? { endedAt: null, endReason: null }
            : {},
    order: ["since", "createdAt"],
    blankWriting: {},
    selected: { by: "choiceOf", other: "SleepNight" },
    merge: endedOrNewer,
} as const satisfies Descriptor<SleepWindow>;

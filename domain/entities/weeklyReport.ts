import { z } from "zod";
import { DAYS_PER_WEEK, daysBetween } from "@/domain/dates/localDate";
import type { Descriptor } from "./descriptor";
import { countField, idField, instantField, localDateField } from "./fields";

export const weeklyReportSchema = z.object({
    weekStart: localDateField,
    avgMood: z.number().min(1).max(5),
    deltaVsPrev: z.number().nullable(),
    /** Tag ids. */
    topTags: z.array(idField),
    lowTags: z.array(idField),
    streak: countField,
    journalCount: countField,
    toolCount: countField,
    cbtCompleted: countField,
    createdAt: instantField,
});

export type WeeklyReport = z.infer<typeof weeklyReportSchema>;

export const weeklyReportDescriptor = {
    schema: weeklyReportSchema,
    noun: ["weekly report"],
    key: "weekStart",
    date: { field: "weekStart", is: "week" },
    withinDates({ weekStart, deltaVsPrev, streak }, { from }) {
        const daysBefore = daysBetween(from, weekStart);
        return {
            deltaVsPrev: daysBefore < DAYS_PER_WEEK ? null : deltaVsPrev,
            streak: Math.min(streak, daysBefore + DAYS_PER_WEEK),
        };
    },
    order: ["weekStart"],
    blankWriting: {},
    selected: { by: "choice", label: "Weekly reports" },
    references: [
        { field: "topTags", to: "ActivityTag", namesColumn: "topTagNames" },
        { field: "lowTags", to: "ActivityTag", namesColumn: "lowTagNames" },
    ],
    merge: ours => ours,
    isUncounted: true,
} as const satisfies Descriptor<WeeklyReport>;

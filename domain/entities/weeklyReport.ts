import { z } from "zod";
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

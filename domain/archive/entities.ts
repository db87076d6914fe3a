import type { z } from "zod";
import { activityTagSchema } from "@/domain/entities/activityTag";
import { cbtProgressSchema } from "@/domain/entities/cbtProgress";
import { coachMemorySchema } from "@/domain/entities/coachMemory";
import { conversationSchema } from "@/domain/entities/conversation";
import { healthDailySchema } from "@/domain/entities/healthDaily";
import { journalEntrySchema } from "@/domain/entities/journalEntry";
import { messageSchema } from "@/domain/entities/message";
import { moodEntrySchema } from "@/domain/entities/moodEntry";
import { settingsSchema } from "@/domain/entities/settings";
import { toolSessionSchema } from "@/domain/entities/toolSession";
import { weeklyReportSchema } from "@/domain/entities/weeklyReport";

/** Every stored entity under its name in a file, each after those it refers to. */
export const ENTITY_SCHEMAS = {
    ActivityTag: activityTagSchema,
    MoodEntry: moodEntrySchema,
    JournalEntry: journalEntrySchema,
    Conversation: conversationSchema,
    Message: messageSchema,
    CoachMemory: coachMemorySchema,
    CbtProgress: cbtProgressSchema,
    ToolSession: toolSessionSchema,
    HealthDaily: healthDailySchema,
    WeeklyReport: weeklyReportSchema,
    Settings: settingsSchema,
};

export type EntityName = keyof typeof ENTITY_SCHEMAS;

export const ENTITY_NAMES = Object.keys(ENTITY_SCHEMAS) as EntityName[];

export type Entities = {
    [Name in EntityName]: z.infer<(typeof ENTITY_SCHEMAS)[Name]>;
};

export type Records = { [Name in EntityName]: Entities[Name][] };

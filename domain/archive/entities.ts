import type { z } from "zod";
import { activityTagSchema } from "../entities/activityTag";
import { cbtProgressSchema } from "../entities/cbtProgress";
import { coachMemorySchema } from "../entities/coachMemory";
import { conversationSchema } from "../entities/conversation";
import { healthDailySchema } from "../entities/healthDaily";
import { journalEntrySchema } from "../entities/journalEntry";
import { messageSchema } from "../entities/message";
import { moodEntrySchema } from "../entities/moodEntry";
import { settingsSchema } from "../entities/settings";
import { toolSessionSchema } from "../entities/toolSession";
import { weeklyReportSchema } from "../entities/weeklyReport";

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

import type { Entities, EntityName } from "@/domain/archive/entities";
import * as records from "./records";

export const ENTITY_TABLES = {
    ActivityTag: records.activityTags,
    MoodEntry: records.moodEntries,
    JournalEntry: records.journalEntries,
    Conversation: records.conversations,
    Message: records.messages,
    CoachMemory: records.coachMemory,
    CbtProgress: records.cbtProgress,
    ToolSession: records.toolSessions,
    HealthDaily: records.healthDaily,
    WeeklyReport: records.weeklyReports,
    Settings: records.settings,
} satisfies { [Name in EntityName]: { $inferSelect: Entities[Name] } };

import { getTableColumns } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Entities, EntityName } from "@/domain/entities/entities";
import * as records from "./records";

export const ENTITY_TABLES = {
    TagGroup: records.tagGroups,
    ActivityTag: records.activityTags,
    Amount: records.amounts,
    MoodEntry: records.moodEntries,
    JournalEntry: records.journalEntries,
    Goal: records.goals,
    Experiment: records.experiments,
    Conversation: records.conversations,
    Message: records.messages,
    CoachMemory: records.coachMemory,
    CbtProgress: records.cbtProgress,
    SleepNight: records.sleepNights,
    SleepWindow: records.sleepWindows,
    SafetyPlanLine: records.safetyPlanLines,
    ToolSession: records.toolSessions,
    Visitor: records.visitors,
    Frog: records.frog,
    HealthDaily: records.healthDaily,
    WeeklyReport: records.weeklyReports,
    Draft: records.drafts,
    Settings: records.settings,
} satisfies { [Name in EntityName]: { $inferSelect: Entities[Name] } };

export const tableOf = (name: EntityName): SQLiteTable => ENTITY_TABLES[name];

/** The column that stores a field which a descriptor names. */
export const columnOf = (name: EntityName, field: string) =>
    getTableColumns(tableOf(name))[field] as SQLiteColumn;

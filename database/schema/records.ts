// The user's records. Every table here is exported.
import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { ActivityTag } from "@/domain/entities/activityTag";
import type { Amount } from "@/domain/entities/amount";
import type { CbtProgress, Snapshot } from "@/domain/entities/cbtProgress";
import type { CoachMemory } from "@/domain/entities/coachMemory";
import type { Conversation } from "@/domain/entities/conversation";
import type { Experiment } from "@/domain/entities/experiment";
import type { Frog } from "@/domain/entities/frog";
import type { Goal } from "@/domain/entities/goal";
import type { HealthDaily } from "@/domain/entities/healthDaily";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import type { Message } from "@/domain/entities/message";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import type { SafetyPlanLine } from "@/domain/entities/safetyPlanLine";
import type { Settings } from "@/domain/entities/settings";
import type { Sleepiness, SleepNight } from "@/domain/entities/sleepNight";
import type { EndReason, SleepWindow } from "@/domain/entities/sleepWindow";
import type { TagGroup } from "@/domain/entities/tagGroup";
import { FELT_AFTER, type ToolSession } from "@/domain/entities/toolSession";
import type { Visitor } from "@/domain/entities/visitor";
import type { WeeklyReport } from "@/domain/entities/weeklyReport";
import { flag, json, oneOf, storing } from "./columns";

export const moodEntries = storing<MoodEntry>()(
    sqliteTable("mood_entries", {
        id: text().primaryKey(),
        createdAt: text().notNull(),
        localDate: text().notNull(),
        localTime: text(),
        mood: oneOf<MoodEntry["mood"]>(),
        moodScore: integer().notNull(),
        intensity: integer(),
        tagIds: json<string[]>(),
        note: text(),
        updatedAt: text().notNull(),
        feelings: json<string[]>(),
        amounts: json<MoodEntry["amounts"]>(),
    })
);

export const activityTags = storing<ActivityTag>()(
    sqliteTable("activity_tags", {
        id: text().primaryKey(),
        name: text().notNull(),
        builtIn: flag(),
        archived: flag(),
        since: text().notNull(),
        updatedAt: text().notNull(),
        groupId: text(),
        pinned: flag(),
        icon: text(),
        position: integer(),
        mergedTags: json<Record<string, string>>(),
    })
);

export const tagGroups = storing<TagGroup>()(
    sqliteTable("tag_groups", {
        id: text().primaryKey(),
        name: text().notNull(),
        position: integer(),
        updatedAt: text().notNull(),
    })
);

export const amounts = storing<Amount>()(
    sqliteTable("amounts", {
        id: text().primaryKey(),
        name: text().notNull(),
        kind: oneOf<Amount["kind"]>(),
        unit: text(),
        perDay: oneOf<Amount["perDay"]>(),
        icon: text(),
        archived: flag(),
        position: integer(),
        updatedAt: text().notNull(),
    })
);

export const conversations = storing<Conversation>()(
    sqliteTable("conversations", {
        id: text().primaryKey(),
        title: text().notNull(),
        createdAt: text().notNull(),
        localDate: text().notNull(),
        lastMessageAt: text().notNull(),
        messageCount: integer().notNull(),
        updatedAt: text().notNull(),
    })
);

export const messages = storing<Message>()(
    sqliteTable("messages", {
        id: text().primaryKey(),
        conversationId: text().notNull(),
        position: integer().notNull(),
        role: oneOf<Message["role"]>(),
        text: text().notNull(),
        createdAt: text().notNull(),
        status: oneOf<Message["status"]>(),
        localDate: text(),
        localTime: text(),
    })
);

export const coachMemory = storing<CoachMemory>()(
    sqliteTable("coach_memory", {
        id: oneOf<CoachMemory["id"]>().primaryKey(),
        summary: text().notNull(),
        updatedAt: text().notNull(),
        overflow: text().notNull(),
    })
);

export const journalEntries = storing<JournalEntry>()(
    sqliteTable("journal_entries", {
        id: text().primaryKey(),
        type: oneOf<JournalEntry["type"]>(),
        title: text(),
        body: text().notNull(),
        createdAt: text().notNull(),
        localDate: text().notNull(),
        weekStart: text().notNull(),
        insight: text(),
        insightAt: text(),
        insightOutdated: flag(),
        updatedAt: text().notNull(),
        writtenOn: text(),
        localTime: text(),
    })
);

export const goals = storing<Goal>()(
    sqliteTable("goals", {
        id: text().primaryKey(),
        tagId: text().notNull(),
        direction: oneOf<Goal["direction"]>(),
        since: text().notNull(),
        targets: json<Goal["targets"]>(),
        endedOn: text(),
        entryId: text(),
        createdAt: text().notNull(),
        updatedAt: text().notNull(),
    })
);

export const experiments = storing<Experiment>()(
    sqliteTable("experiments", {
        id: text().primaryKey(),
        tagId: text().notNull(),
        note: text(),
        since: text().notNull(),
        plan: json<boolean[]>(),
        stoppedOn: text(),
        moods: text({ mode: "json" }).$type<(number | null)[]>(),
        createdAt: text().notNull(),
        updatedAt: text().notNull(),
    })
);

export const cbtProgress = storing<CbtProgress>()(
    sqliteTable("cbt_progress", {
        id: text().primaryKey(),
        programId: text().notNull(),
        sessionId: text().notNull(),
        attempt: integer().notNull(),
        stepIndex: integer().notNull(),
        answers: json<CbtProgress["answers"]>(),
        status: oneOf<CbtProgress["status"]>(),
        localDate: text().notNull(),
        completedAt: text(),
        updatedAt: text().notNull(),
        snapshot: text({ mode: "json" }).$type<Snapshot>(),
        localTime: text(),
    })
);

export const sleepNights = storing<SleepNight>()(
    sqliteTable("sleep_nights", {
        localDate: text().primaryKey(),
        intoBed: text(),
        lightsOut: text(),
        minutesToFallAsleep: integer(),
        minutesAwake: integer(),
        finalWaking: text(),
        outOfBed: text(),
        sleepless: flag(),
        sleepiness: text().$type<Sleepiness>(),
        minutesClocksGained: integer().notNull(),
        updatedAt: text().notNull(),
    })
);

export const sleepWindows = storing<SleepWindow>()(
    sqliteTable("sleep_windows", {
        id: text().primaryKey(),
        bedtime: text().notNull(),
        risingTime: text().notNull(),
        since: text().notNull(),
        createdAt: text().notNull(),
        endedAt: text(),
        endReason: text().$type<EndReason>(),
        updatedAt: text().notNull(),
    })
);

export const safetyPlanLines = storing<SafetyPlanLine>()(
    sqliteTable("safety_plan_lines", {
        id: text().primaryKey(),
        part: oneOf<SafetyPlanLine["part"]>(),
        text: text().notNull(),
        phone: text(),
        position: integer().notNull(),
        localDate: text().notNull(),
        localTime: text().notNull(),
        createdAt: text().notNull(),
    })
);

export const toolSessions = storing<ToolSession>()(
    sqliteTable("tool_sessions", {
        id: text().primaryKey(),
        kind: oneOf<ToolSession["kind"]>(),
        durationSec: integer().notNull(),
        completedAt: text().notNull(),
        localDate: text().notNull(),
        note: text(),
        localTime: text(),
        feltAfter: text({ enum: FELT_AFTER }),
    })
);

export const visitors = storing<Visitor>()(
    sqliteTable("visitors", {
        id: oneOf<Visitor["id"]>().primaryKey(),
        localDate: text().notNull(),
        arrivedAt: text().notNull(),
        isSitting: integer({ mode: "boolean" }),
        updatedAt: text().notNull(),
    })
);

export const frog = storing<Frog>()(
    sqliteTable("frog", {
        id: oneOf<Frog["id"]>().primaryKey(),
        name: text().notNull(),
        updatedAt: text().notNull(),
    })
);

export const healthDaily = storing<HealthDaily>()(
    sqliteTable("health_daily", {
        localDate: text().primaryKey(),
        steps: integer(),
        sleepMinutes: integer(),
        restingHr: integer(),
    })
);

export const weeklyReports = storing<WeeklyReport>()(
    sqliteTable("weekly_reports", {
        weekStart: text().primaryKey(),
        avgMood: real().notNull(),
        deltaVsPrev: real(),
        topTags: json<string[]>(),
        lowTags: json<string[]>(),
        streak: integer().notNull(),
        journalCount: integer().notNull(),
        toolCount: integer().notNull(),
        cbtCompleted: integer().notNull(),
        createdAt: text().notNull(),
    })
);

/** Always one row. */
export const settings = storing<Settings>()(
    sqliteTable("settings", {
        lockEnabled: flag(),
        reminderTime: text(),
        reminderTimes: json<string[]>(),
        remindOnlyWithoutCheckIn: integer({ mode: "boolean" }),
        healthLinked: flag(),
        disclaimerAccepted: flag(),
        isPro: flag(),
        proExpiresAt: text(),
        userId: text().notNull(),
    })
);

/** Unsaved typing. A backup holds it, and an export does not. */
export const drafts = sqliteTable("drafts", {
    key: text().primaryKey(),
    value: json<unknown>(),
});

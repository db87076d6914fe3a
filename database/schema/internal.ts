// The app's own bookkeeping. No table here is ever exported or imported.
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { json, oneOf } from "./columns";

export type QuotaKind = "conversations" | "journalEntries";

/** Counts what was created, so deleting a record restores nothing. */
export const quotaUsed = sqliteTable("quota_used", {
    kind: oneOf<QuotaKind>(),
    /** The day, or the Monday of the week. */
    period: text().notNull(),
    used: integer().notNull(),
});

/** Small facts about this install, such as consent and the last headlines. */
export const appState = sqliteTable("app_state", {
    key: text().primaryKey(),
    value: json<unknown>(),
});

export const celebrations = sqliteTable("celebrations", {
    days: integer().notNull(),
    localDate: text().notNull(),
});

/** Weeks written to since their report was made. Triggers add the rows. */
export const staleWeeks = sqliteTable("stale_weeks", {
    weekStart: text().primaryKey(),
});

/** A copy of each record's text, folded for searching. See `database/textSearch.ts`. */
const foldedCopiesOf = (table: string) =>
    sqliteTable(`folded_${table}`, {
        /** The record's rowid. */
        record: integer().primaryKey(),
        /** A trigger makes it null when the record's text changes. */
        folded: text(),
    });

export const foldedMoodEntries = foldedCopiesOf("mood_entries");
export const foldedJournalEntries = foldedCopiesOf("journal_entries");
export const foldedConversations = foldedCopiesOf("conversations");
export const foldedMessages = foldedCopiesOf("messages");

/** Each unbroken run of days with a check-in. Triggers write the rows. */
export const checkInRuns = sqliteTable("check_in_runs", {
    firstDay: text().primaryKey(),
    lastDay: text().notNull(),
});

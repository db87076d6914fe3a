import { sql, type SQLWrapper } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Queries } from "@/database/database";
import { isAmong } from "@/database/isAmong";
import { ENTITY_TABLES } from "@/database/schema/entityTables";
import {
    cbtProgress,
    conversations,
    healthDaily,
    journalEntries,
    messages,
    moodEntries,
    toolSessions,
    weeklyReports,
} from "@/database/schema/records";
import type { Entities, EntityName } from "@/domain/archive/entities";
import type { ExportScope } from "@/domain/export/scope";
import { inScope } from "./exportSelection";

const rowId = sql`rowid`;

const OLDEST_FIRST: Record<EntityName, SQLWrapper[]> = {
    ActivityTag: [rowId],
    MoodEntry: [
        moodEntries.localDate,
        moodEntries.localTime,
        moodEntries.createdAt,
        rowId,
    ],
    JournalEntry: [journalEntries.localDate, journalEntries.createdAt, rowId],
    Conversation: [conversations.createdAt, conversations.id],
    Message: [
        sql`(select ${conversations.createdAt} from ${conversations} where ${conversations.id} = ${messages.conversationId})`,
        messages.conversationId,
        messages.position,
        rowId,
    ],
    CoachMemory: [rowId],
    CbtProgress: [cbtProgress.localDate, cbtProgress.updatedAt, rowId],
    ToolSession: [toolSessions.localDate, toolSessions.completedAt, rowId],
    HealthDaily: [healthDaily.localDate],
    WeeklyReport: [weeklyReports.weekStart],
    Settings: [rowId],
};

const orderOf = (name: EntityName) => sql.join(OLDEST_FIRST[name], sql`, `);
const tableOf = (name: EntityName): SQLiteTable => ENTITY_TABLES[name];

/**
 * The rows in scope, in file order. Pages are then read by row id, because an
 * offset would make each page slower than the one before.
 */
export async function listRowIds(
    tx: Queries,
    name: EntityName,
    scope: ExportScope
): Promise<number[]> {
    const rows = await tx.values<[number]>(
        tx
            .select({ rowId })
            .from(tableOf(name))
            .where(inScope(name, scope))
            .orderBy(orderOf(name))
    );
    return rows.map(([id]) => id);
}

export async function readRows<Name extends EntityName>(
    tx: Queries,
    name: Name,
    rowIds: number[]
): Promise<Entities[Name][]> {
    const rows = await tx
        .select()
        .from(tableOf(name))
        .where(isAmong(rowId, rowIds))
        .orderBy(orderOf(name));
    return rows as Entities[Name][];
}

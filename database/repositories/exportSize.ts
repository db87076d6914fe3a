// Works out in SQL how long the records are as JSON, without reading any of
// them. Each figure can be a little too high, and is never too low.
import { count, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Queries } from "@/database/database";
import { tableOf } from "@/database/schema/entityTables";
import { conversations, messages } from "@/database/schema/records";
import type { ConversationSize } from "@/domain/backup/backupSize";
import { ENTITIES, type EntityName } from "@/domain/entities/entities";
import { bytesAroundValues } from "@/domain/export/jsonWriter";
import type { ExportScope } from "@/domain/export/scope";
import { inScope } from "./exportSelection";

/** SQLite writes fewer digits than JavaScript, so a fraction counts as the longest there is. */
const LONGEST_NUMBER = 25;

function bytesOfValue(column: SQLiteColumn): SQL {
    if (column.dataType === "boolean") return sql`${"false".length}`;
    if (column.columnType === "SQLiteReal") return sql`${LONGEST_NUMBER}`;
    const json =
        column.dataType === "json"
            ? sql`coalesce(${column}, 'null')`
            : sql`json_quote(${column})`;
    return sql`length(cast(${json} as blob))`;
}

function bytesOfRecord(name: EntityName, hasNotes = true): SQL {
    const columns = getTableColumns(tableOf(name));
    const values = Object.entries(columns).map(([field, column]) =>
        !hasNotes && field in ENTITIES[name].blankWriting
            ? sql`${"null".length}`
            : bytesOfValue(column)
    );
    const around = bytesAroundValues(name, Object.keys(columns));
    return sql.join([sql`${around}`, ...values], sql` + `);
}

export async function measureRecords(
    db: Queries,
    name: EntityName,
    scope: ExportScope
): Promise<{ bytes: number; records: number }> {
    const [row] = await db
        .select({
            bytes: sql<number>`total(${bytesOfRecord(name, scope.notes)})`,
            records: count(),
        })
        .from(tableOf(name))
        .where(inScope(name, scope));
    return row ?? { bytes: 0, records: 0 };
}

/** Oldest first, by their last message. */
export function measureConversations(db: Queries): Promise<ConversationSize[]> {
    const itsMessages = db
        .select({ bytes: sql`total(${bytesOfRecord("Message")})` })
        .from(messages)
        .where(eq(messages.conversationId, conversations.id));
    return db
        .select({
            lastMessageAt: conversations.lastMessageAt,
            messageBytes: sql<number>`${itsMessages}`,
            otherBytes: sql<number>`${bytesOfRecord("Conversation")}`,
            otherRecords: sql<number>`1`,
        })
        .from(conversations)
        .orderBy(conversations.lastMessageAt);
}

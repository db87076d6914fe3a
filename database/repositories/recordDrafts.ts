import { desc, eq, like, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Queries } from "@/database/database";
import { drafts } from "@/database/schema/records";
import { DRAFT_SCHEMAS, draftKey, type DraftOf } from "@/domain/entities/draft";
import { draftValue } from "./storedValue";

export type RecordDraft<Form> = Form & {
    id: string;
    /** Never saved, rather than unsaved changes to a record. */
    isNew: boolean;
};

/** A draft has its record's id from the first keystroke, so it can never be saved as two. */
export function recordDrafts<Kind extends "checkIn" | "journal">(
    kind: Kind,
    savedId: SQLiteColumn
) {
    const keyPrefix = draftKey(kind, "");
    return {
        draftOf: (id: string) => draftValue(kind, id),

        /** The most recently started first. */
        async listDrafts(db: Queries): Promise<RecordDraft<DraftOf<Kind>>[]> {
            const id = sql<string>`substr(${drafts.key}, length(${keyPrefix}) + 1)`;
            const rows = await db
                .select({ id, value: drafts.value, savedId })
                .from(drafts)
                .leftJoin(savedId.table, eq(savedId, id))
                .where(like(drafts.key, `${keyPrefix}%`))
                .orderBy(desc(sql`${drafts}.rowid`));
            return rows.map(row => ({
                ...(DRAFT_SCHEMAS[kind].parse(row.value) as DraftOf<Kind>),
                id: row.id,
                isNew: row.savedId === null,
            }));
        },
    };
}

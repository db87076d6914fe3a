import { desc, eq, like, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { ZodType } from "zod";
import type { Queries } from "@/database/database";
import { drafts } from "@/database/schema/internal";
import { draftValue } from "./storedValue";

export type RecordDraft<Form> = Form & {
    id: string;
    /** Never saved, rather than unsaved changes to a record. */
    isNew: boolean;
};

/** A draft has its record's id from the first keystroke, so it can never be saved as two. */
export function recordDrafts<Form>(
    keyPrefix: string,
    schema: ZodType<Form>,
    savedId: SQLiteColumn
) {
    return {
        draftOf: (id: string) => draftValue(keyPrefix + id, schema),

        /** The most recently started first. */
        async listDrafts(db: Queries): Promise<RecordDraft<Form>[]> {
            const id = sql<string>`substr(${drafts.key}, length(${keyPrefix}) + 1)`;
            const rows = await db
                .select({ id, value: drafts.value, savedId })
                .from(drafts)
                .leftJoin(savedId.table, eq(savedId, id))
                .where(like(drafts.key, `${keyPrefix}%`))
                .orderBy(desc(sql`${drafts}.rowid`));
            return rows.map(row => ({
                ...schema.parse(row.value),
                id: row.id,
                isNew: row.savedId === null,
            }));
        },
    };
}

import { eq } from "drizzle-orm";
import type { ZodType } from "zod";
import type { Queries } from "@/database/database";
import { appState } from "@/database/schema/internal";
import { drafts } from "@/database/schema/records";
import {
    DRAFT_SCHEMAS,
    draftKey,
    type DraftKind,
    type DraftOf,
} from "@/domain/entities/draft";

/** One typed value under one key. */
export type StoredValue<Value> = {
    key: string;
    read(db: Queries): Promise<Value | null>;
    write(db: Queries, value: Value): Promise<void>;
    clear(db: Queries): Promise<void>;
};

function storedIn(table: typeof appState | typeof drafts) {
    return <Value>(
        key: string,
        schema: ZodType<Value>
    ): StoredValue<Value> => ({
        key,
        async read(db) {
            const [row] = await db
                .select()
                .from(table)
                .where(eq(table.key, key));
            return row ? schema.parse(row.value) : null;
        },
        async write(db, value) {
            await db
                .insert(table)
                .values({ key, value })
                .onConflictDoUpdate({ target: table.key, set: { value } });
        },
        async clear(db) {
            await db.delete(table).where(eq(table.key, key));
        },
    });
}

/** A read can name it in `from`. */
export type StateValue<Value> = StoredValue<Value> & { stateKey: string };

/** A small fact about this install. */
export function stateValue<Value>(
    key: string,
    schema: ZodType<Value>
): StateValue<Value> {
    return { ...storedIn(appState)(key, schema), stateKey: key };
}

/** Unsaved typing. */
export function draftValue<Kind extends DraftKind>(
    kind: Kind,
    recordId?: string
) {
    const schema: ZodType = DRAFT_SCHEMAS[kind];
    return storedIn(drafts)(
        draftKey(kind, recordId),
        schema as ZodType<DraftOf<Kind>>
    );
}

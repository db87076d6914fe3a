import { and, count, eq, getTableColumns, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { insertMany } from "@/database/insertMany";
import { isAmong } from "@/database/isAmong";
import { isReferredTo } from "@/database/referredTo";
import { columnOf, tableOf } from "@/database/schema/entityTables";
import { activityTags, messages, moodEntries } from "@/database/schema/records";
import {
    ENTITIES,
    ENTITY_NAMES,
    type Entities,
} from "@/domain/entities/entities";
import type { ImportedName } from "@/domain/import/importedEntities";

const hasKeyAmong = (name: ImportedName, keys: readonly string[]) =>
    isAmong(columnOf(name, ENTITIES[name].key), keys);

export async function readByKeys<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    keys: readonly string[]
): Promise<Entities[Name][]> {
    const rows = await tx
        .select()
        .from(tableOf(name))
        .where(hasKeyAmong(name, keys));
    return rows as Entities[Name][];
}

export async function countMessagesByConversation(
    tx: Queries
): Promise<Map<string, number>> {
    const rows = await tx
        .select({ id: messages.conversationId, count: count() })
        .from(messages)
        .groupBy(messages.conversationId);
    return new Map(rows.map(row => [row.id, row.count]));
}

export function insertRecords<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    records: readonly Entities[Name][]
): Promise<void> {
    return insertMany(tx, tableOf(name), records);
}

/** One statement for all of them: they travel as one JSON parameter. */
export async function replaceRecords<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    records: readonly Entities[Name][]
): Promise<void> {
    const table = tableOf(name);
    const { key } = ENTITIES[name];
    const valueOf = (field: PropertyKey) => sql`value ->> ${field}`;
    const fields = Object.keys(getTableColumns(table)).filter(
        field => field !== key
    );
    await tx
        .update(table)
        .set(Object.fromEntries(fields.map(field => [field, valueOf(field)])))
        .from(sql`json_each(${JSON.stringify(records)})`)
        .where(eq(columnOf(name, key), valueOf(key)));
}

/**
 * A weekly report does not keep a tag from being deleted, because reports are made
 * again after every change.
 */
const LASTING_NAMES = ENTITY_NAMES.filter(name => name !== "WeeklyReport");

/**
 * Keeps any record that another still refers to, such as a tag that a later
 * check-in uses.
 */
export async function deleteByKeys(
    tx: Queries,
    name: ImportedName,
    keys: readonly string[]
): Promise<void> {
    const isInUse = isReferredTo(name, LASTING_NAMES);
    const isUnused = isInUse && sql`(${isInUse}) is not true`;
    await tx
        .delete(tableOf(name))
        .where(and(hasKeyAmong(name, keys), isUnused));
}

/** Moves each of these tags' `since` back to its first check-in, if that is earlier. */
export async function startTagsByFirstUse(
    tx: Queries,
    tagIds: readonly string[]
): Promise<void> {
    const { id, since } = activityTags;
    const earlierUse = sql`select min(${moodEntries.localDate}) from ${moodEntries} where ${moodEntries.localDate} < ${since} and instr(${moodEntries.tagIds}, json_quote(${id}))`;
    await tx
        .update(activityTags)
        .set({ since: sql`coalesce((${earlierUse}), ${since})` })
        .where(isAmong(id, tagIds));
}

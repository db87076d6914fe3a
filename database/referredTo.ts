import { eq, or, type SQL, sql } from "drizzle-orm";
import {
    ENTITIES,
    ENTITY_NAMES,
    type EntityName,
    referencesOf,
} from "@/domain/entities/entities";
import { replaceIds } from "@/domain/entities/replaceIds";
import type { Queries } from "./database";
import { columnOf, tableOf } from "./schema/entityTables";

/** Selects the ids in a field, whether it holds one, a list of them, or values by id. */
function idsIn(name: EntityName, field: string): SQL {
    const column = columnOf(name, field);
    return column.dataType === "json"
        ? sql`select iif(typeof(item.key) = 'text', item.key, item.value) from ${tableOf(name)}, json_each(${column}) as item`
        : sql`select ${column} from ${tableOf(name)}`;
}

/** True for the records of kind `name` that some chosen row of the `others` refers to. */
export function isReferredTo(
    name: EntityName,
    others: readonly EntityName[],
    chosenRowsOf?: (other: EntityName) => SQL | undefined
): SQL | undefined {
    const key = columnOf(name, ENTITIES[name].key);
    return or(
        ...others.flatMap(other =>
            referencesOf(other)
                .filter(({ to }) => to === name)
                .map(
                    ({ field }) =>
                        sql`${key} in (${idsIn(other, field)} where ${chosenRowsOf?.(other) ?? sql`true`})`
                )
        )
    );
}

/** Makes every record that refers to one of kind `name` refer to another instead. */
export async function redirectReferences(
    tx: Queries,
    name: EntityName,
    fromId: string,
    toId: string
): Promise<void> {
    for (const other of ENTITY_NAMES) {
        const table = tableOf(other);
        const key = columnOf(other, ENTITIES[other].key);
        for (const { field, to } of referencesOf(other)) {
            if (to !== name) continue;
            const ids = columnOf(other, field);
            const mentions =
                ids.dataType === "json"
                    ? sql`instr(${ids}, ${JSON.stringify(fromId)})`
                    : eq(ids, fromId);
            const rows = await tx
                .select({ key, ids })
                .from(table)
                .where(mentions);
            const changes = rows.map(row => [
                row.key,
                replaceIds(row.ids, id => (id === fromId ? toId : id)),
            ]);
            await tx
                .update(table)
                .set({ [field]: sql`change.value ->> 1` })
                .from(sql`json_each(${JSON.stringify(changes)}) as change`)
                .where(eq(key, sql`change.value ->> 0`));
        }
    }
}

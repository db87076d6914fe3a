import { or, type SQL, sql } from "drizzle-orm";
import {
    ENTITIES,
    type EntityName,
    referencesOf,
} from "@/domain/entities/entities";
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

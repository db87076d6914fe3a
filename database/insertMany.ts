import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Queries } from "./database";

const ROWS_PER_STATEMENT = 1000;

/**
 * Inserts any number of rows. Each batch travels as one JSON parameter, which
 * is far cheaper than binding every value. Call it inside a transaction.
 */
export async function insertMany<Table extends SQLiteTable>(
    tx: Queries,
    table: Table,
    rows: readonly Table["$inferSelect"][]
): Promise<void> {
    const fields = sql.join(
        // `->>` would take the quotes off a JSON value that is a string.
        Object.entries(getTableColumns(table)).map(([field, column]) =>
            column.dataType === "json" && column.notNull
                ? sql`value -> ${field}`
                : sql`value ->> ${field}`
        ),
        sql`, `
    );
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        const batch = JSON.stringify(
            rows.slice(start, start + ROWS_PER_STATEMENT)
        );
        await tx
            .insert(table)
            .select(sql`select ${fields} from json_each(${batch})`);
    }
}

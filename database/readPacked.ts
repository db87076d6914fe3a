import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { Queries } from "./database";

/**
 * Rows as objects, oldest first. They are read as one JSON value, which crosses
 * from SQLite much faster than ten years of rows. `source` is what follows `from`,
 * and must have a `local_date`.
 */
export async function readPacked<Row>(
    db: Queries,
    fields: Record<keyof Row, SQLWrapper>,
    source: SQL
): Promise<Row[]> {
    const pairs = Object.entries<SQLWrapper>(fields).map(
        ([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`
    );
    const [[json] = ["[]"]] = await db.values<[string]>(
        sql`select json_group_array(json_object(${sql.join(pairs, sql`, `)}) order by local_date) from ${source}`
    );
    return JSON.parse(json);
}

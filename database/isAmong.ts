import { type Column, type SQL, sql } from "drizzle-orm";

/** Like `inArray`, for a list of any length: it travels as one parameter. */
export function isAmong(column: Column, values: readonly string[]): SQL {
    return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

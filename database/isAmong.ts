import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

/** Like `inArray`, for a list of any length: it travels as one parameter. */
export function isAmong(
    column: SQLWrapper,
    values: readonly (string | number)[]
): SQL {
    return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

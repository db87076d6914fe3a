import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

/**
 * A condition that every row meets, for a page that is ordered by day and then by
 * more. It makes SQLite walk the index of days and stop at the page's end. Without
 * it expo-sqlite's SQLite reads and sorts the whole table for a short page,
 * although the newer one that tests run on does not.
 */
export function walksDays(localDate: SQLWrapper): SQL {
    return sql`${localDate} >= ''`;
}

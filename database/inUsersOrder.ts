import { sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/** Orders rows as the user arranged them. Those never arranged follow, oldest first. */
export const inUsersOrder = ({ position }: { position: SQLiteColumn }) =>
    sql`${position} nulls last, rowid`;

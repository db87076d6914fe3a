import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Weeks written to since their report was made. Triggers add the rows. */
export const staleWeeks = sqliteTable("stale_weeks", {
    weekStart: text().primaryKey(),
});

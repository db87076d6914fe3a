const mondayOf = (date: string) => `date(${date}, 'weekday 0', '-6 days')`;

/** Marks the weeks of a table's rows, and from now on the week of every write. */
function watch(table: string, dateColumn: string) {
    const mark = (row: "OLD" | "NEW") => `
    INSERT INTO stale_weeks VALUES (${mondayOf(`${row}.${dateColumn}`)})
    ON CONFLICT DO NOTHING;`;
    return `
INSERT OR IGNORE INTO stale_weeks SELECT ${mondayOf(dateColumn)} FROM ${table};
CREATE TRIGGER ${table}_inserted AFTER INSERT ON ${table}
BEGIN ${mark("NEW")} END;
CREATE TRIGGER ${table}_updated AFTER UPDATE ON ${table}
BEGIN ${mark("OLD")} ${mark("NEW")} END;
CREATE TRIGGER ${table}_deleted AFTER DELETE ON ${table}
BEGIN ${mark("OLD")} END;`;
}

/**
 * Triggers note which weekly reports a write has outdated, in the write's own
 * transaction, so neither a forgetful caller nor a killed app can lose track.
 * The reports themselves are watched so that imported ones get checked.
 */
export const staleWeeks = `
CREATE TABLE stale_weeks (week_start TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
${watch("mood_entries", "local_date")}
${watch("journal_entries", "local_date")}
${watch("tool_sessions", "local_date")}
${watch("cbt_progress", "local_date")}
${watch("weekly_reports", "week_start")}
`;

/**
 * Makes a table for the folded copies of another table's text. The triggers
 * remove a copy in the same transaction that changes or deletes its record.
 */
function foldedCopiesOf(table: string, columns: string[]) {
    const isChanged = columns.map(name => `OLD.${name} IS NOT NEW.${name}`);
    return `
CREATE TABLE folded_${table} (record INTEGER PRIMARY KEY NOT NULL, folded TEXT) STRICT;
CREATE INDEX folded_${table}_outdated ON folded_${table} (record) WHERE folded IS NULL;
CREATE TRIGGER ${table}_text_changed AFTER UPDATE OF ${columns.join(", ")} ON ${table}
WHEN ${isChanged.join(" OR ")}
BEGIN UPDATE folded_${table} SET folded = NULL WHERE record = OLD.rowid; END;
CREATE TRIGGER ${table}_text_deleted AFTER DELETE ON ${table}
BEGIN DELETE FROM folded_${table} WHERE record = OLD.rowid; END;`;
}

/** No record is rewritten, so no weekly report becomes stale. The app fills the tables later. */
export const searchAndDays = `
${foldedCopiesOf("mood_entries", ["note", "feelings"])}
${foldedCopiesOf("journal_entries", ["title", "body"])}
${foldedCopiesOf("conversations", ["title"])}
${foldedCopiesOf("messages", ["text"])}

CREATE INDEX messages_by_time ON messages (created_at);
CREATE INDEX cbt_progress_by_day ON cbt_progress (local_date);
`;

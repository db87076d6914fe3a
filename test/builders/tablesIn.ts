import Sqlite from "better-sqlite3";

/** Each table's rows, as they are in the file. No migration is run. */
export function tablesIn(databasePath) {
    const sqlite = new Sqlite(databasePath, { readonly: true });
    const tables = sqlite
        .prepare("select name from sqlite_schema where type = 'table'")
        .pluck()
        .all()
        .map(name => [name, sqlite.prepare(`select * from ${name}`).all()]);
    sqlite.close();
    return Object.fromEntries(tables);
}

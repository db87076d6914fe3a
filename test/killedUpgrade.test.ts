import { cpSync, existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { MIGRATIONS } from "@/database/migrations/migrate";
import { openDatabase } from "@/database/openDatabase";
import { tablesIn } from "./builders/tablesIn";
import { fakeClock } from "./fakes/fakeClock";
import { nodeDatabaseFile } from "./fakes/nodeDatabaseFile";

const RELEASED = path.join(__dirname, "fixtures/format-1/journal.db");
const clock = fakeClock("2027-02-18T09:00");

const scratch = mkdtempSync(path.join(tmpdir(), "moonpond-"));
afterAll(() => rmSync(scratch, { recursive: true }));

const databaseIn = folder => path.join(scratch, folder, "journal.db");

/**
 * Upgrades the released database. Before each write, it copies the folder as a
 * killed app would leave it, and it returns the names of those copies.
 */
async function upgradeAndCopy(folder) {
    cpSync(RELEASED, databaseIn(folder));
    const real = await nodeDatabaseFile(databaseIn(folder)).open();
    const copies = [];
    const copyFolder = () => {
        const name = `killed-${copies.length}`;
        cpSync(path.join(scratch, folder), path.join(scratch, name), {
            recursive: true,
        });
        copies.push(name);
    };
    const connection = {
        close: real.close,
        async exec(script) {
            copyFolder();
            // With no cache, changes reach the file before their commit, as they do in a large journal.
            await real.exec("PRAGMA cache_size = 1");
            await real.exec(script);
        },
        query(sql, params) {
            if (!/^\s*select/i.test(sql)) copyFolder();
            return real.query(sql, params);
        },
    };
    await (await openDatabase({ open: async () => connection }, clock)).close();
    return copies;
}

test("an upgrade from release 1.0 that is killed at any step ends the same at the next launch", async () => {
    const copies = await upgradeAndCopy("undisturbed");
    const expected = tablesIn(databaseIn("undisturbed"));
    const halfWritten = copies.filter(name =>
        existsSync(`${databaseIn(name)}-journal`)
    );
    expect(halfWritten.length).toBeGreaterThan(MIGRATIONS.length / 2);

    for (const name of copies) {
        const file = nodeDatabaseFile(databaseIn(name));
        await (await openDatabase(file, clock)).close();
        expect({ name, tables: tablesIn(databaseIn(name)) }).toEqual({
            name,
            tables: expected,
        });
    }
});

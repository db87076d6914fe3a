import { toSnakeCase } from "drizzle-orm/casing";
import { getTableConfig } from "drizzle-orm/sqlite-core";
import { NEW_TAG_DEFAULTS } from "@/domain/entities/activityTag";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { nodeDatabaseFile } from "@/test/fakes/nodeDatabaseFile";
import { insertMany } from "./insertMany";
import { migrate, MIGRATIONS } from "./migrations/migrate";
import { listTags } from "./repositories/activityTags";
import { putCheckIn, readCheckInSpan } from "./repositories/moodEntries";
import { updateSettings } from "./repositories/settings";
import * as internal from "./schema/internal";
import * as records from "./schema/records";

describe("migrations", () => {
    test("build exactly the tables that the queries expect", async () => {
        const connection = await nodeDatabaseFile().open();
        await migrate(connection);
        const built = await connection.query(
            `select t.name, c.name, lower(c.type), c."notnull"
             from sqlite_schema t, pragma_table_info(t.name) c where t.type = 'table'`
        );
        const expected = Object.values({ ...records, ...internal })
            .map(getTableConfig)
            .flatMap(({ name, columns }) =>
                columns.map(column => [
                    name,
                    toSnakeCase(column.name),
                    column.getSQLType(),
                    Number(column.notNull),
                ])
            );
        expect(built.map(String).sort()).toEqual(expected.map(String).sort());
    });

    test("leave nothing behind when one fails, and can be run again", async () => {
        const connection = await nodeDatabaseFile().open();
        await migrate(connection);
        await connection.exec("insert into drafts values ('note', '1')");
        await expect(
            migrate(connection, [...MIGRATIONS, "delete from drafts; nonsense"])
        ).rejects.toMatchObject({ code: "SQLITE_ERROR" });
        await migrate(connection, [...MIGRATIONS, "create table extra (a)"]);
        expect(await connection.query("select key from drafts")).toEqual([
            ["note"],
        ]);
        expect(await connection.query("pragma user_version")).toEqual([
            [MIGRATIONS.length + 1],
        ]);
    });

    test("undo their script when a function after it fails", async () => {
        const connection = await nodeDatabaseFile().open();
        const script = "create table extra (a)";
        const fill = async ({ exec }) => exec("insert into extra values (1)");
        const fail = () => Promise.reject(new Error("halfway"));
        await expect(
            migrate(connection, [[script, fill, fail]])
        ).rejects.toThrow("halfway");
        await migrate(connection, [[script, fill]]);
        expect(await connection.query("select a from extra")).toEqual([[1]]);
    });

    test("refuse a database from a newer release", async () => {
        const connection = await nodeDatabaseFile().open();
        await connection.exec("pragma user_version = 99");
        await expect(migrate(connection)).rejects.toThrow("newer Moonpond");
    });
});

describe("the queue", () => {
    test("keeps other writes out of a transaction that fails", async () => {
        const { db } = await testContext();
        const failing = db.transaction(async tx => {
            await putCheckIn(tx, aCheckIn("2027-01-01"));
            await new Promise(resolve => setTimeout(resolve, 5));
            throw new Error("halfway");
        });
        const other = putCheckIn(db, aCheckIn("2027-01-02"));
        await expect(failing).rejects.toThrow("halfway");
        await other;
        expect(await readCheckInSpan(db)).toEqual({
            from: "2027-01-02",
            to: "2027-01-02",
        });
    });

    test("reports the tables of a committed transaction, once", async () => {
        const { db } = await testContext();
        const changes = [];
        db.onChange(tables => changes.push([...tables]));
        await db.transaction(async tx => {
            await insertMany(tx, records.moodEntries, [aCheckIn("2027-01-01")]);
            await updateSettings(tx, { lockEnabled: true });
        });
        await readCheckInSpan(db);
        await db.delete(records.moodEntries);
        expect(changes).toEqual([
            ["mood_entries", "settings"],
            ["mood_entries"],
        ]);
    });
});

test("many rows arrive with every value as it was", async () => {
    const { db } = await testContext();
    const notes = ['a "quote"\nand 🐸', "007", '{"a": 1}', "null", "", null];
    const checkIns = Array.from({ length: 1200 }, (_, index) =>
        aCheckIn("2027-01-01", {
            note: notes[index % 6],
            tagIds: ["a", "b"],
            intensity: null,
        })
    );
    const tag = {
        ...(await listTags(db))[0],
        id: "own",
        builtIn: false,
        ...NEW_TAG_DEFAULTS,
        archived: true,
    };
    await insertMany(db, records.moodEntries, checkIns);
    await insertMany(db, records.activityTags, [tag]);
    expect(await db.select().from(records.moodEntries)).toEqual(checkIns);
    expect((await listTags(db)).at(-1)).toEqual(tag);
});

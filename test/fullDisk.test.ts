import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { adoptRecoveryCode } from "@/actions/backup/adoptRecoveryCode";
import { findLeftOut } from "@/actions/backup/findLeftOut";
import { shareBackup } from "@/actions/backup/shareBackup";
import { buildExport } from "@/actions/export/buildExport";
import { countExport } from "@/actions/export/countExport";
import { readHome } from "@/actions/home/readHome";
import { lookForPatterns } from "@/actions/patterns/lookForPatterns";
import { listWeeks } from "@/actions/reports/listWeeks";
import { readWeek } from "@/actions/reports/readWeek";
import { refreshWeeklyReports } from "@/actions/reports/refreshWeeklyReports";
import { insertMany } from "@/database/insertMany";
import { openDatabase } from "@/database/openDatabase";
import { shownHeadlines } from "@/database/repositories/insights";
import { readSettings, updateSettings } from "@/database/repositories/settings";
import { countReports } from "@/database/repositories/weeklyReports";
import { appState } from "@/database/schema/internal";
import { moodEntries } from "@/database/schema/records";
import { addDays } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { EVERYTHING } from "@/domain/export/scope";
import { jsonInBackup } from "./builders/backup";
import { aCheckIn } from "./builders/checkIn";
import { testContext } from "./builders/context";
import { readJson, unzip } from "./builders/exportFiles";
import { fillDisk, freeDisk } from "./builders/fullDisk";
import { fakeClock } from "./fakes/fakeClock";
import { fakeFiles } from "./fakes/fakeFiles";
import { nodeCipher } from "./fakes/nodeCipher";
import { nodeDatabaseFile } from "./fakes/nodeDatabaseFile";

const TODAY = "2027-01-21";
const CODE = "01ABCDEFGHJKMNPQRSTVWXYZ";
const THREE_YEARS = Array.from({ length: 1095 }, (_, daysAgo) =>
    aCheckIn(
        addDays(TODAY, -daysAgo),
        daysAgo % 3 === 0
            ? { mood: "great", tagIds: [BUILT_IN_TAGS.exercise.id] }
            : { mood: daysAgo % 5 === 0 ? "low" : "okay" }
    )
);

const folder = mkdtempSync(path.join(tmpdir(), "moonpond-"));
afterAll(() => rmSync(folder, { recursive: true }));

/** No report or headline has been stored yet, so every read below wants to write. */
async function phoneWithRecords(file) {
    const context = await testContext(`${TODAY}T21:04`, file);
    await insertMany(context.db, moodEntries, THREE_YEARS);
    await adoptRecoveryCode(context, CODE);
    return context;
}

const exported = async (context, format) =>
    (await buildExport(context, { format, scope: EVERYTHING })).bytes;

const READS = {
    patterns: lookForPatterns,
    "the list of reports": context =>
        listWeeks(context, { limit: 15, offset: 0 }),
    "one report": context => readWeek(context, "2027-01-11"),
    "an export's counts": context => countExport(context, null),
    "a JSON export": async context => readJson(await exported(context, "json")),
    "a CSV export": async context => unzip(await exported(context, "csv")),
    async "a backup"(context) {
        const phone = { ...context, cipher: nodeCipher, files: fakeFiles() };
        await shareBackup(phone, { leftOut: await findLeftOut(phone) });
        return readJson(await jsonInBackup(phone.files.shared[0].bytes, CODE));
    },
};

test.each(Object.entries(READS))(
    "a full disk changes nothing in %s",
    async (_name, read) => {
        const roomy = await phoneWithRecords();
        const full = await phoneWithRecords();
        await fillDisk(full.db);
        const [wroteOnRoomy, wroteOnFull] = [jest.fn(), jest.fn()];
        roomy.db.onChange(wroteOnRoomy);
        full.db.onChange(wroteOnFull);

        expect(await read(full)).toEqual(await read(roomy));
        expect(wroteOnRoomy).toHaveBeenCalled();
        expect(wroteOnFull).not.toHaveBeenCalled();
        expect(await shownHeadlines.read(full.db)).toBeNull();
        expect(await countReports(full.db)).toBe(0);

        await freeDisk(full.db);
        await refreshWeeklyReports(full);
        expect(await countReports(full.db)).toBe(156);
    }
);

test("a transaction that SQLite has ended stores nothing more, and gives the real cause", async () => {
    const { db } = await testContext();
    await fillDisk(db);
    const saving = db.transaction(async tx => {
        await updateSettings(tx, { lockEnabled: true });
        await tx
            .insert(appState)
            .values({ key: "large", value: "x".repeat(9000) })
            .catch(() => {});
        await updateSettings(tx, { healthLinked: true });
    });

    await expect(saving).rejects.toMatchObject({
        cause: { code: "SQLITE_FULL" },
    });
    expect(await readSettings(db)).toMatchObject({
        lockEnabled: false,
        healthLinked: false,
    });
});

describe("a launch on a full disk", () => {
    async function launch(file) {
        const connection = await nodeDatabaseFile(file).open();
        await connection.exec("pragma max_page_count = 1");
        return openDatabase(
            { open: async () => connection },
            fakeClock(`${TODAY}T22:00`)
        );
    }

    test("opens Home", async () => {
        const file = path.join(folder, "current.db");
        const before = await phoneWithRecords(file);
        await fillDisk(before.db);
        await before.db.close();

        const db = await launch(file);
        expect((await readHome(db, TODAY)).streak.length).toBe(1095);
        await db.close();
    });

    test("asks for room if an update has to add tables, and opens once there is some", async () => {
        const file = path.join(folder, "first-release.db");
        copyFileSync(
            path.join(__dirname, "fixtures/format-1/journal.db"),
            file
        );
        await expect(launch(file)).rejects.toThrow("Free some space");

        const { db } = await testContext(undefined, file);
        expect(await readSettings(db)).toMatchObject({ reminderTime: "21:30" });
        await db.close();
    });
});

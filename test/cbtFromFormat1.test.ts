// Release 1.0 wrote each file in fixtures/cbt/format-1, through its own actions and export.
import Sqlite from "better-sqlite3";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { readProgramme } from "@/actions/cbt/readProgramme";
import { MIGRATIONS } from "@/database/migrations/migrate";
import { workOn } from "./builders/cbt";
import { testContext } from "./builders/context";
import { importInto, recordsIn } from "./builders/importing";

const NOW = "2027-06-20T20:00";

const scratch = mkdtempSync(path.join(tmpdir(), "moonpond-"));
afterAll(() => rmSync(scratch, { recursive: true }));

function fileOf(story, keep = _record => true) {
    const name = path.join(__dirname, `fixtures/cbt/format-1/${story}.json`);
    const file = JSON.parse(readFileSync(name, "utf8"));
    return { ...file, CbtProgress: file.CbtProgress.filter(keep) };
}

/** A phone that held the file's records under 1.0, after the update. */
function updatedPhone(file) {
    const name = path.join(mkdtempSync(path.join(scratch, "phone")), "db");
    const sqlite = new Sqlite(name);
    sqlite.exec(`${MIGRATIONS.slice(0, 2).join("")} PRAGMA user_version = 2`);
    const insert = sqlite.prepare(
        "insert into cbt_progress values (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)"
    );
    for (const record of file.CbtProgress) {
        const answers = JSON.stringify(record.answers);
        insert.run(Object.values({ ...record, answers }));
    }
    sqlite.close();
    return testContext(NOW, name);
}

async function newPhone(file) {
    const phone = await testContext(NOW);
    await importInto(phone, JSON.stringify(file));
    return phone;
}

const windowOn = async ({ db }) =>
    (await readProgramme(db, "insomnia", NOW.slice(0, 10))).sleep.window;

const snapshotAt = async (phone, sessionId) =>
    (await recordsIn(phone)).CbtProgress.find(
        record => record.sessionId === sessionId
    ).snapshot;

describe.each([
    ["a database", updatedPhone],
    ["an export", newPhone],
])("in %s from 1.0", (_, phoneWith) => {
    test.each([
        ["window-kept", "23:30", "07:00"],
        ["earlier-rising", "21:30", "05:00"],
    ])(
        "%s leaves a window from %s to %s",
        async (story, bedtime, risingTime) => {
            expect(await windowOn(await phoneWith(fileOf(story)))).toEqual({
                bedtime,
                risingTime,
                since: "2027-01-21",
            });
        }
    );

    test.each([
        ["warning-sign", ["warning-sign"]],
        ["warning-sign-then-none", ["warning-sign"]],
        ["condition-then-none", ["condition"]],
        ["dozed-off", ["dozed-off"]],
        ["usual-hours", ["usual-hours"]],
        ["whole-programme", ["replaced", "programme-finished"]],
    ])("%s leaves windows that ended as %j", async (story, reasons) => {
        const phone = await phoneWith(fileOf(story));
        await workOn(
            phone,
            { programId: "insomnia", sessionId: "wind-down" },
            { sleepWarningSigns: ["none"] }
        );

        const { SleepWindow } = await recordsIn(phone);
        expect(SleepWindow.map(window => window.endReason)).toEqual(reasons);
        expect(await windowOn(phone)).toBeNull();
    });

    test("a window stays ended if the attempt that ended it was deleted", async () => {
        const file = fileOf(
            "warning-sign-then-none",
            record => record.sessionId !== "wind-down"
        );
        expect(await windowOn(await phoneWith(file))).toBeNull();
    });

    test("a night becomes a record of its own, even a half-filled one", async () => {
        const records = await recordsIn(await phoneWith(fileOf("window-kept")));
        expect(records.SleepNight).toEqual([
            {
                localDate: "2027-01-22",
                intoBed: "23:30",
                lightsOut: null,
                minutesToFallAsleep: null,
                minutesAwake: null,
                finalWaking: null,
                outOfBed: null,
                sleepless: false,
                sleepiness: null,
                minutesClocksGained: 0,
                updatedAt: "2027-01-22T08:00:00.000Z",
            },
        ]);
    });

    test("every night and every attempt's answers are kept", async () => {
        const file = fileOf("whole-programme");
        const records = await recordsIn(await phoneWith(file));
        const isFinished = record => record.status === "completed";

        expect(records.SleepNight).toMatchObject(
            file.CbtProgress.filter(
                record => record.sessionId === "sleep-diary"
            ).map(({ localDate, answers }) => ({ localDate, ...answers }))
        );
        expect(records.CbtProgress.filter(isFinished)).toMatchObject(
            file.CbtProgress.filter(isFinished)
        );
        expect(records.CbtProgress).toHaveLength(7);
    });

    test("reviews get the figures and the path that they were finished with", async () => {
        const burnout = await phoneWith(fileOf("burnout-redone"));
        expect(await snapshotAt(burnout, "what-must-change")).toEqual({
            earlierRatings: {
                "running-on-empty": { exhaustion: 85, distance: 60 },
            },
        });

        const insomnia = await phoneWith(fileOf("whole-programme"));
        expect(await snapshotAt(insomnia, "keep-the-gains")).toEqual({
            sleepChangesSafe: true,
            sleepWeeks: {
                first: { inBed: 480, asleep: 360 },
                latest: { inBed: 450, asleep: 420 },
            },
        });

        const ruledOut = await phoneWith(fileOf("condition-then-none"));
        expect(await snapshotAt(ruledOut, "bed-means-sleep")).toEqual({
            sleepChangesSafe: false,
        });
    });
});

test("a phone's own old export changes nothing after the update", async () => {
    const file = fileOf("whole-programme");
    const phone = await updatedPhone(file);
    const before = await recordsIn(phone);
    await importInto(phone, JSON.stringify(file));

    expect(await recordsIn(phone)).toEqual(before);
});

test("an export from before 1.0 ended a window does not bring it back", async () => {
    const phone = await updatedPhone(fileOf("warning-sign-then-none"));
    await importInto(phone, JSON.stringify(fileOf("window-kept")));

    expect(await windowOn(phone)).toBeNull();
});

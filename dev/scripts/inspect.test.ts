import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { followTimeZone } from "@/domain/dates/timeZone";
import expected from "@/test/fixtures/imports/expected.json";
import { inspectFile } from "./inspectFile";

const ROOT = join(__dirname, "../..");
const NOW = new Date("2027-01-21T21:04");
const fixture = name => join(ROOT, "test/fixtures/imports", name);

function resultOf(name) {
    const {
        format,
        quirks,
        moodChoices,
        dateOrder,
        deviceZone,
        whenImportedAfter,
        entries,
        ...result
    } = expected.files[name];
    return {
        ...result,
        entries: entries.map(entry => ({
            feelings: [],
            amounts: {},
            ...entry,
        })),
    };
}

const inspect = (...args) =>
    spawnSync(
        process.execPath,
        ["--import", "tsx", "dev/scripts/inspect.ts", ...args],
        {
            cwd: ROOT,
            encoding: "utf8",
        }
    );

let folder;
beforeAll(() => followTimeZone("UTC"));
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), "moonpond-"))));
afterEach(() => rmSync(folder, { recursive: true }));

test.each(Object.keys(expected.files))(
    "%s gives its expected result, and so do our exports of it",
    async name => {
        const { moodChoices, dateOrder, deviceZone } = expected.files[name];
        followTimeZone(deviceZone ?? "UTC");
        expect(
            await inspectFile(fixture(name), NOW, {
                asProposed: true,
                moods: new Map(Object.entries(moodChoices)),
                dateOrder,
                exportTo: folder,
            })
        ).toEqual(resultOf(name));

        expect(readdirSync(folder)).toHaveLength(2);
        for (const exported of readdirSync(folder)) {
            const again = await inspectFile(join(folder, exported), NOW);
            expect(again).toEqual({
                ...resultOf(name),
                skipped: [],
                entries: expect.arrayContaining(resultOf(name).entries),
            });
        }
    }
);

test.each([
    ["json-array.json", true, "a kind that Moonpond doesn't know"],
    ["loop-checkmarks.csv", true, "no mood column"],
    ["how-we-feel.csv", false, "“Cosy”, “Rushed” and “Restless”"],
    ["time-24-00.csv", true, "which part comes first"],
    ["mood-under-other-heading.csv", false, "“Answer” is proposed as the mood"],
    ["habit-columns.csv", false, "Choose a face for these moods first: “6”"],
])(
    "%s is refused when accepting proposals is %s",
    async (name, asProposed, message) => {
        await expect(
            inspectFile(fixture(name), NOW, { asProposed })
        ).rejects.toThrow(message);
    }
);

test("the command prints one JSON object", () => {
    const { stdout, status } = inspect(
        fixture("daylio-custom-moods.csv"),
        "--other-moods",
        "okay"
    );
    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject({
        imported: 7,
        moodCounts: { good: 1, okay: 6 },
    });
});

test("a refusal exits 1 with the user's message", () => {
    const { stdout, stderr, status } = inspect(
        fixture("daylio-columns-moved.csv")
    );
    expect({ stdout, status }).toEqual({ stdout: "", status: 1 });
    expect(stderr).toContain("“Superb” and “Middling”");
});

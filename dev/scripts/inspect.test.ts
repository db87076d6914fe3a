import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import expected from "@/test/fixtures/imports/expected.json";
import { inspectFile } from "./inspectFile";

const ROOT = join(__dirname, "../..");
const NOW = new Date("2027-01-21T21:04");
const fixture = name => join(ROOT, "test/fixtures/imports", name);

function resultOf(name) {
    const { format, quirks, moodChoices, whenImportedAfter, ...result } =
        expected.files[name];
    return result;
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
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), "moonpond-"))));
afterEach(() => rmSync(folder, { recursive: true }));

test.each(Object.keys(expected.files))(
    "%s gives its expected result, and so do our exports of it",
    async name => {
        const moods = new Map(Object.entries(expected.files[name].moodChoices));
        expect(
            await inspectFile(fixture(name), NOW, { moods, exportTo: folder })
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

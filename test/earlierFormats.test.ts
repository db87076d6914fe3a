import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { obtainRecoveryCode } from "../actions/backup/obtainRecoveryCode";
import { openImport, unlockImport } from "../actions/import/openImport";
import { previewImport } from "../actions/import/previewImport";
import { runImport } from "../actions/import/runImport";
import { readSettings } from "../database/repositories/settings";
import { ENTITY_NAMES } from "../domain/archive/entities";
import { FORMAT_VERSION } from "../domain/archive/format";
import { NO_ANSWERS } from "../domain/import/diary";
import { testContext } from "./builders/context";
import { aPickedFile, importInto, recordsIn } from "./builders/importing";
import { nodeCipher } from "./fakes/nodeCipher";

const VERSIONS = Array.from(
    { length: FORMAT_VERSION },
    (_, index) => index + 1
);

const scratch = mkdtempSync(path.join(tmpdir(), "moonpond-"));
afterAll(() => rmSync(scratch, { recursive: true }));

describe.each(VERSIONS)("what format %d wrote opens whole", version => {
    const pathOf = name =>
        path.join(__dirname, `fixtures/format-${version}`, name);
    const read = name => readFileSync(pathOf(name));

    const code = read("recovery-code.txt").toString().trim();
    const { Settings, ...file } = JSON.parse(read("journal.json"));
    const records = Object.fromEntries(
        Object.entries(file).filter(([key]) => ENTITY_NAMES.includes(key))
    );

    test("its files hold some of every entity", () => {
        expect(Object.keys(records).length).toBeGreaterThanOrEqual(10);
        expect(
            Object.keys(records).filter(name => records[name].length === 0)
        ).toEqual([]);
    });

    test("its database", async () => {
        const copy = path.join(scratch, `${version}.db`);
        copyFileSync(pathOf("journal.db"), copy);
        const phone = await testContext(file.exportedAt, copy);

        expect(await recordsIn(phone)).toMatchObject(records);
        expect([await readSettings(phone.db)]).toMatchObject(Settings);
        expect(await obtainRecoveryCode(phone)).toMatchObject({ code });
        await phone.db.close();
    });

    test("its JSON", async () => {
        const phone = await testContext(file.exportedAt);
        await importInto(phone, read("journal.json"));

        expect(await recordsIn(phone)).toMatchObject(records);
    });

    test("its backup", async () => {
        const phone = {
            ...(await testContext(file.exportedAt)),
            cipher: nodeCipher,
        };
        const locked = await openImport(
            phone,
            aPickedFile(read("journal.moonpond"))
        );
        const source = await unlockImport(phone, locked, code);
        await runImport(phone, await previewImport(phone, source, NO_ANSWERS));

        expect(await recordsIn(phone)).toMatchObject(records);
    });

    test("the check-ins of its zip", async () => {
        const phone = await testContext(file.exportedAt);
        await importInto(phone, read("journal.zip"));

        expect((await recordsIn(phone)).MoodEntry).toMatchObject(
            records.MoodEntry.map(
                ({ localDate, localTime, mood, intensity, note }) => ({
                    localDate,
                    localTime,
                    mood,
                    intensity,
                    note,
                })
            )
        );
    });
});

import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { z } from "zod";
import { openImport, unlockImport } from "@/actions/import/openImport";
import { previewImport } from "@/actions/import/previewImport";
import { runImport } from "@/actions/import/runImport";
import { paymentPendingSince } from "@/actions/pro/pendingPayment";
import { supportDraft } from "@/actions/pro/writeToSupport";
import { findNewReport } from "@/actions/reports/newReport";
import { aiConsent } from "@/database/repositories/aiConsent";
import {
    backupOfferAnswered,
    lastBackupDay,
    nextRecoveryCode,
    recoveryCode,
} from "@/database/repositories/backupState";
import { listCelebrations } from "@/database/repositories/celebrations";
import { checkInDraft } from "@/database/repositories/checkInDrafts";
import {
    helpMarkOf,
    messageDraftOf,
    ticketOf,
} from "@/database/repositories/conversations";
import { healthProgress } from "@/database/repositories/healthProgress";
import { shownHeadlines } from "@/database/repositories/insights";
import { journalDraft } from "@/database/repositories/journalDrafts";
import { listBacklog } from "@/database/repositories/memoryBacklog";
import { pastSuggestions } from "@/database/repositories/pastSuggestions";
import { readQuotaUsed } from "@/database/repositories/quota";
import { readSettings } from "@/database/repositories/settings";
import {
    groundingDraft,
    lastBreathingChoice,
} from "@/database/repositories/toolSessions";
import { firstUnanswered } from "@/database/repositories/unansweredMessages";
import { FORMAT_VERSION } from "@/domain/archive/format";
import { upgradeFile } from "@/domain/archive/upgrade";
import { addDays } from "@/domain/dates/localDate";
import { ENTITY_NAMES, ENTITIES } from "@/domain/entities/entities";
import { DEFAULT_SETTINGS } from "@/domain/entities/settings";
import { NO_ANSWERS } from "@/domain/import/diary";
import { IMPORTED_NAMES } from "@/domain/import/importedEntities";
import { testContext } from "./builders/context";
import { aPickedFile, importInto, recordsIn } from "./builders/importing";
import { tablesIn } from "./builders/tablesIn";
import { nodeCipher } from "./fakes/nodeCipher";

const VERSIONS = Array.from(
    { length: FORMAT_VERSION },
    (_, index) => index + 1
);

/** By format, the kinds of record that an upgrade rewrites. Each has a test of its own. */
const REWRITTEN_KINDS = { 1: ["CbtProgress"] };

const STORED_VALUES = [
    aiConsent,
    backupOfferAnswered,
    checkInDraft("unsaved"),
    firstUnanswered,
    pastSuggestions,
    groundingDraft,
    healthProgress,
    helpMarkOf("conversation"),
    journalDraft("entry"),
    lastBackupDay,
    lastBreathingChoice,
    { key: "memoryBacklog", read: listBacklog },
    messageDraftOf("new"),
    messageDraftOf("conversation"),
    paymentPendingSince,
    nextRecoveryCode,
    recoveryCode,
    shownHeadlines,
    supportDraft,
    ticketOf("conversation"),
];

const scratch = mkdtempSync(path.join(tmpdir(), "moonpond-"));
afterAll(() => rmSync(scratch, { recursive: true }));

function filesOf(version) {
    const pathOf = name =>
        path.join(__dirname, `fixtures/format-${version}`, name);
    const read = name => readFileSync(pathOf(name));
    return { pathOf, read, file: JSON.parse(read("journal.json")) };
}

const storedRow = (tables, key) =>
    [...tables.app_state, ...tables.drafts].find(row => row.key === key);

describe("the files kept of today's format use", () => {
    const { pathOf, file } = filesOf(FORMAT_VERSION);

    test("every table", () => {
        const tables = Object.entries(tablesIn(pathOf("journal.db")));
        expect(tables.length).toBeGreaterThan(ENTITY_NAMES.length);
        expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([]);
    });

    test("every stored value", () => {
        const tables = tablesIn(pathOf("journal.db"));
        const keys = STORED_VALUES.map(({ key }) => key);
        expect(keys.filter(key => !storedRow(tables, key))).toEqual([]);
    });

    test("every setting", () => {
        for (const [field, value] of Object.entries(DEFAULT_SETTINGS))
            expect([value, undefined]).not.toContain(file.Settings[0][field]);
    });

    // No export has drafts. They are among the stored values above.
    test.each(IMPORTED_NAMES.filter(name => name !== "Draft"))(
        "every field of %s, in each of its states",
        name => {
            const unused = Object.entries(ENTITIES[name].schema.shape).filter(
                ([field, schema]) => {
                    const values = file[name].map(record => record[field]);
                    const states =
                        schema instanceof z.ZodEnum
                            ? schema.options
                            : [null, true, false].filter(
                                  state => schema.safeParse(state).success
                              );
                    return (
                        !values.some(Boolean) ||
                        !states.every(state => values.includes(state))
                    );
                }
            );
            expect(unused.map(([field]) => field)).toEqual([]);
        }
    );
});

describe.each(VERSIONS)("what format %d wrote opens whole", version => {
    const { pathOf, read, file } = filesOf(version);
    const code = read("recovery-code.txt").toString().trim();
    upgradeFile(file);
    const records = Object.fromEntries(
        Object.entries(file).filter(([key]) => IMPORTED_NAMES.includes(key))
    );
    /** No reply reaches another phone, so there a message under way has failed. */
    const onAnotherPhone = {
        ...records,
        Message: records.Message.map(message =>
            message.status === "sending"
                ? { ...message, status: "failed" }
                : message
        ),
    };

    test("an upgrade only adds to its records", () => {
        const asWritten = Object.entries(filesOf(version).file).filter(
            ([key]) =>
                IMPORTED_NAMES.includes(key) &&
                !REWRITTEN_KINDS[version]?.includes(key)
        );
        expect(records).toMatchObject(Object.fromEntries(asWritten));
    });

    describe("its database", () => {
        const tables = tablesIn(pathOf("journal.db"));
        let phone;
        beforeAll(async () => {
            const copy = path.join(scratch, `${version}.db`);
            copyFileSync(pathOf("journal.db"), copy);
            phone = await testContext(file.exportedAt, copy);
        });
        afterAll(() => phone.db.close());

        test("has every record and setting", async () => {
            expect(await recordsIn(phone)).toMatchObject(records);
            expect([await readSettings(phone.db)]).toMatchObject(file.Settings);
        });

        const itsValues = STORED_VALUES.filter(({ key }) =>
            storedRow(tables, key)
        );
        test.each(itsValues)("has its $key", async stored => {
            const { value } = storedRow(tables, stored.key);
            expect([await stored.read(phone.db)]).toMatchObject([
                JSON.parse(value),
            ]);
        });

        test("knows what was used, celebrated and seen", async () => {
            for (const { kind, period, used } of tables.quota_used)
                expect(await readQuotaUsed(phone.db, kind, period)).toBe(used);
            expect(await listCelebrations(phone.db)).toEqual(
                tables.celebrations.map(row => ({
                    days: row.days,
                    localDate: row.local_date,
                }))
            );
            expect(
                await findNewReport(
                    phone.db,
                    addDays(tables.weekly_reports.at(-1).week_start, 7)
                )
            ).toBeNull();
        });
    });

    test("its JSON", async () => {
        const phone = await testContext(file.exportedAt);
        await importInto(phone, read("journal.json"));

        expect(await recordsIn(phone)).toMatchObject(onAnotherPhone);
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

        expect(await recordsIn(phone)).toMatchObject(onAnotherPhone);
        const draft = await journalDraft("entry").read(phone.db);
        expect(draft?.body).toBe(version === 1 ? undefined : "a thought");
    });

    test("the check-ins of its zip, with their tags", async () => {
        const withTagNames = ({ MoodEntry, ActivityTag }) =>
            MoodEntry.map(({ tagIds, ...checkIn }) => ({
                ...checkIn,
                tags: tagIds.map(
                    id => ActivityTag.find(tag => tag.id === id).name
                ),
            }));
        const phone = await testContext(file.exportedAt);
        await importInto(phone, read("journal.zip"));

        expect(withTagNames(await recordsIn(phone))).toMatchObject(
            withTagNames(records)
        );
    });
});

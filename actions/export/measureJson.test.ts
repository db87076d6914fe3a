import fc from "fast-check";
import { seedSample } from "@/dev/sample/seedSample";
import { EVERYTHING } from "@/domain/export/scope";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { exportJson } from "@/test/builders/importing";
import { anyRecords, storeRecords } from "@/test/builders/records";
import { measureJson, sizeIfTooLargeToImport } from "./measureJson";

jest.mock("@/domain/archive/format", () => ({
    ...jest.requireActual("@/domain/archive/format"),
    MAX_FILE_BYTES: 1_000_000,
}));

async function measuredOverReal(phone, scope) {
    const real = Buffer.byteLength(await exportJson(phone, scope));
    const size = await measureJson(phone, { ...EVERYTHING, ...scope });
    return (size.messageBytes + size.otherBytes) / real;
}

test("the size is never too low, whatever the text", () =>
    fc.assert(
        fc.asyncProperty(anyRecords, fc.boolean(), async (records, notes) => {
            const phone = await testContext();
            await storeRecords(phone.db, records);
            expect(
                await measuredOverReal(phone, { notes })
            ).toBeGreaterThanOrEqual(1);
        }),
        { seed: 7, numRuns: 20 }
    ));

test("a year's size is right to within one percent", async () => {
    const phone = await testContext();
    await seedSample(phone.db, "year", "2027-01-21");
    for (const range of [null, { from: "2026-06-01", to: "2026-12-31" }]) {
        const ratio = await measuredOverReal(phone, { range });
        expect(ratio).toBeGreaterThanOrEqual(1);
        expect(ratio).toBeLessThan(1.01);
    }
});

test("only a selection that import would refuse is called too large", async () => {
    const phone = await testContext();
    await storeRecords(phone.db, {
        MoodEntry: [aCheckIn("2027-01-04", { note: "夜\n".repeat(200_000) })],
    });

    expect(await sizeIfTooLargeToImport(phone, EVERYTHING)).toBe(2);
    expect(
        await sizeIfTooLargeToImport(phone, { ...EVERYTHING, notes: false })
    ).toBeNull();
});

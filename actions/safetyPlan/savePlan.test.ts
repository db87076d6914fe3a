import { readDay } from "@/database/repositories/dayRecords";
import {
    hasSafetyPlan,
    listPlanLines,
    removeAllPlanLines,
} from "@/database/repositories/safetyPlan";
import { PLAN_WORDS } from "@/data/tools/safetyPlanWords";
import { assessRisk } from "@/domain/risk/assessRisk";
import { planOf } from "@/domain/safetyPlan/plan";
import { testContext } from "@/test/builders/context";
import {
    exportJson,
    importInto,
    previewOf,
    recordsIn,
} from "@/test/builders/importing";
import { savePlan } from "./savePlan";

const row = (text, phone = "") => ({ text, phone });
const planIn = async ({ db }) => planOf(await listPlanLines(db));
async function change(phone, parts) {
    const before = await planIn(phone);
    await savePlan(phone, { ...before, ...parts }, before);
}

test("keeps every row with a word or a number, in order, and no blank one", async () => {
    const phone = await testContext();
    await change(phone, {
        signs: [row("No sleep "), row(" "), row("=Silence")],
        people: [row("", "202 555 0143"), row("Mum"), row("Mum")],
    });
    expect(await planIn(phone)).toMatchObject({
        signs: [row("No sleep"), row("=Silence")],
        people: [row("", "202 555 0143"), row("Mum")],
        home: [],
    });
});

test("an unchanged line keeps its day in History, which shows none of its words", async () => {
    const phone = await testContext("2027-01-20T10:00");
    await change(phone, { signs: [row("No sleep"), row("Silence")] });
    phone.clock.set("2027-01-21T10:00");
    await change(phone, { signs: [row("Skipping meals"), row("No sleep")] });

    for (const localDate of ["2027-01-20", "2027-01-21"])
        expect((await readDay(phone.db, localDate)).rows).toEqual([
            {
                kind: "safetyPlan",
                record: {
                    localDate,
                    createdAt: expect.any(String),
                    localTime: expect.any(String),
                    lineCount: 1,
                },
            },
        ]);
});

test("two copies merge without losing a new line, whichever way round", async () => {
    const [first, second] = [await testContext(), await testContext()];
    let lastId = 0;
    for (const phone of [first, second])
        phone.ids = { next: () => `line-${++lastId}` };
    await change(first, {
        helps: [row("A walk")],
        people: [row("Mum", "111")],
    });
    await importInto(second, await exportJson(first));
    await change(first, {
        helps: [row("A long walk")],
        places: [row("The library")],
    });
    await change(second, {
        helps: [row("A walk with the dog")],
        places: [row("The library")],
        people: [row("Mum", "222")],
    });

    const files = [await exportJson(first), await exportJson(second)];
    await importInto(first, files[1]);
    await importInto(second, files[0]);
    await importInto(second, files[0]);

    const merged = await planIn(first);
    expect(merged).toMatchObject({
        helps: [row("A long walk"), row("A walk with the dog")],
        places: [row("The library")],
        people: [row("Mum", "222")],
    });
    expect(await planIn(second)).toEqual(merged);
});

test("a person who was taken out never comes back, in whichever order the backups are restored", async () => {
    const phone = await testContext();
    await change(phone, { people: [row("Sam", "111"), row("Mum", "222")] });
    const older = await exportJson(phone);
    await change(phone, { people: [row("Mum", "222")] });
    const newer = await exportJson(phone);
    expect(newer).not.toContain("Sam");

    const phones = [phone, await testContext(), await testContext()];
    const { summary } = await previewOf(phones[1], newer);
    expect(summary.added.SafetyPlanLine).toBe(1);
    const orders = [[older], [older, newer], [newer, older]];
    for (const [index, each] of phones.entries()) {
        for (const file of orders[index]) await importInto(each, file);
        expect((await planIn(each)).people).toEqual([row("Mum", "222")]);
    }
});

test("a deleted plan stays deleted, and out of History", async () => {
    const phone = await testContext("2027-01-20T10:00");
    await change(phone, { people: [row("Sam", "111")] });
    const older = await exportJson(phone);
    await removeAllPlanLines(phone.db);
    await importInto(phone, older);
    expect(await hasSafetyPlan(phone.db)).toBe(false);
    expect((await readDay(phone.db, "2027-01-20")).rows).toEqual([]);
});

test("half-typed lines leave nothing behind", async () => {
    const phone = await testContext();
    const before = await planIn(phone);
    for (const text of ["N", "No sl", "No sleep"])
        await savePlan(phone, { ...before, signs: [row(text)] }, before);
    expect((await recordsIn(phone)).SafetyPlanLine).toMatchObject([
        { text: "No sleep" },
    ]);
});

test("only a complete export holds it", async () => {
    const phone = await testContext();
    await change(phone, { signs: [row("A private sign")] });
    const holdsPlan = async scope =>
        (await exportJson(phone, scope)).includes("SafetyPlanLine");
    const range = { from: "2020-01-01", to: "2030-01-01" };
    expect(await holdsPlan({})).toBe(true);
    expect(await holdsPlan({ range })).toBe(false);
    expect(await holdsPlan({ notes: false })).toBe(false);
});

test("no suggested line reads as a risk", () => {
    const lines = Object.values(PLAN_WORDS).flatMap(part => part.suggestions);
    expect(lines.filter(line => assessRisk(line).level !== "none")).toEqual([]);
});

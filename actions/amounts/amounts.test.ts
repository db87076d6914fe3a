import { saveCheckIn } from "@/actions/checkIn/saveCheckIn";
import { deleteAmount, listAmounts } from "@/database/repositories/amounts";
import { findCheckIn, putCheckIn } from "@/database/repositories/moodEntries";
import { amounts } from "@/database/schema/records";
import {
    amountFormSchema,
    amountLimitsFor,
    BLANK_AMOUNT,
    READY_AMOUNTS,
    readyToPick,
} from "@/domain/amounts/amountForm";
import { anAmount } from "@/test/builders/amount";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { arrangeAmounts, saveAmount } from "./amounts";

const weight = anAmount("Weight", {
    id: 'an "odd".id',
    kind: "number",
    archived: true,
});
const checkIn = aCheckIn("2027-01-20", {
    amounts: { Coffee: 0, [weight.id]: 72.5 },
});

async function withAmounts() {
    const context = await testContext("2027-01-21T21:04");
    await context.db.insert(amounts).values([anAmount("Coffee"), weight]);
    await putCheckIn(context.db, checkIn);
    return context;
}

const namesOf = list => list.map(amount => amount.name);

test("a picked amount goes last, and is not offered again", async () => {
    const context = await withAmounts();
    await arrangeAmounts(context, [weight.id, "Coffee"]);
    await saveAmount(context, { ...READY_AMOUNTS.pain, archived: false });
    const all = await listAmounts(context.db);
    expect(namesOf(all)).toEqual(["Weight", "Coffee", "Pain"]);
    expect(namesOf(readyToPick(all))).toEqual(["Hours slept", "Energy"]);
});

test("a second amount of one name is refused", async () => {
    await expect(
        saveAmount(await withAmounts(), {
            ...BLANK_AMOUNT,
            name: "COFFEE",
            archived: false,
        })
    ).rejects.toThrow("already have");
});

test("the kind can change only to one that fits every stored value", async () => {
    const context = await withAmounts();
    await saveAmount(context, anAmount("Coffee", { kind: "scale" }));
    await expect(
        saveAmount(context, { ...weight, kind: "scale" })
    ).rejects.toThrow("has 72.5, which isn't a number from 0 to 10");
    expect(await listAmounts(context.db)).toMatchObject([
        { kind: "scale" },
        { kind: "number" },
    ]);
});

test("a deleted amount takes only its own values, and an open form cannot bring them back", async () => {
    const context = await withAmounts();
    const held = async () =>
        (await findCheckIn(context.db, checkIn.id)).amounts;
    await deleteAmount(context.db, weight.id);
    expect(await held()).toEqual({ Coffee: 0 });
    await saveCheckIn(context, { ...checkIn, note: "" });
    expect(await held()).toEqual({ Coffee: 0 });
});

test("an edit keeps the value of an archived amount", async () => {
    const context = await withAmounts();
    await saveCheckIn(context, { ...checkIn, note: "Edited" });
    expect(await findCheckIn(context.db, checkIn.id)).toMatchObject({
        amounts: checkIn.amounts,
    });
});

test("only a number keeps a unit, and an imported name may stay long", () => {
    const parse = (form, start = BLANK_AMOUNT) =>
        amountFormSchema(amountLimitsFor(start)).parse({ ...weight, ...form });
    const long = { ...weight, name: "a".repeat(40) };
    expect(parse({ unit: " kg " }).unit).toBe("kg");
    expect(parse({ unit: " " }).unit).toBeNull();
    expect(parse({ unit: "kg", kind: "hours" }).unit).toBeNull();
    expect(() => parse(long)).toThrow("up to 24");
    expect(parse(long, long).name).toBe(long.name);
});

import { checkInDraft } from "@/database/repositories/checkInDrafts";
import { listFeelingUses } from "@/database/repositories/feelings";
import { moodEntries } from "@/database/schema/records";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { changeFeeling } from "./changeFeeling";

async function withFeelings(...lists) {
    const context = await testContext("2027-01-21T21:04");
    await context.db
        .insert(moodEntries)
        .values(
            lists.map((feelings, index) =>
                aCheckIn(`2027-01-0${index + 1}`, { feelings })
            )
        );
    return context;
}

const stored = async ({ db }) =>
    (await db.select().from(moodEntries)).map(row => row.feelings);

test("a mistyped word is put right in its place, on check-ins and drafts", async () => {
    const context = await withFeelings(
        ["Tired", "Homsick", "Sad"],
        ["HOMSICK"],
        ["Sad"]
    );
    await checkInDraft("new").write(
        context.db,
        aCheckIn("2027-01-21", { feelings: ["Homsick"], note: "" })
    );
    await changeFeeling(context, { word: "Homsick", typed: 'far from "home"' });
    expect(await stored(context)).toEqual([
        ["Tired", 'Far from "home"', "Sad"],
        ['Far from "home"'],
        ["Sad"],
    ]);
    expect(await checkInDraft("new").read(context.db)).toMatchObject({
        feelings: ['Far from "home"'],
    });
});

test("a word renamed to another becomes one with it", async () => {
    const context = await withFeelings(["Anxous", "Sad", "Anxious"]);
    await changeFeeling(context, { word: "Anxous", typed: "anxious" });
    expect(await stored(context)).toEqual([["Anxious", "Sad"]]);
});

test("a word can change only its letter case, or be removed", async () => {
    const context = await withFeelings(["Fomo", "Oops"], ["Oops"]);
    await changeFeeling(context, { word: "Fomo", typed: "FOMO" });
    await changeFeeling(context, { word: "Oops", typed: null });
    expect(await stored(context)).toEqual([["FOMO"], []]);
});

test("words can be counted on the latest check-ins alone", async () => {
    const { db } = await withFeelings(["Old", "Sad"], ["Sad"], ["Sad"]);
    expect(await listFeelingUses(db, 2)).toEqual([{ word: "Sad", uses: 2 }]);
});

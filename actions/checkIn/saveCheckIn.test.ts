import {
    checkInDraft,
    listCheckInDrafts,
} from "@/database/repositories/checkInDrafts";
import {
    deleteCheckIn,
    findCheckIn,
    readCheckInSpan,
} from "@/database/repositories/moodEntries";
import {
    blankCheckIn,
    checkInFormSchema,
    noteLimitFor,
} from "@/domain/checkIn/checkInForm";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { saveCheckIn } from "./saveCheckIn";

const formFor = (localDate, fields = {}) => ({
    id: localDate,
    localDate,
    localTime: "08:00",
    mood: "good",
    intensity: 3,
    tagIds: [],
    feelings: [],
    amounts: {},
    note: "",
    ...fields,
});

test("an edit changes the score and keeps when the check-in was made", async () => {
    const context = await testContext("2027-01-21T21:04");
    await saveCheckIn(context, formFor("2027-01-21", { mood: "low" }));
    const { createdAt } = await findCheckIn(context.db, "2027-01-21");
    context.clock.advance(60_000);
    await saveCheckIn(context, formFor("2027-01-21", { mood: "okay" }));
    expect(await findCheckIn(context.db, "2027-01-21")).toMatchObject({
        moodScore: 3,
        note: null,
        createdAt,
        updatedAt: context.clock.now().toISOString(),
    });
});

test("a later day is refused, unless travel has left the check-in there", async () => {
    const context = await testContext("2027-01-22T09:00");
    await saveCheckIn(context, formFor("2027-01-22"));
    context.clock.set("2027-01-21T14:00");
    await saveCheckIn(context, formFor("2027-01-22", { note: "Landed" }));
    await expect(saveCheckIn(context, formFor("2027-01-23"))).rejects.toThrow(
        "hasn't come yet"
    );
    expect(await readCheckInSpan(context.db)).toEqual({
        from: "2027-01-22",
        to: "2027-01-22",
    });
});

test("saving or deleting a check-in uses up its own draft, and no other", async () => {
    const context = await testContext();
    const { db } = context;
    const forms = ["2027-01-19", "2027-01-20", "2027-01-21"].map(date =>
        formFor(date, { note: "Half a thought" })
    );
    const [deleted, unsaved, saved] = forms;
    await saveCheckIn(context, deleted);
    for (const form of forms) await checkInDraft(form.id).write(db, form);

    await saveCheckIn(context, saved);
    await deleteCheckIn(db, deleted.id);
    expect(await listCheckInDrafts(db)).toEqual([{ ...unsaved, isNew: true }]);
});

test.each([
    ["00:03", undefined, "2027-01-21", "00:03"],
    ["00:03", "2027-01-21", "2027-01-21", "00:03"],
    ["00:03", "2027-01-20", "2027-01-20", "23:59"],
    ["04:00", "2027-01-20", "2027-01-20", "04:00"],
])(
    "at %s, a form for %s starts on %s at %s",
    (time, date, localDate, localTime) => {
        expect(
            blankCheckIn(new Date(`2027-01-21T${time}`), date)
        ).toMatchObject({ localDate, localTime });
    }
);

test("a note holds 500 characters, and a longer imported one is never cut", () => {
    const takes = (saved, length) =>
        checkInFormSchema(noteLimitFor(saved)).safeParse(
            formFor("2027-01-21", { note: "a".repeat(length) })
        ).success;
    expect([takes(null, 500), takes(null, 501)]).toEqual([true, false]);
    expect(takes(aCheckIn("2027-01-21", { note: "a".repeat(689) }), 700)).toBe(
        true
    );
});

import { deleteCheckIn, putCheckIn } from "@/database/repositories/moodEntries";
import { milestoneWords } from "@/domain/streak/milestones";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { celebrateAfterCheckIn } from "./celebrateAfterCheckIn";

/** Checks in on a day of February, and gives the words of the celebration, if any. */
async function checkIn(context, day, mood = "good", soughtHelpAt = null) {
    const date = `2027-02-${String(day).padStart(2, "0")}`;
    context.clock.set(`${date}T09:00`);
    await putCheckIn(context.db, aCheckIn(date, { id: date, mood }));
    const reached = await celebrateAfterCheckIn(context, {
        mood,
        soughtHelpAt,
    });
    return reached && milestoneWords(reached);
}

async function afterCheckInsOn(...days) {
    const context = await testContext();
    for (const day of days) await checkIn(context, day);
    return context;
}

test("a milestone is celebrated once, even if its day is deleted and added again", async () => {
    const context = await afterCheckInsOn(1, 2);
    expect(await checkIn(context, 3)).toMatchObject({
        title: "3 days in a row",
        message: expect.stringContaining("has opened a lily"),
    });
    await deleteCheckIn(context.db, "2027-02-03");
    expect(await checkIn(context, 3)).toBeNull();
    expect(await checkIn(context, 4)).toBeNull();
});

test("it waits out an awful check-in and the crisis card, then gives the streak's real length", async () => {
    const context = await afterCheckInsOn(1, 2);
    expect(await checkIn(context, 3, "awful")).toBeNull();
    expect(
        await checkIn(context, 4, "okay", new Date("2027-02-04T08:30"))
    ).toBeNull();
    expect(await checkIn(context, 5)).toMatchObject({
        title: "5 days in a row",
        message: expect.stringContaining("3-day lily opened along the way"),
    });
});

test("a later streak announces only the lilies that it opens itself", async () => {
    const context = await afterCheckInsOn(1, 2, 3, 5, 6);
    expect(await checkIn(context, 7)).toEqual({
        hasNewLily: false,
        title: "3 days in a row",
        message: expect.not.stringContaining("lily"),
    });
    for (const day of [8, 9, 10]) await checkIn(context, day);
    expect(await checkIn(context, 11)).toMatchObject({
        hasNewLily: true,
        title: "7 days in a row",
    });
});

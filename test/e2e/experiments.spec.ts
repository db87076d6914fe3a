import { addDays } from "@/domain/dates/localDate";
import { aCheckIn } from "@/test/builders/checkIn";
import { expect, test } from "./support/test";

const FIRST_DAY = "2027-01-22";
const LAST_WEEK = [1, 2, 3, 4, 5, 6, 7].map(daysAgo =>
    aCheckIn(addDays(FIRST_DAY, -daysAgo))
);

/** Follows what Home says, and feels better on a walk day. Gives whether it was one. */
async function liveDay(app, day) {
    await app.returnAt(`${addDays(FIRST_DAY, day - 1)}T20:00`);
    await expect(app.text(`Experiment · day ${day} of 42`)).toBeVisible();
    const isWalkDay = await app.text("Today is a walk day").isVisible();
    if (isWalkDay) {
        await app.tap("Did it: Today is a walk day");
        await app.choose("Good");
    } else {
        await expect(app.text("As usual today")).toBeVisible();
        await app.tap("Okay");
    }
    await app.tap("Save check-in");
    await expect(app.button("Save check-in")).toBeHidden();
    return isWalkDay;
}

test("an experiment is lived through, outlasts Pro, and leads on to a goal", async ({
    app,
}) => {
    test.slow();
    await app.open({
        rows: { moodEntries: LAST_WEEK },
        standIns: { subscription: "pro" },
    });
    await app.goTo("Insights");
    await app.tap(/^Experiments/);
    await app.tap(/^Walk, /);
    await expect(
        app.text("It often ends without a clear answer")
    ).toBeVisible();
    await app.tap("Start tomorrow");
    await expect(app.text(/^Please confirm/)).toBeVisible();
    await app.expectAccessible();
    await app.choose(/^It's a small, everyday habit/);
    await app.tap("Start tomorrow");
    await expect(app.heading("It begins tomorrow")).toBeVisible();
    await expect(app.text(/The result opens on 5\sMarch/)).toBeVisible();
    await app.expectAccessible();

    await app.set("subscription", "lapsed");
    await app.reopen();
    // No two pairs touch, so no streak is long enough to be celebrated.
    for (const day of [3, 7, 13, 19, 27, 35, 41])
        expect(await liveDay(app, day)).not.toBe(await liveDay(app, day + 1));

    await app.returnAt("2027-03-05T08:00");
    await app.tap(/^Your result is ready/);
    await expect(app.text(/^28 days have no check-in/)).toBeVisible();
    await app.tap("Open the result");
    await expect(app.heading("Walk days were brighter")).toBeVisible();
    await expect(app.text(/so it was probably the walk/)).toBeVisible();
    await expect(app.button(/^You walked on 7 of 21 walk days/)).toBeVisible();
    await app.expectAccessible();
    await app.tap("Make it a goal");
    await expect(app.heading("New goal")).toBeVisible();

    await app.reopen();
    await app.goTo("Insights");
    await app.tap(/^Experiments/);
    await expect(app.button(/Walk days were brighter/)).toBeVisible();
    await expect(app.heading("Experiments are part of Pro")).toBeVisible();
});

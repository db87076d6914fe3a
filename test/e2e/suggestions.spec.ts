import { eachDay, lastDays } from "@/domain/dates/localDate";
import { aCheckIn } from "@/test/builders/checkIn";
import { expect, test } from "./support/test";

test("a suggestion that is done or dismissed makes way for the next", async ({
    app,
}) => {
    await app.open({
        rows: {
            moodEntries: [
                aCheckIn("2026-01-21", { note: "Snow on the bridge" }),
                aCheckIn("2027-01-19"),
            ],
        },
    });
    await expect(app.button(/^Dismiss: /)).toHaveCount(1);
    await app.expectAccessible();
    await app.tap("Fill in yesterday?, That makes 2 days in a row.");
    await app.choose("Good");
    await app.tap("Save check-in");
    await expect(app.button(/^2-day streak/)).toBeVisible();

    await app.tap("Dismiss: Keep a backup");
    await expect(app.button(/^A year ago/)).toBeVisible();
    await app.reopen();
    await expect(app.button(/^A year ago/)).toBeVisible();
    await expect(app.text("Snow on the bridge")).toBeHidden();
    await app.tap(/^A year ago/);
    await expect(app.text("Snow on the bridge")).toBeVisible();
    await app.tap("Back");
    await expect(app.button(/^2-day streak/)).toBeVisible();
    await expect(app.button(/^Dismiss: /)).toBeHidden();
});

test("a draft waits on Home until it is saved", async ({ app }) => {
    await app.open();
    await app.goTo("Journal");
    await app.tap("Write");
    await app.field("Entry").fill("Half a thought");
    await app.tap("Back");
    await app.goTo("Home");
    await app.tap(/^Finish your entry/);
    await expect(app.field("Entry")).toHaveValue("Half a thought");
    await app.tap("Save entry");
    await expect(app.button(/^0-day streak/)).toBeVisible();
    await expect(app.button(/^Dismiss: /)).toBeHidden();
});

test("after a hard fortnight, Home suggests a doctor or counsellor on one day", async ({
    app,
}) => {
    const days = eachDay(lastDays(10, "2027-01-21"));
    await app.open({
        rows: { moodEntries: days.map(day => aCheckIn(day, { mood: "low" })) },
    });
    await app.tap(/^A hard two weeks/);
    await expect(app.text("Where to start")).toBeVisible();
    await app.expectAccessible();
    await app.tap("Back");

    await app.setTime("2027-01-22T09:00");
    await app.reopen();
    await expect(app.button(/^10-day streak/)).toBeVisible();
    await expect(app.button(/^Dismiss: /)).toBeHidden();
});

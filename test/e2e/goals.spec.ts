import { aCheckIn } from "@/test/builders/checkIn";
import type { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/test";

const HABIT = "Phone out of the bedroom";

async function chooseOption(app: AppDriver, option: RegExp) {
    await app.tap("Goal options");
    await app.tap(option);
}

test("without Pro, an entry becomes a goal that check-ins tick, week after week", async ({
    app,
}) => {
    await app.open({
        time: "2027-01-21T21:04",
        rows: { moodEntries: [aCheckIn("2027-01-18")] },
    });
    await app.goTo("Journal");
    await app.choose("Goals");
    await app.tap("Write");
    await app.field(/^Title/).fill(`${HABIT}, two nights`);
    await app.field("Entry").fill("The charger goes in the kitchen.");
    await app.tap("Make it a weekly goal");
    await app.tap("Start goal");
    await expect(app.text("Choose “At least” or “At most”.")).toBeVisible();
    await app.choose("At least");
    await app.expectAccessible();
    await app.tap("Start goal");
    await expect(app.heading("None so far this week")).toBeVisible();
    await app.tap("Back");
    await expect(app.button(/^Phone.*At least 2 days a week/)).toBeVisible();
    await app.tap("Save entry");

    // With no check-in yet, Did it opens one with the tag first and chosen.
    await app.goTo("Home");
    await app.tap(`Did it: ${HABIT}`);
    const firstTag = app.role("group", "Tags").getByRole("checkbox").first();
    await expect(firstTag).toHaveAccessibleName(HABIT);
    await expect(firstTag).toBeChecked();
    await app.choose("Good");
    await app.tap("Save check-in");

    // With one, it adds the tag.
    await app.returnAt("2027-01-22T20:00");
    await app.tap(/Okay/);
    await app.tap("Save check-in");
    await expect(app.text("Goal · 1 of 2 this week")).toBeVisible();
    await app.tap(`Did it: ${HABIT}`);
    await app.tap("Undo");
    await app.tap(`Did it: ${HABIT}`);
    await expect(app.button(`Did it: ${HABIT}`)).toBeHidden();

    await app.returnAt("2027-01-26T20:00");
    await app.goTo("Journal");
    await app.expectAccessible();
    await app.tap(/^Phone.*Last week, kept/);
    await chooseOption(app, /^Change/);
    await app.tap("More days");
    await app.tap("Save goal");
    await expect(app.text("At least 3 days a week").last()).toBeVisible();
    await expect(app.button(/Kept · 2 of 2 days/)).toBeVisible();
    await app.expectAccessible();

    await chooseOption(app, /^Pause/);
    await app.tap("Resume");
    await chooseOption(app, /^End/);
    await app.tap("End goal");
    await expect(app.heading("This goal has ended")).toBeVisible();
    await app.tap("Back");
    await expect(app.button("1 ended goal")).toBeVisible();
});

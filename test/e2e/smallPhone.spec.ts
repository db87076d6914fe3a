import { BODY_LIMIT } from "@/domain/journal/journalForm";
import { aCheckIn } from "@/test/builders/checkIn";
import { PHONE } from "./support/browser";
import { expect, test } from "./support/test";

test.use({ viewport: { width: 320, height: 568 } });

test("a tall field's error stays in view until it is put right", async ({
    app,
}) => {
    await app.open();
    await app.goTo("Journal");
    await app.tap("Write");
    await app.field("Entry").fill("word ".repeat(BODY_LIMIT / 5 + 1));
    await app.tap("Save entry");

    const error = app.text(/^An entry holds up to/);
    await expect(error).toBeInViewport({ ratio: 1 });
    await app.field("Title").scrollIntoViewIfNeeded();
    await expect(error).toBeInViewport({ ratio: 1 });

    await app.field("Entry").fill("Shorter.");
    await expect(error).toBeHidden();
});

test("an empty or failed tab shows its button without scrolling", async ({
    app,
}) => {
    await app.open();
    await app.goTo("Journal");
    await expect(app.button("Write")).toBeInViewport({ ratio: 1 });

    await app.set("databaseFault", "read");
    await app.returnAt("2027-01-22T09:00");
    await app.goTo("Insights");
    await expect(app.button("Try again")).toBeInViewport({ ratio: 1 });
});

test("a failed save at the foot of the sleep diary is seen", async ({
    app,
}) => {
    await app.open();
    await app.goTo("Tools");
    await app.tap(/^Insomnia, /);
    await app.tap(/^Sleep diary/);
    await app.set("databaseFault", "write");
    await app.choose("I dozed off");
    await expect(app.text("This night wasn't saved")).toBeInViewport();
});

test("the toast after a save is clear of the journal's button", async ({
    app,
}) => {
    await app.open();
    await app.goTo("Journal");
    await app.tap("Write");
    await app.field("Entry").fill("A slow walk home.");
    await app.tap("Save entry");
    const toast = app.page
        .getByRole("status")
        .filter({ hasText: "Entry saved" });
    await expect(async () => {
        const { y, height } = await toast.boundingBox();
        expect(y + height).toBeLessThan(
            (await app.button("Write").boundingBox()).y
        );
    }).toPass({ intervals: [100] });
});

test("on a common phone, Home shows a new report without scrolling", async ({
    app,
    page,
}) => {
    await page.setViewportSize(PHONE.viewport);
    await app.open({
        rows: { moodEntries: [aCheckIn("2027-01-12")] },
        standIns: { subscription: "pro" },
    });
    await expect(app.button(/^Your weekly report/)).toBeInViewport({
        ratio: 1,
    });
});

test("a calendar that is still loading does not pass for an empty one", async ({
    app,
    page,
}) => {
    await app.open({ rows: { moodEntries: [aCheckIn("2026-12-12")] } });
    await app.tap("History");
    await app.text("No check-in yet today").waitFor();
    // SQLite runs in a worker, which now hears nothing.
    await page.evaluate(() => {
        Worker.prototype.postMessage = () => {};
    });

    await app.tap("Previous month");
    await expect(
        app.role("radiogroup", "Days").getByRole("progressbar")
    ).toBeInViewport();
    await expect(app.role("radio", /December/)).toHaveCount(0);

    await app.choose("Year");
    await expect(app.role("progressbar", "Loading")).toBeInViewport();
    await expect(app.button(/no check-ins/)).toHaveCount(0);
});

test("the frog's words are clear of the longest greeting at every width", async ({
    app,
    page,
}) => {
    await app.open({ time: "2027-09-29T14:00" });
    const words = app.text("lights a firefly").locator("..");
    for (const width of [320, 360, 375, 384]) {
        await page.setViewportSize({ width, height: 568 });
        await app.reopen();
        const bubble = await words.boundingBox();
        const { y, height } = await app.heading("Good afternoon").boundingBox();
        expect(y + height).toBeLessThan(bubble.y);
    }
});

test("the renewal terms come before the button that buys", async ({ app }) => {
    await app.open();
    await app.tap("Settings");
    await app.tap(/Free plan/);
    const button = await app.button("Continue").boundingBox();
    const terms = await app.text(/^Renews at/).boundingBox();
    expect(terms.y).toBeLessThan(button.y);
});

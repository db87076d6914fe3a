import { aCheckIn } from "@/test/builders/checkIn";
import { expect, test } from "./support/test";

/**
 * Taps twice, 150 ms apart, on the named button or where the pointer is. The
 * clock is stopped, so that a slow machine taps as fast as a finger.
 */
async function doubleTap(app, name?, between?) {
    const { page } = app;
    if (name) await app.button(name).hover();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(150);
    await between?.();
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test("the second half of a double tap presses nothing", async ({
    app,
    page,
}) => {
    await app.open();

    await app.tap("Good");
    await app.tap(/Change the day/);
    await doubleTap(app, "Done");
    // The sheet's backdrop, over the form's Close.
    await app.tap(/Change the day/);
    await app.button("Done").hover();
    await page.mouse.move(32, 32);
    await doubleTap(app);
    await doubleTap(app, "Save check-in");
    await app.tap("History");
    await expect(app.button(/^Edit /)).toHaveCount(1);

    await app.tap("Search");
    await doubleTap(app, "Back");
    // A pager is meant to be tapped quickly.
    await doubleTap(app, "Previous month");
    await expect(app.text("Nov 2026")).toBeVisible();

    await app.tap("Back");
    await app.goTo("Tools");
    await app.tap(/^Come back to the room/);
    await doubleTap(app, "Next");
    await expect(app.heading(/you can feel$/)).toBeVisible();
});

test("a double tap neither closes the sheet that it opens nor moves a slider behind the backdrop", async ({
    app,
    page,
}) => {
    // Tall enough for the sheet to end below the slider.
    await page.setViewportSize({ width: 390, height: 1100 });
    await app.open();
    await app.tap("Good");
    const slider = app.role("slider", "How strongly?");
    const { x, y } = await slider.boundingBox();

    await doubleTap(app, /Change the day/);
    await app.button("Done").hover();
    await page.mouse.move(x + 10, y + 20);
    await doubleTap(app);
    await expect(app.button("Done")).toBeHidden();
    await app.tap("Save check-in");
    await app.tap("History");
    await expect(app.text("Intensity 3")).toBeVisible();
});

test("a double tap on a bin does not answer the question that it opens", async ({
    app,
    page,
}) => {
    await app.open({ rows: { moodEntries: [aCheckIn("2027-01-21")] } });
    await app.tap("History");
    const bin = await app.button(/^Delete /).boundingBox();
    await app.tap(/^Delete /);
    const answer = await app.button("Delete").boundingBox();
    await app.tap("Keep it");

    // The dialog is centred, so this height puts its Delete over the bin.
    const { width, height } = page.viewportSize();
    await page.setViewportSize({
        width,
        height: Math.round(height + 2 * (bin.y - answer.y)),
    });
    await page.mouse.move(bin.x + 8, bin.y + 22);
    await doubleTap(app, null, async () => {
        await expect(
            app.button("Delete").and(page.locator(":hover"))
        ).toBeVisible();
    });
    await app.reopen();
    await expect(app.text(/^Feeling .* today/)).toBeVisible();
});

test("a quick tap on a neighbouring button counts", async ({ app, page }) => {
    await app.open({ rows: { moodEntries: [aCheckIn("2027-01-20")] } });
    await app.tap("History");
    const wednesday = app.role("radio", /^Wednesday 20 January/);
    await app.role("radio", /^Tuesday 19 January/).hover();
    const { x, y, width, height } = await wednesday.boundingBox();

    await doubleTap(app, null, () =>
        page.mouse.move(x + width / 2, y + height / 2)
    );
    await expect(wednesday).toBeChecked();
});

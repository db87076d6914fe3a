import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { aCheckIn } from "@/test/builders/checkIn";
import { expect, test } from "./support/test";

const moodEntries = [
    aCheckIn("2024-09-28", { mood: "great", note: "Swam in the lake" }),
    aCheckIn("2026-12-24", {
        mood: "low",
        note: "Missed the LAKE",
        tagIds: [BUILT_IN_TAGS.work.id],
    }),
    aCheckIn("2027-01-20", { mood: "low" }),
];

test.use({ timezoneId: "America/Los_Angeles" });

test("History turns by a swipe, jumps by the wheels, and opens a month from the year", async ({
    app,
    page,
}) => {
    await app.open({ rows: { moodEntries } });
    await app.tap("History");
    await app.role("radio", /^Monday 11 January/).hover();
    await page.mouse.down();
    const { y } = await app.role("radio", /^Monday 11 January/).boundingBox();
    await page.mouse.move(330, y + 30, { steps: 8 });
    await page.mouse.up();
    await expect(
        app.role("radio", "Thursday 24 December 2026, low")
    ).toBeVisible();

    await app.tap(/Jump to another month/);
    await app.role("slider", "Year").click({ position: { x: 60, y: 20 } });
    await app.tap("Show December 2024");
    await app.choose("Year");
    await app.expectAccessible();
    await app.tap("September: 1 day, great on average");
    await expect(
        app.role("radio", "Saturday 28 September 2024, great")
    ).toBeChecked();
    await expect(app.text("Swam in the lake")).toBeVisible();
});

test("search narrows by note, mood and tag", async ({ app }) => {
    await app.open({ rows: { moodEntries } });
    await app.tap("History");
    await app.tap("Search check-ins");
    const results = app.button(/^Edit /);
    await expect(results).toHaveCount(3);
    await app.field("Search notes").fill("lake");
    await expect(results).toHaveCount(2);
    await app.choose("Great");
    await expect(results).toHaveCount(1);
    await app.expectAccessible();
    await app.tap("Filter by tag");
    await app.choose("Work");
    await app.tap("Done");
    await expect(app.heading("No check-ins match")).toBeVisible();
    await app.choose("Low");
    await expect(app.text("Missed the LAKE")).toBeVisible();
});

for (const [locale, firstDay] of [
    ["en-US", "Sunday 17"],
    ["en-DE", "Monday 18"],
]) {
    test.describe(locale, () => {
        test.use({ locale });

        test(`the week starts on ${firstDay}`, async ({ app }) => {
            await app.open();
            await app.tap("History");
            await app.choose("Week");
            await expect(
                app.role("radio", /January/).first()
            ).toHaveAccessibleName(`${firstDay} January, no check-in`);
        });
    });
}

test("a new search starts at its first match", async ({ app, page }) => {
    await app.open({ sample: "season" });
    await app.tap("History");
    await app.tap("Search check-ins");
    const filters = app.button(/^Filter by tag/);
    await app
        .button(/^Edit /)
        .first()
        .hover();
    await page.mouse.wheel(0, 900);
    await expect(filters).not.toBeInViewport();
    await page.getByLabel("Search notes").fill("e");
    await expect(filters).toBeInViewport();
});

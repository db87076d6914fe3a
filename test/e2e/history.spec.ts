import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { aCheckIn } from "@/test/builders/checkIn";
import { aFullDay } from "@/test/builders/fullDay";
import { anEntry } from "@/test/builders/journalEntry";
import { expect, test } from "./support/test";

const moodEntries = [
    aCheckIn("2024-09-28", { mood: "great", note: "Swam in the lake" }),
    aCheckIn("2026-12-24", {
        mood: "low",
        note: "Missed the LAKE",
        feelings: ["Lonely"],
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
    await app.tap("Search");
    const results = app.button(/^Edit /);
    await expect(results).toHaveCount(3);
    await app.field("Search check-ins and entries").fill("lake");
    await expect(results).toHaveCount(2);
    await app.choose("Great");
    await expect(results).toHaveCount(1);
    await app.expectAccessible();
    await app.tap("Filter by tag");
    await app.choose("Work");
    await app.tap("Done");
    await expect(app.heading("Nothing matches")).toBeVisible();
    await app.choose("Low");
    await expect(app.text("Missed the LAKE")).toBeVisible();
});

test("one search finds check-ins and entries, counts their days and leads to each", async ({
    app,
}) => {
    const journalEntries = [anEntry("2026-12-02", { body: "By the Läke" })];
    await app.open({ rows: { moodEntries, journalEntries } });
    await app.goTo("Journal");
    await app.tap("Search");
    await app.field("Search check-ins and entries").fill("lake");
    await expect(app.heading("3 days from Sep 2024 to Dec 2026")).toBeVisible();
    await expect(app.text("Läke")).toBeVisible();
    await app.tap("Filter by dates");
    await app.choose("December 2026");
    await expect(app.text("1 check-in and 1 entry")).toBeVisible();
    await app.tap("Filter by feeling");
    await app.choose("Lonely");
    await app.tap("Done");
    await expect(app.heading("1 day in December 2026")).toBeVisible();
    await app.tap(/Open the whole day/);
    await expect(
        app.role("radio", "Thursday 24 December 2026, low")
    ).toBeChecked();
});

test.describe("a day", () => {
    // The builder gives its times in the test runner's zone.
    test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

    test("opens each of its records, and an entry can be moved out of it", async ({
        app,
    }) => {
        await app.open({ rows: aFullDay("2027-01-13") });
        await app.tap("History");
        await app.choose(/^Wednesday 13 January, /);
        await expect(app.text("3 coffees")).toBeVisible();
        await app.expectAccessible();
        for (const [row, shown] of [
            [/^Sleep diary/, /Sleep diary|13.January/],
            [/^Steady breathing, 3 minutes/, "3:00"],
            [/Dread went from 80 to 45/, "dread"],
            [/^After the meeting/, "Line 8."],
        ]) {
            await app.tap(row);
            await expect(app.heading("History")).toBeHidden();
            await expect(app.text(shown).first()).toBeVisible();
            await app.tap("Back");
        }

        await app.tap(/^Three small things/);
        await app.tap("Edit");
        await app.tap("13 Jan 2027. Change the day");
        await expect(app.role("radio", /^Friday 22 January/)).toBeDisabled();
        await app.choose(/^Monday 4 January, /);
        await app.tap("Save entry");
        await app.button("Edit").waitFor();
        await app.tap("Back");
        await app.choose("Monday 4 January, no check-in, but other records");
        await expect(app.text("Written on 13 Jan 2027")).toBeVisible();
    });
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

test("results are read as they are drawn after scrolling, and a new search starts at its first match", async ({
    app,
    page,
}) => {
    await app.open({ sample: "season" });
    await app.tap("History");
    await app.tap("Search");
    const filters = app.button(/^Filter by tag/);
    await app
        .button(/^Edit /)
        .first()
        .hover();
    const days = app.button(/Open the whole day/);
    for (const distance of [900, 900, 900, -1300]) {
        const before = await days.allTextContents();
        await page.mouse.wheel(0, distance);
        await expect.poll(() => days.allTextContents()).not.toEqual(before);
        const tops = await days.evaluateAll(links =>
            links.map(link => link.getBoundingClientRect().top)
        );
        expect(tops).toEqual(tops.toSorted((a, b) => a - b));
    }
    await expect(filters).not.toBeInViewport();
    await page.getByLabel("Search check-ins and entries").fill("e");
    await expect(filters).toBeInViewport();
});

import { addDays } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { aCheckIn } from "@/test/builders/checkIn";
import { readJson, readTables, unzip } from "@/test/builders/exportFiles";
import { aVisitor } from "@/test/builders/visitor";
import { expect, test } from "./support/test";
import {
    downloadAfter,
    openYourData,
    SMALL_DIARY_ROWS,
    watchDownloads,
} from "./support/yourData";

const PRO = { subscription: "pro" };

test("acceptance 10: the JSON export holds three check-ins with all their fields", async ({
    app,
}) => {
    const { work, sleep } = BUILT_IN_TAGS;
    const moodEntries = [
        aCheckIn("2027-01-19"),
        aCheckIn("2027-01-20", {
            mood: "low",
            intensity: 4,
            tagIds: [work.id, sleep.id],
        }),
        aCheckIn("2027-01-21", {
            mood: "great",
            note: 'Snow, "at last" ❄️\nSo quiet',
        }),
    ];
    await app.open({ rows: { moodEntries }, standIns: PRO });
    await openYourData(app);
    await expect(
        app.button("Everything is included, 3 check-ins")
    ).toBeVisible();
    await app.expectAccessible();

    await app.choose(/JSON/);
    await app.page.context().setOffline(true);
    const file = await downloadAfter(app, "Export");

    expect(file.name).toBe("moonpond-export-2027-01-21.json");
    expect(readJson(file.bytes).MoodEntry).toEqual(moodEntries);
});

test("a therapist gets the moods of chosen dates, and nothing that was written", async ({
    app,
}) => {
    await app.open({
        rows: SMALL_DIARY_ROWS,
        standIns: PRO,
        time: "2027-01-14T10:00",
    });
    await openYourData(app);
    await app.tap(/^Everything is included/);
    await app.choose("Moods and tags only");
    await expect(
        app.role("checkbox", "Coach conversations, 1")
    ).not.toBeChecked();
    await app.expectAccessible();
    await app.tap("Done");

    await app.choose("Choose dates");
    await app.role("slider", "To day").press("ArrowLeft");
    await app.role("slider", "To day").press("ArrowLeft");
    await app.expectAccessible();
    await app.tap("Done");
    await expect(app.button("17 Oct 2026 to 12 Jan 2027")).toBeVisible();
    await expect(
        app.button("Check-ins only, without notes, 5 check-ins")
    ).toBeVisible();

    const { name, bytes } = await downloadAfter(app, "Export");
    const tables = await readTables(bytes);
    expect(name).toBe("moonpond-selection-2027-01-14.zip");
    expect(Object.keys(tables)).toEqual([
        "TagGroup",
        "ActivityTag",
        "Amount",
        "MoodEntry",
        "Daily",
    ]);
    expect(tables.MoodEntry.map(row => row.mood)).toEqual([
        "great",
        "great",
        "okay",
        "okay",
        "low",
    ]);
    expect(JSON.stringify(await unzip(bytes))).not.toContain("private");
});

test("a free user is told what export is, and keeps import and backup", async ({
    app,
}) => {
    await app.open();
    await openYourData(app);

    await expect(app.heading("Export is part of Pro")).toBeVisible();
    await expect(app.button("Export")).toBeHidden();
    await expect(app.button(/^Import a file/)).toBeVisible();
    await expect(app.button("Back up, No backup yet")).toBeVisible();
    await app.expectAccessible();
});

test("after a lapse, export works to the end of the last day shown", async ({
    app,
}) => {
    await app.open({
        rows: SMALL_DIARY_ROWS,
        standIns: { subscription: "lapsed" },
    });
    await openYourData(app);
    await expect(
        app.text("Your last day to export is 15 February 2027")
    ).toBeVisible();

    await app.returnAt("2027-02-15T23:30");
    const { bytes } = await downloadAfter(app, "Export");
    expect((await readTables(bytes)).MoodEntry).toHaveLength(6);

    await app.returnAt("2027-02-16T00:01");
    await expect(app.heading("Export is part of Pro")).toBeVisible();
});

test("a failed export says so, and can be tried again", async ({ app }) => {
    // Today's visitor has come. A write in the background would have the counts read again, and fail first.
    const visitors = [aVisitor("snail", "2027-01-21")];
    await app.open({ rows: { ...SMALL_DIARY_ROWS, visitors }, standIns: PRO });
    await openYourData(app);
    await expect(app.button(/and 8 other records/)).toBeVisible();

    await app.page.setViewportSize({ width: 320, height: 568 });
    await app.set("databaseFault", "read");
    await app.tap("Export");
    await expect(app.text("The file couldn't be made")).toBeInViewport({
        ratio: 1,
    });

    await app.set("databaseFault", "none");
    await downloadAfter(app, "Export");
    await expect(app.text("The file couldn't be made")).toBeHidden();
});

test("with the lock on, an export stops when the app is left", async ({
    app,
}) => {
    const moodEntries = Array.from({ length: 1500 }, (_, daysAgo) =>
        aCheckIn(addDays("2027-01-01", -daysAgo))
    );
    await app.open({
        rows: { moodEntries },
        settings: { lockEnabled: true },
        standIns: PRO,
    });
    const downloads = watchDownloads(app);
    await openYourData(app);

    // Inside the page, so that the export cannot finish first.
    await app.page.evaluate(() =>
        new MutationObserver((_, observer) => {
            if (!document.querySelector('[aria-label="Making your file"]'))
                return;
            observer.disconnect();
            Object.defineProperty(document, "visibilityState", {
                value: "hidden",
                configurable: true,
            });
            document.dispatchEvent(new Event("visibilitychange"));
        }).observe(document.body, { childList: true, subtree: true })
    );
    await app.tap("Export");
    await app.page.waitForFunction(() => document.visibilityState === "hidden");
    await app.setVisibility("visible");

    await expect(app.text("Stopped. No file was made.")).toBeVisible();
    expect(downloads).toEqual([]);
});

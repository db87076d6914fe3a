import { eachDay, lastDays } from "@/domain/dates/localDate";
import { aCheckIn } from "@/test/builders/checkIn";
import { AppDriver } from "./support/AppDriver";
import { CONSENTED, openChat, say, wholeReplies } from "./support/coach";
import { openImport, previewTable } from "./support/importing";
import { killMidway } from "./support/killing";
import { expect, test } from "./support/test";

test.describe("killed in the middle of", () => {
    test("a check-in, the note comes back and is saved once", async ({
        app,
        page,
    }) => {
        await app.open();
        await app.tap("Good");
        await app.field("Note").fill("Swam before work");
        await killMidway(page, 'insert into "mood_entries"', () =>
            app.tap("Save check-in")
        );

        await app.tap("Good");
        await expect(app.field("Note")).toHaveValue("Swam before work");
        await app.tap("Save check-in");
        await app.tap("History");
        await expect(app.button(/^Edit /)).toHaveCount(1);
    });

    test("an entry, the draft comes back and no free entry is spent", async ({
        app,
        page,
    }) => {
        await app.open();
        await app.goTo("Journal");
        await app.tap("Write");
        await app.field("Entry").fill("A quiet evening");
        await killMidway(page, 'insert into "journal_entries"', () =>
            app.tap("Save entry")
        );

        await app.goTo("Journal");
        await expect(app.text(/^5 of 5 /)).toBeVisible();
        await app.tap(/Draft\. A quiet evening/);
        await app.tap("Save entry");
        await expect(app.text(/^4 of 5 /)).toBeVisible();
        await expect(app.button(/A quiet evening/)).toHaveCount(1);
    });

    test("an import, nothing is added and it can be run again", async ({
        app,
        page,
    }) => {
        const days = eachDay(lastDays(900, "2027-01-20"));
        async function importDays() {
            await openImport(app);
            await previewTable(app, `date,mood\n${days.join(",4\n")},4`);
            await expect(app.heading("900 check-ins to add")).toBeVisible();
            await app.tap("Import");
        }
        await app.open();
        await killMidway(page, 'insert into "mood_entries"', importDays);

        await expect(app.text("No check-ins yet")).toBeVisible();
        await importDays();
        await app.tap("Done");
        await expect(app.text("900-day streak")).toBeVisible();
    });

    test("a migration, the next launch finishes it", async ({ app, page }) => {
        await killMidway(page, "CREATE TABLE stale_weeks", () =>
            page.goto("/")
        );

        await app.tap("I understand");
        await app.tap("Not now");
        await app.tap("Turn on the lock");
        await app.tap("Good");
        await app.tap("Save check-in");
        await expect(app.text("1-day streak")).toBeVisible();
    });

    test("storing a reply, the message can be sent again", async ({
        app,
        page,
    }) => {
        await app.open({ rows: CONSENTED });
        await openChat(app);
        // Only a reply settles the messages that are being sent.
        await killMidway(page, 'and "messages"."status" = ?', () =>
            say(app, "Hello there")
        );

        await openChat(app, /^Hello there, Today, No reply/);
        await app.tap("Retry");
        await expect(wholeReplies(app)).toHaveCount(1);
        await app.tap("Back");
        await expect(app.text(/^9 of 10 /)).toBeVisible();
    });
});

// Without the `app` fixture, because React reports the crash to the console.
test("a screen that crashes leaves help and a way back, and the rest works", async ({
    page,
}) => {
    const app = new AppDriver(page);
    await app.open({
        rows: { moodEntries: [aCheckIn("2027-01-20", { tagIds: 7 })] },
    });
    await app.tap("History");
    await app.choose(/^Wednesday 20 January/);
    await expect(app.heading("Something went wrong")).toBeVisible();
    await app.expectAccessible();
    await app.tap("Crisis help");
    await expect(app.button(/^Call 911/)).toBeVisible();
    await app.tap("Close");

    await app.tap("Back");
    await app.openCrisisHelp();
    await expect(app.button(/^Call 911/)).toBeVisible();
});

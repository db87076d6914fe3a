import { readFileSync } from "node:fs";
import { join } from "node:path";
import { sealBackup } from "@/test/builders/backup";
import { eachDay, lastDays } from "@/domain/dates/localDate";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { exportJson } from "@/test/builders/importing";
import { storeRecords } from "@/test/builders/records";
import { openImport, pickFile, previewTable } from "./support/importing";
import { expect, test } from "./support/test";

const TEN_DAYS = eachDay(lastDays(10, "2027-01-20"));
const TEN_DAY_TABLE = ["date,mood", ...TEN_DAYS.map(day => `${day},4`)].join(
    "\n"
);

const fixture = (name: string) =>
    readFileSync(join(__dirname, "../fixtures/imports", name));

test("ten imported days carry on the streak at once, with no celebration", async ({
    app,
}) => {
    await app.open();
    await openImport(app);
    await app.expectAccessible();
    await previewTable(app, TEN_DAY_TABLE);
    await expect(app.text("11 Jan 2027 to 20 Jan 2027")).toBeVisible();
    await app.tap("Import");
    await expect(app.text("Added 10 check-ins.")).toBeVisible();
    await app.expectAccessible();
    await app.tap("Done");
    await expect(app.text("10-day streak")).toBeVisible();

    await app.tap("Good");
    await app.tap("Save check-in");
    await expect(app.text("11-day streak")).toBeVisible();

    await openImport(app);
    await previewTable(app, TEN_DAY_TABLE);
    await expect(app.heading("Nothing new to add")).toBeVisible();
    await expect(app.text("7 days in a row")).toHaveCount(0);
});

test("replaces a day's check-in if asked, and Your data gives it back", async ({
    app,
}) => {
    await app.open();
    await openImport(app);
    await previewTable(app, TEN_DAY_TABLE);
    await app.tap("Import");
    await app.tap("Done");

    await openImport(app);
    await previewTable(app, "date,mood\n2027-01-20,2");
    await expect(app.heading("1 check-in to add")).toBeVisible();
    await app.choose(/^Replace mine/);
    await expect(app.heading("1 check-in to replace")).toBeVisible();
    await app.tap("Import");
    await app.heading("Your history is here").waitFor();
    await app.tap("Back");

    await app.tap(/Replaced 1 check-in/);
    await expect(app.text(/that it replaced will come back/)).toBeVisible();
    await app.expectAccessible();
    await app.tap("Remove it");
    await expect(app.button(/Replaced 1 check-in/)).toHaveCount(0);
    await expect(app.button(/Added 10 check-ins/)).toBeVisible();
});

test("asks about four mood names, keeps all seven rows, and can undo", async ({
    app,
}) => {
    await app.open();
    await openImport(app);
    await pickFile(app, fixture("daylio-custom-moods.csv"));
    await expect(app.button("4 left to match")).toBeDisabled();
    await app.expectAccessible();
    const faces = {
        foggy: "Low",
        Sparkly: "Great",
        "can’t complain": "Okay",
        okay: "Good",
    };
    for (const [name, face] of Object.entries(faces))
        await app
            .role("radiogroup", name)
            .getByRole("radio", { name: face })
            .click();
    await app.tap("Continue");
    await expect(app.heading("7 check-ins to add")).toBeVisible();

    await app.tap("Back");
    await app.tap("Continue");
    await expect(
        app.role("img", /1 great, 2 good, 3 okay.* 1 low/)
    ).toBeVisible();
    await app.tap("Import");
    await expect(app.text("Added 7 check-ins.")).toBeVisible();

    await app.tap("Undo this import");
    await previewTable(app, "date,time,mood\n2021-06-06,22:00,2");
    await expect(app.heading("1 check-in to add")).toBeVisible();
});

test("explains a wrong file, skipped rows and a failed write", async ({
    app,
}) => {
    await app.open();
    await openImport(app);
    await pickFile(app, Buffer.from("\uFEFFdate,mood", "utf16le"));
    await expect(app.text(/save it as “CSV UTF-8”/)).toBeVisible();
    await app.tap("OK");

    await pickFile(app, fixture("daylio-damaged.csv"));
    await app.tap("Continue");
    await expect(app.heading("3 check-ins to add")).toBeVisible();
    await expect(app.text(/^Row \d/)).toHaveText([
        "Row 4: the date can't be read",
        "Row 5: there is no mood",
        "Row 8: there is no mood",
    ]);
    await app.expectAccessible();

    await app.set("databaseFault", "write");
    await app.tap("Import");
    await expect(app.text(/Nothing has changed/)).toBeVisible();
    await app.tap("OK");
    await app.set("databaseFault", "none");
    await app.tap("Import");
    await expect(app.text("Added 3 check-ins.")).toBeVisible();
});

test("asks whether the day or the month comes first", async ({ app }) => {
    await app.open();
    await openImport(app);
    await pickFile(app, "Date;Mood\n03/04/2024;5\n03/05/2024;2");
    await app.tap("Looks right");
    await expect(app.button("Continue")).toBeDisabled();
    await app.expectAccessible();
    await app.choose(/^The month/);
    await app.tap("Continue");
    await app.heading("Match your moods").waitFor();
    await app.tap("Continue");
    await expect(app.heading("2 check-ins to add")).toBeVisible();
    await expect(app.text("4 Mar 2024 to 5 Mar 2024")).toBeVisible();

    await app.tap(/^The month comes first/);
    await app.choose(/^The day/);
    await expect(app.button(/^The day comes first/)).toBeVisible();
    await expect(app.text("3 Apr 2024 to 3 May 2024")).toBeVisible();
});

test("every proposal for a table can be changed, and the preview names what stays behind", async ({
    app,
}) => {
    await app.open();
    await openImport(app);
    await pickFile(
        app,
        [
            "Datum;Stimmung;Mit;Gewicht;KW",
            "14.03.2024;9;Ana/Ben;71,5;11",
            "15.03.2024;2;Ana/Ben;71;11",
            "16.03.2024;1;Ana;72;11",
            "17.03.2024;krank;;72;11",
        ].join("\n")
    );
    await expect(app.button(/^Stimmung, Mood, 1 to 10/)).toBeVisible();
    await app.expectAccessible();
    await app.tap(/^Mit, Tags, Not split/);
    await app.choose("Slashes");
    await expect(app.text("This gives “Ana” and “Ben”.")).toBeVisible();
    await app.expectAccessible();
    await app.tap("Done");
    await app.tap(/^Gewicht, An amount/);
    await app.choose("Leave out");
    await app.tap("Done");
    await app.tap("Looks right");

    await app.choose("1 is best");
    await app.role("checkbox", "Skip krank").click();
    await app.expectAccessible();
    await app.tap("Continue");
    await expect(app.role("img", /2 great.* 1 awful/)).toBeVisible();
    await expect(app.text("“Gewicht”")).toBeVisible();
    await expect(app.text("“KW”")).toBeVisible();
    await expect(
        app.text("Row 5: its mood is set to be skipped")
    ).toBeVisible();
});

test("restores a backup with its code from the welcome screen", async ({
    app,
}) => {
    const oldPhone = await testContext();
    await storeRecords(oldPhone.db, {
        MoodEntry: TEN_DAYS.map(day => aCheckIn(day)),
    });
    const json = Buffer.from(await exportJson(oldPhone));

    await app.open({ fresh: true });
    await app.tap("Import or restore");
    await pickFile(app, await sealBackup(json, "0123456789ABCDEFGHJKMNPQ"));
    await app.field("Recovery code").fill("Z".repeat(24));
    await app.tap("Open the backup");
    await expect(app.text(/doesn't open this backup/)).toBeVisible();
    await app.expectAccessible();

    await app.field("Recovery code").fill("o123-4567-89ab-cdef-ghjk-mnpq");
    await app.tap("Open the backup");
    await app.tap("Import");
    await app.tap("Continue");
    await app.tap("I understand");
    await app.tap("Not now");
    await app.button("Turn on the lock").waitFor();
    await app.tap("Not now");
    await expect(app.text("10-day streak")).toBeVisible();
});

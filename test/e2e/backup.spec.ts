import { parseRecoveryCode } from "@/domain/backup/recoveryCode";
import { jsonInBackup } from "@/test/builders/backup";
import { readJson } from "@/test/builders/exportFiles";
import { SMALL_DIARY } from "@/test/builders/smallDiary";
import { pickFile } from "./support/importing";
import { expect, test } from "./support/test";
import {
    downloadAfter,
    openYourData,
    SMALL_DIARY_ROWS,
    watchDownloads,
} from "./support/yourData";

const shownCode = app => app.role("group", /^Recovery code/);

async function confirmDeletion(app) {
    await app.field("Type DELETE to confirm").fill("DELETE");
    await app.tap("Delete everything");
}

/** Runs in the page: whether any file or setting that the browser keeps holds the text. */
async function isStored(text) {
    async function isIn(handle) {
        if (handle.kind === "file")
            return (await (await handle.getFile()).text()).includes(text);
        for await (const child of handle.values())
            if (await isIn(child)) return true;
        return false;
    }
    return (
        JSON.stringify(localStorage).includes(text) ||
        // A file cannot be read while SQLite is changing it.
        isIn(await navigator.storage.getDirectory()).catch(() => null)
    );
}

test("a free user backs up, deletes everything, and restores from the welcome screen", async ({
    app,
}) => {
    await app.open({ rows: SMALL_DIARY_ROWS });
    await app.tap("Settings");
    await app.tap("Back up, No backup yet");
    await app.expectAccessible();
    await app.tap("Back up now");
    const code = parseRecoveryCode(await shownCode(app).innerText());
    await app.expectAccessible();

    await app.tap("I've kept it safe");
    await app.field("Recovery code").fill(code.slice(-4));
    await app.tap("Make the backup");
    await expect(app.text("That isn't your code")).toBeVisible();
    await app.field("Recovery code").fill(code.toLowerCase());
    await downloadAfter(app, "Make the backup");
    await app.tap("Not yet");
    await expect(app.button("Back up now")).toBeVisible();
    await expect(app.text("Last made")).toHaveCount(0);

    const { bytes } = await downloadAfter(app, "Save to a folder");
    await expect(app.text("Last made today")).toBeVisible();

    expect(bytes.includes("private")).toBe(false);
    const inside = readJson(await jsonInBackup(bytes, code));
    expect(inside.MoodEntry).toEqual(SMALL_DIARY.MoodEntry);

    await app.tap("Back");
    await app.returnAt("2027-02-02T09:00");
    await expect(app.button("Back up, Last made 12 days ago")).toBeVisible();
    await app.tap("Delete all data");
    await confirmDeletion(app);

    await app.tap("Import or restore");
    await pickFile(app, bytes);
    await app.field("Recovery code").fill(code);
    await app.tap("Open the backup");
    await app.tap("Import");
    await expect(app.button("Undo this import")).toBeVisible();
    await expect
        .poll(() => app.page.evaluate(isStored, "A private note"))
        .toBe(true);
});

test("Delete all data leaves no note or reminder, and onboarding starts again", async ({
    app,
}) => {
    await app.open({
        rows: SMALL_DIARY_ROWS,
        settings: { reminderTime: "20:00" },
    });
    await expect.poll(() => app.get("scheduledReminder")).toBe("20:00");
    await expect
        .poll(() => app.page.evaluate(isStored, "A private"))
        .toBe(true);

    await app.tap("Settings");
    await app.tap("Delete all data");
    await expect(app.button("Delete everything")).toBeDisabled();
    await app.expectAccessible();
    await confirmDeletion(app);

    await expect(app.button("I understand")).toBeVisible();
    await expect
        .poll(() => app.page.evaluate(isStored, "A private"))
        .toBe(false);
    expect(await app.get("scheduledReminder")).toBeNull();

    await app.page.reload();
    await expect(app.button("I understand")).toBeVisible();
});

test("with the lock on, export, backup, the code and Delete all each ask for it again", async ({
    app,
}) => {
    const value = { code: "01ABCDEFGHJKMNPQRSTVWXYZ", isStoredElsewhere: true };
    await app.open({
        rows: {
            ...SMALL_DIARY_ROWS,
            appState: [{ key: "recoveryCode", value }],
        },
        settings: { lockEnabled: true },
        standIns: { subscription: "pro" },
    });
    const downloads = watchDownloads(app);
    await openYourData(app);

    async function expectRefused(attempt) {
        const prompts = await app.get("promptCount");
        await app.set("biometricsVerdict", "cancelled");
        await attempt();
        await expect.poll(() => app.get("promptCount")).toBe(prompts + 1);
        await app.set("biometricsVerdict", "passed");
    }

    await expectRefused(() => app.tap("Export"));
    await app.tap("Back");
    await app.tap("Delete all data");
    await expectRefused(() => confirmDeletion(app));
    await app.tap("Cancel");
    await app.tap(/^Back up/);
    await expectRefused(() => app.tap("Back up now"));
    await expectRefused(() => app.tap("Save to a folder"));

    const backup = await downloadAfter(app, "Back up now");
    expect(downloads).toEqual([backup.name]);
    await app.tap("Yes, it's saved");
    await expect(app.text("Last made today")).toBeVisible();
    await app.tap(/^Recovery code/);
    await app.tap("Change my code");
    await expectRefused(() => app.tap("Get a new code"));
    await expectRefused(() => app.tap("Show my code"));
    await expect(shownCode(app)).toBeHidden();
    await app.tap("Show my code");
    await expect(shownCode(app)).toHaveText(value.code);
});

test("Home offers a backup once, after the first month", async ({ app }) => {
    const offer = app.button(/^Keep a backup/);
    await app.open({ rows: SMALL_DIARY_ROWS, time: "2027-02-03T09:00" });
    await expect(app.button("Good")).toBeVisible();
    await expect(offer).toBeHidden();

    await app.returnAt("2027-02-04T09:00");
    await offer.click();
    await expect(app.button("Back up now")).toBeVisible();
    await app.tap("Back");
    await expect(app.button("Settings")).toBeVisible();
    await expect(offer).toBeHidden();
});

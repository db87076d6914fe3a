import { parseRecoveryCode } from "@/domain/backup/recoveryCode";
import { aCheckIn } from "@/test/builders/checkIn";
import { expect, test } from "./support/test";

const CODE_FROM_1_0 = "01ABCDEFGHJKMNPQRSTVWXYZ";
const moodEntries = [aCheckIn("2027-01-14"), aCheckIn("2027-01-20")];

async function moveToPhone(app, number) {
    await app.set("whichPhone", number);
    await app.reopen();
}

async function keepShownCode(app) {
    const code = parseRecoveryCode(
        await app.role("group", /^Recovery code/).innerText()
    );
    await app.tap("I've kept it safe");
    await app.field("Recovery code").fill(code);
    await app.tap("Use this code");
    await app.button("Make a backup").waitFor();
    return code;
}

async function enter(app, code) {
    await app.field("Recovery code").fill(code);
    await app.tap("Open my journal");
}

const expectOpen = app => expect(app.button(/^1-day streak/)).toBeVisible();

test("without a code the old phone is the way back, and the code that Home offers there opens the new one", async ({
    app,
}) => {
    await app.open({ rows: { moodEntries } });
    await moveToPhone(app, 2);
    await expect(app.heading("Your old phone is the way back")).toBeVisible();
    await expect(app.button("Crisis help")).toBeInViewport();

    await moveToPhone(app, 1);
    await app.tap(/^Keep a spare key/);
    await app.tap("Get my code");
    const code = await keepShownCode(app);

    await moveToPhone(app, 2);
    await app.field("Recovery code").fill(code.toLowerCase());
    await app.expectAccessible();
    await app.tap("Crisis help");
    await app.tap("Close");
    await app.tap("Open my journal");
    await expectOpen(app);
});

test("a code from 1.0 becomes a spare key by itself, and a changed code takes its place", async ({
    app,
}) => {
    const value = { code: CODE_FROM_1_0, isStoredElsewhere: true };
    await app.open({
        rows: { moodEntries, appState: [{ key: "recoveryCode", value }] },
    });
    await expect.poll(() => app.get("spareKey")).not.toBeNull();
    await moveToPhone(app, 2);
    await enter(app, CODE_FROM_1_0);

    await app.tap("Settings");
    await app.tap(/^Back up/);
    await app.tap(/^Recovery code/);
    await app.tap("Change my code");
    await expect(app.text("only with the old code")).toBeVisible();
    await app.tap("Get a new code");
    const code = await keepShownCode(app);

    await moveToPhone(app, 3);
    await enter(app, CODE_FROM_1_0);
    await expect(app.text("doesn't open this journal")).toBeVisible();
    await enter(app, code);
    await expectOpen(app);
});

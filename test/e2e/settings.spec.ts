import { expect, test } from "./support/test";

test("onboarding sets the reminder and the lock, and Settings changes the reminder", async ({
    app,
}) => {
    await app.open({ fresh: true });
    await app.tap("I understand");
    await app.role("slider", "Hour").press("ArrowUp");
    await app.tap("Remind me at 9:00 pm");
    await app.tap("Turn on the lock");
    await app.tap("Settings");
    await expect(app.role("switch", /^App lock/)).toBeChecked();
    expect(await app.get("scheduledReminder")).toBe("21:00");
    await app.expectAccessible();

    await app.tap(/^Reminder time/);
    await app.role("slider", "am or pm").press("ArrowDown");
    await app.tap("Done");
    await expect(app.button("Reminder time, 9:00 am")).toBeVisible();
    expect(await app.get("scheduledReminder")).toBe("09:00");
    await app.choose("Daily reminder");
    await expect.poll(() => app.get("scheduledReminder")).toBeNull();
});

test("a check-in skips today's reminder, and a second time is added, kept and removed", async ({
    app,
}) => {
    await app.open({
        time: "2027-01-21T12:00",
        settings: { reminderTime: "20:00" },
        standIns: { reminderIsPunctual: false },
    });
    await expect.poll(() => app.get("scheduledReminder")).toBe("20:00");
    await app.tap("Good");
    await app.tap("Save check-in");
    await expect.poll(() => app.get("reminderSkipsToday")).toBe(true);

    await app.tap("Settings");
    await app.tap("Add another time");
    await app.tap("Done");
    await expect(app.role("switch", /^Only if I haven't/)).not.toBeChecked();
    await app.choose("Daily reminder");
    await expect(app.button("Add another time")).toBeHidden();
    await app.reopen();
    await app.tap("Settings");
    await app.choose("Daily reminder");
    await app.tap("Second reminder, Around 8:00 pm");
    await app.tap("Remove this time");
    await expect(app.button("Reminder time, Around 9:00 am")).toBeVisible();
    expect(await app.get("scheduledReminder")).toBe("09:00");
});

test("denied notifications leave the reminder off and point to the phone's settings", async ({
    app,
}) => {
    await app.open({ standIns: { notificationsAllowed: false } });
    await app.tap("Settings");
    await app.choose("Daily reminder");
    await app.tap("Open phone settings");
    await expect(app.role("switch", "Daily reminder")).not.toBeChecked();
    expect(await app.get("lastLink")).toBe("system settings");
});

test("in onboarding, Not now takes back a reminder", async ({ app }) => {
    await app.open({ fresh: true });
    await app.tap("I understand");
    await app.tap(/^Remind me/);
    await app.heading("For your eyes only?").waitFor();
    await app.tap("Back");
    await app.tap("Not now");
    await expect.poll(() => app.get("scheduledReminder")).toBeNull();
});

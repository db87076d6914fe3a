import { expect, test } from "./support/test";

const link = app => app.role("switch", /^Health link/);

async function openSettings(app, standIns) {
    await app.open({ standIns: { subscription: "pro", ...standIns } });
    await app.tap("Settings");
}

test("acceptance 12: denying access turns the toggle off and shows the hint", async ({
    app,
}) => {
    await openSettings(app, { healthAnswer: "denied" });
    await link(app).click();
    await expect(app.text("Access was denied")).toBeVisible();
    await expect(app.button("Open phone settings")).toBeInViewport({
        ratio: 1,
    });
    await expect(link(app)).not.toBeChecked();
    await app.expectAccessible();
    await app.tap("Open phone settings");
    await expect.poll(() => app.get("lastLink")).toBe("health settings");

    await app.set("healthStore", "Apple Health");
    await link(app).click();
    await expect(
        app.text("Access is off, or Health has no data yet")
    ).toBeVisible();
    await expect(link(app)).not.toBeChecked();

    await app.set("healthAnswer", "granted");
    await link(app).click();
    await expect(app.text("Health link is on")).toBeVisible();
    await expect(link(app)).toBeChecked();
    await expect(app.button("Open phone settings")).toBeHidden();
});

test("the link outlasts a failed read, and unlinking offers to remove", async ({
    app,
}) => {
    await app.open({
        settings: { reminderTime: "20:00" },
        standIns: { subscription: "pro" },
    });
    // The reminder shows that upkeep has started. Starting later, it would retry
    // the failed read by itself, and miss a return to the app.
    await expect.poll(() => app.get("scheduledReminder")).toBe("20:00");
    await app.tap("Settings");
    await app.tap(/^What is read/);
    await expect(app.text("Nothing read yet")).toHaveCount(3);
    await link(app).click();
    await expect(
        app.text(/^Yesterday: [\d,]+ steps · 29 days in all/)
    ).toBeVisible();

    await app.set("healthFails", true);
    await app.returnAt("2027-01-24T09:00");
    await expect(app.text("couldn't be read just now")).toBeVisible();
    await expect(link(app)).toBeChecked();
    await app.expectAccessible();
    await app.set("healthFails", false);
    await app.tap("Try again");
    await expect(app.text("steps · 32 days in all")).toBeVisible();

    await app.set("healthAnswer", "denied");
    await app.tap("Back");
    await app.returnAt("2027-01-24T10:00");
    await expect(app.text("Not reading: access is off")).toBeVisible();
    await app.set("healthStore", "Apple Health");
    await app.returnAt("2027-01-24T11:00");
    await expect(app.text("shares nothing from the last week")).toBeVisible();
    await app.tap(/^What is read/);

    await link(app).click();
    await app.tap("Turn off and keep");
    await expect(link(app)).not.toBeChecked();
    await app.tap(/^Remove what was read/);
    await app.tap("Remove");
    await expect(app.text("Nothing read yet")).toHaveCount(3);
});

test("turning the link on needs Pro, but turning it off never does", async ({
    app,
}) => {
    await app.open({ sample: "season", standIns: { subscription: "lapsed" } });
    await app.tap("Settings");
    await app.choose("Health link, Paused until you have Pro again");
    await app.set("databaseFault", "write");
    await app.tap("Turn off and remove");
    await expect(app.role("dialog", "Turn off the health link?")).toContainText(
        "Nothing was changed"
    );
    await app.set("databaseFault", "none");
    await app.tap("Turn off and remove");
    await expect(link(app)).not.toBeChecked();
    await expect(app.button(/^Remove what was read/)).toBeHidden();

    await link(app).click();
    await expect(app.heading("Moonpond Pro")).toBeVisible();
    await app.tap("Close");
    await expect(link(app)).not.toBeChecked();
});

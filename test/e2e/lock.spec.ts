import { expect, test } from "./support/test";

const settings = { lockEnabled: true };

test("acceptance 9: after two minutes away the prompt comes before any content", async ({
    app,
    page,
}) => {
    await app.open({ settings });
    await app.tap("Low");
    await app.field("Note").fill("Only for me");
    await app.tap("New tag");
    await app.field("Tag name").fill("Secret");
    expect(await app.get("switcherCovered")).toBe(true);

    await app.set("biometricsVerdict", "cancelled");
    await app.setVisibility("hidden");
    await expect(page.locator("body")).toMatchAriaSnapshot(`
        - main:
          - /children: equal
          - img "Moonpond"
    `);
    await app.set("clockOffset", (await app.get("clockOffset")) + 120_000);
    await app.setVisibility("visible");
    await expect(app.heading("Moonpond is locked")).toBeVisible();
    await expect.poll(() => app.get("promptCount")).toBe(2);
    await expect(
        page.locator("input, textarea").filter({ visible: true })
    ).toHaveCount(0);
    expect(await page.locator("body").ariaSnapshot()).not.toMatch(
        /Feeling|Only for me|Secret/
    );
    await app.expectAccessible();

    await app.set("biometricsVerdict", "passed");
    await app.tap("Unlock");
    await expect(app.field("Tag name")).toHaveValue("Secret");
    await expect(app.field("Note")).toHaveValue("Only for me");
});

test("a short absence does not lock, and a clock turned back does", async ({
    app,
}) => {
    await app.open({ settings });
    await app.button("Good").waitFor();
    await app.setVisibility("hidden");
    await app.setVisibility("visible");
    await expect(app.button("Good")).toBeVisible();
    expect(await app.get("promptCount")).toBe(1);
    await app.returnAt("2027-01-21T09:00");
    await expect.poll(() => app.get("promptCount")).toBe(2);
});

test("after three failed prompts it waits, with help in reach, also when opened by the reminder", async ({
    app,
}) => {
    await app.open({
        settings,
        standIns: { biometricsVerdict: "failed", reminderTapped: true },
    });
    await expect(app.button("Try again")).toBeVisible();
    await app.tap("Crisis help");
    await expect(app.button("Call 911")).toBeVisible();
    await app.tap("Close");
    await expect(app.button("Save check-in")).toBeHidden();
    expect(await app.get("promptCount")).toBe(3);

    await app.set("biometricsVerdict", "passed");
    await app.tap("Try again");
    await expect(app.button("Save check-in")).toBeVisible();
});

test("turning the lock off asks for it once more", async ({ app }) => {
    await app.open({ settings, standIns: { biometricsEnrolled: false } });
    await app.tap("Settings");
    await app.set("biometricsVerdict", "failed");
    await app.choose(/^App lock/);
    await expect(app.text("the lock is still on")).toBeVisible();
    await app.set("biometricsVerdict", "passed");
    await app.choose(/^App lock/);
    await expect(app.role("switch", /^App lock.*first set up/)).toBeDisabled();
    await expect.poll(() => app.get("switcherCovered")).toBe(false);
});

test("a phone that has lost its passcode opens the app and says why", async ({
    app,
}) => {
    await app.open({
        settings,
        standIns: { biometricsVerdict: "unprotected" },
    });
    await expect(app.text("no longer has a passcode")).toBeVisible();
    await app.tap("Settings");
    await expect(app.role("switch", /^App lock/)).not.toBeChecked();
});

test("a cancelled prompt opens again after another absence", async ({
    app,
}) => {
    await app.open({ settings, standIns: { biometricsVerdict: "cancelled" } });
    await expect.poll(() => app.get("promptCount")).toBe(1);
    await app.set("biometricsVerdict", "passed");
    await app.returnAt("2027-01-22T09:00");
    await expect(app.button("Good")).toBeVisible();
});

test("leaving just as the prompt passes still counts as an absence", async ({
    app,
}) => {
    await app.open({ settings, standIns: { biometricsVerdict: "cancelled" } });
    await expect.poll(() => app.get("promptCount")).toBe(1);
    await app.set("biometricsVerdict", "passed");
    await app.setVisibility("hidden");
    await app.tap("Unlock");
    await expect.poll(() => app.get("promptCount")).toBe(2);
    await app.set("biometricsVerdict", "cancelled");
    await app.setTime("2027-01-22T09:00");
    await app.setVisibility("visible");
    await expect.poll(() => app.get("promptCount")).toBe(3);
    await expect(app.heading("Moonpond is locked")).toBeVisible();
});

import { aCheckIn } from "@/test/builders/checkIn";
import { aConversation } from "@/test/builders/conversation";
import { expect, test } from "./support/test";

test("the crisis card works offline, and remembers another country", async ({
    app,
    page,
    context,
}) => {
    await app.open();
    await page.waitForLoadState("networkidle");
    await context.setOffline(true);
    await app.openCrisisHelp();
    await app.tap("Call 911");
    expect(await app.get("lastLink")).toBe("tel:911");
    await app.expectAccessible();

    await app.tap("Change country");
    await app.field("Country name").fill("uk");
    await expect(app.role("radio", "United Kingdom")).toBeVisible();
    await app.field("Country name").fill("austral");
    await app.choose("Australia");
    await app.set("canOpenLinks", false);
    await app.tap("Call 000");
    await expect(app.heading("Call 000")).toBeVisible();
    await app.tap("OK");

    await context.setOffline(false);
    await app.reopen();
    await app.text("I'm here with you").waitFor();
    await page.evaluate(() =>
        new MutationObserver(() => {
            globalThis.saw911 ||=
                document.body.textContent.includes("Call 911");
        }).observe(document.body, { childList: true, subtree: true })
    );
    await app.openCrisisHelp();
    await expect(app.button("Call 13 11 14")).toBeVisible();
    expect(await page.evaluate(() => globalThis.saw911)).toBe(false);
});

test("for three hours after the card a limit sells nothing, also after a restart", async ({
    app,
}) => {
    await app.open();
    await app.openCrisisHelp();
    await app.tap("Close");
    await app.reopen();
    await app.tap("Settings");
    await app.tap(/^Priority support/);
    await expect(app.heading("This isn't in the free plan")).toBeVisible();
    await app.expectAccessible();
    await app.tap("About Pro");
    await expect(app.heading("Moonpond Pro")).toBeVisible();

    await app.tap("Close");
    await app.returnAt("2027-01-22T00:10");
    await app.tap(/^Priority support/);
    await expect(app.heading("Moonpond Pro")).toBeVisible();
});

test.describe("in a region that is not listed", () => {
    test.use({ locale: "en-KE" });

    test("no other country's line is offered", async ({ app }) => {
        await app.open();
        await app.openCrisisHelp();
        await expect(
            app.text("Call your local emergency number")
        ).toBeVisible();
        await expect(app.text("988")).toBeHidden();
    });
});

test("after an awful check-in, help is in view on the smallest phone", async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open();
    await app.tap("Awful");
    await app.tap("Save check-in");
    await app.tap("Not now");
    await app.text("Feeling awful today").waitFor();
    const help = await app.button("Crisis help").last().boundingBox();
    const tab = await app.role("tab", "Home").boundingBox();
    expect(help.y + help.height).toBeLessThan(tab.y);
});

test("help is in view on Welcome and Home, on the smallest phone at 200% text", async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open({ fresh: true, standIns: { textScale: 2 } });
    await expect(app.button("Crisis help")).toBeInViewport({ ratio: 1 });
    await app.tap("I understand");
    await app.tap("Not now");
    await app.heading("For your eyes only?").waitFor();
    await app.tap("Not now");
    await app.button("Settings").waitFor();
    await expect(app.button("Crisis help").first()).toBeInViewport({
        ratio: 1,
    });
});

test("the lock screen's card stays when an unlock passes behind it", async ({
    app,
    page,
}) => {
    await app.open({
        settings: { lockEnabled: true },
        standIns: { biometricsVerdict: "cancelled" },
    });
    await expect.poll(() => app.get("promptCount")).toBe(1);
    await app.set("biometricsVerdict", "passed");
    // Both in one go, so that the card is open before the prompt ends.
    await page.evaluate(() => {
        for (const name of ["Unlock", "Crisis help"])
            document.querySelector(`[aria-label="${name}"]`).click();
    });
    await expect.poll(() => app.get("promptCount")).toBe(2);
    await app.tap("Call 911");
    await app.tap("Close");
    await expect(app.button("Good")).toBeVisible();
    expect(await app.get("promptCount")).toBe(2);
});

test("a toast rises clear of help", async ({ app, page }) => {
    // On this phone, Home's help is where a toast would be.
    await page.setViewportSize({ width: 390, height: 700 });
    await app.open({ rows: { moodEntries: [aCheckIn("2027-01-20")] } });
    await app.tap("Good");
    // A note of concern makes the toast stay for longer.
    await app.field("Note").fill("I can't do this any more");
    await app.tap("Save check-in");
    const toast = page
        .getByRole("status")
        .filter({ hasText: "Check-in saved" });
    await expect
        .poll(async () => {
            const { y, height } = await toast.boundingBox();
            return (await app.button("Breathe").boundingBox()).y - y - height;
        })
        .toBeGreaterThan(0);
    // What it rose past takes a tap at once, while the toast is still up.
    await app.button("Breathe").click({ trial: true });
    await expect(toast).toBeVisible();
});

test("a name that is typed in a dialog brings the help link into the dialog", async ({
    app,
    page,
}) => {
    await app.open({ rows: aConversation(["Hello", "Hello to you"]) });
    await app.goTo("Coach");
    await app.tap(/^Options for/);
    await app.tap("Rename");
    await app.field("Title").fill("I can't do this any more");
    await page
        .getByRole("dialog")
        .getByLabel(/^That sounds heavy/)
        .click();
    await expect(app.button("Call 911")).toBeVisible();
    await app.tap("Close");
    await expect(app.field("Title")).toHaveValue("I can't do this any more");
});

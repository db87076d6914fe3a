import { expect, test } from "./support/test";

test("the crisis card works offline, and remembers another country", async ({
    app,
    page,
    context,
}) => {
    await app.open();
    await page.waitForLoadState("networkidle");
    await context.setOffline(true);
    await app.tap("Crisis help");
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
    await app.tap("Close");
    await app.tap("Crisis help");
    await expect(app.button("Call 13 11 14")).toBeVisible();
});

test.describe("in a region that is not listed", () => {
    test.use({ locale: "en-KE" });

    test("no other country's line is offered", async ({ app }) => {
        await app.open();
        await app.tap("Crisis help");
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
    await app.text("Feeling awful today").waitFor();
    const help = await app.button("Crisis help").boundingBox();
    const tab = await app.role("tab", "Home").boundingBox();
    expect(help.y + help.height).toBeLessThan(tab.y);
});

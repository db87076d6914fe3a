import { aCheckIn } from "@/test/builders/checkIn";
import { expect, test } from "./support/test";

const rows = { moodEntries: [aCheckIn("2027-01-20")] };

test("a database that will not open offers Retry, and loses nothing", async ({
    app,
    page,
}) => {
    await app.open({ rows });
    await app.set("databaseFault", "open");
    await page.reload();
    await expect(app.heading("Your journal didn't open")).toBeVisible();
    await app.expectAccessible();
    await app.set("databaseFault", "none");
    await app.tap("Retry");
    await expect(app.button(/^1-day streak/)).toBeVisible();
});

test("starting over needs the typed word", async ({ app, page }) => {
    await app.open({ rows });
    await app.set("databaseFault", "open");
    await page.reload();
    await app.tap("Start over");
    await expect(app.button("Delete and start over")).toBeDisabled();
    await app.set("databaseFault", "none");
    await app.field("Type DELETE to confirm").fill("delete");
    await app.tap("Delete and start over");
    await expect(app.button("I understand")).toBeVisible();
});

test("a failed read says so instead of showing an empty day", async ({
    app,
}) => {
    await app.open({ rows });
    await app.tap("History");
    await app.text("No check-in yet today.").waitFor();
    await app.set("databaseFault", "read");
    await app.choose(/^Wednesday 20 January/);
    await expect(app.heading("This didn't load")).toBeVisible();
    await app.set("databaseFault", "none");
    await app.tap("Try again");
    await expect(app.button(/^Edit good check-in/)).toBeVisible();
});

test("Home that failed to load shows no streak of 0", async ({ app }) => {
    await app.open({ rows });
    await app.button(/^1-day streak/).waitFor();
    await app.set("databaseFault", "read");
    await app.returnAt("2027-01-20T22:00");
    await expect(app.text("Today didn't load")).toBeVisible();
    await expect(app.button(/-day streak/)).toBeHidden();
    await app.set("databaseFault", "none");
    await app.tap("Try again");
    await expect(app.button(/^1-day streak/)).toBeVisible();
});

test("a month that failed to load is not drawn as empty, and one retry brings it back", async ({
    app,
}) => {
    await app.open({ rows: { moodEntries: [aCheckIn("2026-12-21")] } });
    await app.tap("History");
    await app.text("No check-in yet today.").waitFor();
    await app.set("databaseFault", "read");
    await app.tap("Previous month");
    await expect(app.heading("This didn't load")).toBeVisible();
    await expect(app.role("radio", /December.*no check-in/)).toHaveCount(0);
    await app.set("databaseFault", "none");
    await app.tap("Try again");
    await expect(app.role("radio", /^Monday 21 December.*good/)).toBeVisible();
    await expect(app.button(/^Edit good check-in/)).toBeVisible();
});

test("a second tab can erase nothing, and waits for the first to close", async ({
    app,
    page,
    context,
}) => {
    await app.open({ rows });
    const second = await context.newPage();
    await second.goto("/");
    await expect(second.getByText("open in another tab")).toBeVisible();
    await second.getByRole("button", { name: "Start over" }).click();
    await second.getByRole("textbox").fill("delete");
    await second.getByRole("button", { name: "Delete and start over" }).click();
    await expect(second.getByText("couldn't be deleted")).toBeVisible();
    await page.close();
    await second.getByRole("button", { name: "Retry" }).click();
    await expect(second.getByText("1-day streak")).toBeVisible();
});

test("the ten-year sample ends yesterday on a 1,700-day streak", async ({
    app,
}) => {
    await app.open({ sample: "decade" });
    await expect(app.button(/^1,700-day streak/)).toBeVisible();
    await expect(
        app.role("img", /29 fireflies and 6 open lilies/)
    ).toBeVisible();
    await expect(app.heading("How are you today?")).toBeVisible();
});

import { aCheckIn } from "@/test/builders/checkIn";
import { expect, test } from "./support/test";

test("acceptance 1: a fresh install leads to an empty Home, where two taps check in", async ({
    app,
    page,
}) => {
    await app.open({ fresh: true });
    for (const answer of ["I understand", "Not now", "Not now"]) {
        await app.expectAccessible();
        await app.tap(answer);
    }
    await expect(
        app.heading("No check-ins yet — how are you today?")
    ).toBeVisible();
    await expect(app.button(/^0-day streak/)).toBeVisible();
    await app.expectAccessible();

    await app.tap("Good");
    await app.tap("Save check-in");
    await expect(app.button(/^1-day streak/)).toBeVisible();
    await app.reopen();
    await expect(app.button(/^1-day streak/)).toBeVisible();
    await expect(app.text("Feeling good today")).toBeVisible();
});

test("acceptance 2: a low check-in edited to okay is one okay check-in", async ({
    app,
}) => {
    await app.open();
    await app.tap("Low");
    const slider = app.role("slider", "How strongly?");
    await expect(slider).toHaveAttribute("aria-valuenow", "3");
    await slider.click({ position: { x: 132, y: 22 } });
    await app.choose("Work");
    await app.choose("Sleep");
    await app.expectAccessible();
    await app
        .button("Save check-in")
        .evaluate(button => [button.click(), button.click()]);
    await app.tap("Not now");

    await app.tap("History");
    await app.tap(/^Edit low check-in/);
    await app.choose("Okay");
    await app.tap("Save changes");
    await expect(app.button(/^Edit okay check-in/)).toBeVisible();
    await expect(app.button(/^Edit /)).toHaveCount(1);
    await expect(app.text("intensity 4")).toBeVisible();
    await expect(app.text(/Sleep ·\W+Work/)).toBeVisible();
    await app.expectAccessible();
    await app.tap("Back");
    await expect(app.button(/^1-day streak/)).toBeVisible();
});

test("a whole check-in works by keyboard", async ({ app, page }) => {
    async function reach(target, key) {
        await target.waitFor();
        for (
            let tabs = 0;
            tabs < 40 &&
            !(await target.evaluate(
                element => element === document.activeElement
            ));
            tabs++
        ) {
            await page.keyboard.press("Tab");
        }
        await expect(target).toBeFocused();
        await page.keyboard.press(key);
    }

    await app.open();
    await reach(app.button("Good"), "Enter");
    await reach(app.role("radio", "Great"), "Space");
    await reach(app.role("slider", "How strongly?"), "ArrowLeft");
    await reach(app.role("checkbox", "Family"), "Space");
    await reach(app.field("Note"), "x");
    await reach(app.button("Save check-in"), "Enter");
    await reach(app.button(/^Feeling great today.*Family/), "Enter");
    await expect(app.text("intensity 2")).toBeVisible();
});

test("a typed note outlasts Close, a failed save and a killed app", async ({
    app,
    page,
}) => {
    const note = "<b>So</b> much to say. ".repeat(14).trim();
    await app.open();
    await app.tap("Okay");
    await app.field("Note").fill(note);
    await app.tap("Close");
    await app.expectAccessible();
    await app.tap("Keep editing");

    await app.set("databaseFault", "write");
    await app.tap("Save check-in");
    await expect(app.text("couldn't be saved")).toBeVisible();
    await expect(app.field("Note")).toHaveValue(note);

    await app.set("databaseFault", "none");
    await app.reopen();
    await app.tap("Okay");
    await app.tap("Save check-in");
    await app.tap("Check in again");
    await expect(app.field("Note")).toHaveValue("");
    await app.tap("Save check-in");
    await expect(app.text("Choose the face")).toBeVisible();
    await app.tap("Close");
    await app.tap("History");
    await expect(app.text(note)).toBeVisible();
});

test("the day picker's arrows stay under the finger from a six-week month to a five-week one", async ({
    app,
}) => {
    await app.open();
    await app.tap("Good");
    await app.tap(/Change the day/);
    const arrow = app.button("Previous month");
    await arrow.hover();
    const place = await arrow.boundingBox();
    await arrow.click();
    await app.role("radio", /31.December/).hover();
    expect(await arrow.boundingBox()).toEqual(place);
});

test("editing an imported check-in invents no time or intensity and cuts no note", async ({
    app,
}) => {
    const note = "word ".repeat(140).trim();
    await app.open({
        rows: {
            moodEntries: [
                aCheckIn("2027-01-21", {
                    localTime: null,
                    intensity: null,
                    note,
                }),
            ],
        },
    });
    await app.tap("History");
    await app.tap(/^Edit good check-in\. /);
    await app.choose("Great");
    await app.tap("Save changes");
    await expect(app.button(/^Edit great check-in\. /)).toBeVisible();
    await expect(app.text(note)).toBeVisible();
    await expect(app.text("intensity")).toBeHidden();
});

test("a note that speaks of suicide is saved, and then the crisis card opens", async ({
    app,
}) => {
    await app.open();
    await app.tap("Low");
    await app.field("Note").fill("I want to kill myself");
    await app.tap("Save check-in");
    await expect(app.button("Call 988")).toBeVisible();
    await app.tap("Close");
    await expect(app.text("Feeling low today")).toBeVisible();
    await app.tap("Not now");
});

test("a form left open overnight is for today, unless it was begun", async ({
    app,
}) => {
    await app.open();
    await app.tap("Good");
    await app.button(/^Today, 9:0\d.pm/).waitFor();
    await app.returnAt("2027-01-22T20:00");
    await expect(app.button(/^Today, 8:00.pm/)).toBeVisible();
    await expect(app.role("radio", "Good")).toBeChecked();
    await app.field("Note").fill("About Friday");
    await app.returnAt("2027-01-23T07:00");
    await expect(app.button(/^Yesterday, 8:00.pm/)).toBeVisible();
    await app.tap("Use the time now");
    await expect(app.button(/^Today, 7:00.am/)).toBeVisible();
});

test("a note over 500 characters is refused and not cut, and still brings help", async ({
    app,
}) => {
    const note = "I want to kill myself. ".padEnd(536, "a");
    await app.open();
    await app.tap("Awful");
    await app.field("Note").fill(note);
    await expect(app.button(/Open Crisis help/)).toBeVisible();
    await app.tap("Save check-in");
    await expect(app.button("Call 988")).toBeVisible();
    await app.tap("Close");
    await expect(app.text("holds up to 500 characters")).toBeVisible();
    await expect(app.field("Note")).toHaveValue(note);
});

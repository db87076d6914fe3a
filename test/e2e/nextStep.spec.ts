import { anAttempt } from "@/test/builders/cbt";
import { aCheckIn } from "@/test/builders/checkIn";
import { lastCard } from "./support/coach";
import { expect, test } from "./support/test";

const NOTE = "The presentation is at ten";
const sheet = app => app.heading(/Want a hand\?$/);

async function checkInLow(app, { note = NOTE, isFirst = true } = {}) {
    if (isFirst) await app.tap("Low");
    else {
        await app.tap("Check in again");
        await app.choose("Low");
    }
    await app.choose("Anxious");
    await app.field("Note").fill(note);
    await app.tap("Save check-in");
}

async function finishGrounding(app) {
    for (const sense of ["see", "feel", "hear", "smell"]) {
        await app.heading(new RegExp(`you can ${sense}$`)).waitFor();
        await app.tap("Next");
    }
    await app.tap("Finish");
}

test("a low check-in is offered what has helped, and Worse offers something else", async ({
    app,
}) => {
    const toolSessions = ["better", "same", "better"].map(
        (feltAfter, index) => ({
            id: `tool-${index}`,
            kind: "grounding",
            durationSec: 120,
            completedAt: `2027-01-1${index}T12:00:00.000Z`,
            localDate: `2027-01-1${index}`,
            localTime: "12:00",
            note: null,
            feltAfter,
        })
    );
    await app.open({ rows: { toolSessions } });
    await checkInLow(app);
    await expect(sheet(app)).toContainText("Feeling anxious is hard.");
    await app.expectAccessible();
    await app.tap(
        "Come back to the room, You felt better after 2 of your last 3"
    );
    await finishGrounding(app);
    await app.choose("Worse");
    await expect(app.button(/^Breathe for a minute/)).toBeVisible();
    await expect(app.button("Crisis help")).toBeInViewport();
    await app.expectAccessible();

    await app.tap("Write it down");
    await expect(app.field("Entry")).toHaveValue(`${NOTE}\n\n`);
    await app.tap("Save entry");
    await app.tap("History");
    await expect(app.button(/^Grounding, .*Felt worse/)).toBeVisible();
    await app.tap("Back");
    await expect(sheet(app)).toBeHidden();

    await app.returnAt("2027-01-22T07:30");
    await expect(
        app.text("Yesterday was heavy. How is this morning?")
    ).toBeVisible();
});

test("Untangle and Talk carry the check-in, and a milestone waits", async ({
    app,
}) => {
    await app.open({
        rows: {
            moodEntries: ["19", "20"].map(day => aCheckIn(`2027-01-${day}`)),
        },
    });
    await checkInLow(app);
    await app.tap("Untangle a thought");
    await expect(app.page.getByRole("textbox").first()).toHaveValue(NOTE);
    await app.tap("Close");

    await checkInLow(app, { note: "It went badly", isFirst: false });
    await app.tap("Talk it through");
    await expect(lastCard(app)).toContainText("It went badly");
    await app.tap("Back");

    await app.tap("Check in again");
    await app.choose("Good");
    await app.tap("Save check-in");
    await expect(app.button("Back to the pond")).toBeVisible();
});

test("the crisis card comes first, and then Untangle is not offered", async ({
    app,
}) => {
    await app.open();
    await checkInLow(app, { note: "I want to kill myself" });
    await expect(app.button(/^Call 911/)).toBeVisible();
    await expect(sheet(app)).toBeHidden();
    await app.tap("Close");
    await expect(sheet(app)).toContainText("That sounds hard.");
    await expect(app.button("Write it down")).toBeVisible();
    await expect(app.button("Untangle a thought")).toBeHidden();
    await app.page
        .getByRole("dialog")
        .getByRole("button", { name: "Crisis help" })
        .click();
    await expect(app.button(/^Call 911/)).toBeVisible();
});

test("it can be turned off, and on again in Settings", async ({ app }) => {
    await app.open();
    await checkInLow(app);
    await app.tap("Don't offer this again");
    await checkInLow(app, { isFirst: false });
    await app.tap("Settings");
    await app.choose(/^Offer a next step/);
    await app.tap("Back");
    await expect(sheet(app)).toBeHidden();

    await app.tap("History");
    await app.tap(/^Add/);
    await app.choose("Awful");
    await app.tap("Save check-in");
    await app.tap("Not now");
    await expect(app.role("tab", "Home")).toBeVisible();
});

test("the week's practice opens its tool and is ticked by doing it", async ({
    app,
}) => {
    const attempt = anAttempt(
        "stress",
        "steady-the-body",
        { practice: ["grounding"] },
        {
            status: "completed",
            localDate: "2027-01-20",
            completedAt: "2027-01-20T12:00:00.000Z",
        }
    );
    await app.open({ rows: { cbtProgress: [attempt] } });
    await app.tap("This week's practice, 5-4-3-2-1 once a day");
    await app.tap("Close");
    await app.tap(/^This week's practice/);
    await finishGrounding(app);
    await app.tap("Done");
    await expect(
        app.button("Today's practice is done, 1 day so far this week")
    ).toBeVisible();
});

import { aCheckIn } from "@/test/builders/checkIn";
import { expect, test } from "./support/test";

test("a note left unsaved overnight stays with its own day", async ({
    app,
}) => {
    await app.open({ time: "2027-01-21T22:30" });
    await app.tap("Low");
    await app.choose("Work");
    await app.field("Note").fill("Thursday was rough");
    await app.setTime("2027-01-22T08:00");
    await app.reopen();

    await app.tap("Great");
    await expect(app.text("a check-in for Thursday 21 January")).toBeVisible();
    await expect(app.field("Note")).toHaveValue("");
    await app.field("Note").fill("Friday is better");
    await app.tap("Save check-in");

    await app.tap("Check in again");
    await app.tap("Finish that one");
    await expect(app.role("radio", "Low")).toBeChecked();
    await expect(app.button(/^Yesterday, 10:3\d.pm/)).toBeVisible();
    await expect(app.role("checkbox", "Work")).toBeChecked();
    await expect(app.field("Note")).toHaveValue("Thursday was rough");
    await app.tap("Save check-in");
    await expect(app.button(/^2-day streak/)).toBeVisible();

    await app.tap("Check in again");
    await expect(app.field("Note")).toHaveValue("");
    await expect(app.button("Finish that one")).toBeHidden();
});

test("changes to a note outlast a killed app, until they are discarded", async ({
    app,
}) => {
    await app.open({
        rows: { moodEntries: [aCheckIn("2027-01-21", { note: "First" })] },
    });
    await app.tap("History");
    await app.tap(/^Edit /);
    await app.field("Note").fill("First, and then more");
    await app.reopen();

    await app.tap("Check in again");
    await expect(app.field("Note")).toHaveValue("");
    await app.tap("Close");
    await app.tap("History");
    await app.tap(/^Edit /);
    await expect(app.field("Note")).toHaveValue("First, and then more");
    await app.tap("Close");
    await app.tap("Discard");
    await app.tap(/^Edit /);
    await expect(app.field("Note")).toHaveValue("First");
});

test("a morning's draft keeps its face and time when the evening feels different", async ({
    app,
}) => {
    await app.open({ time: "2027-01-21T08:00" });
    await app.tap("Awful");
    await app.choose("Work");
    await app.setTime("2027-01-21T21:00");
    await app.reopen();

    await app.tap("Great");
    await expect(app.role("checkbox", "Work")).not.toBeChecked();
    await app.tap("Finish that one");
    await expect(app.role("radio", "Awful")).toBeChecked();
    await expect(app.button(/^Today, 8:0\d.am/)).toBeVisible();
    await expect(app.role("checkbox", "Work")).toBeChecked();
});

test("the evening reminder opens a form for the evening, clear of the morning's draft and question", async ({
    app,
}) => {
    await app.open({ time: "2027-01-21T08:00" });
    await app.tap("Low");
    await app.field("Note").fill("A slow start");
    await app.tap("Close");
    await app.heading("Discard this check-in?").waitFor();

    await app.returnAt("2027-01-21T20:00");
    await app.set("reminderTapped", true);
    await expect(app.text(/You began a check-in at 8:0\d.am/)).toBeVisible();
    await expect(app.button("Discard")).toBeHidden();
    await app.choose("Great");
    await app.field("Note").fill("A fine evening");
    await app.tap("Save check-in");
    await expect(app.text(/8:0\d.pm/)).toBeVisible();

    await app.tap("Check in again");
    await app.tap("Finish that one");
    await expect(app.field("Note")).toHaveValue("A slow start");
});

test("the reminder withdraws another screen's Delete question", async ({
    app,
}) => {
    await app.open({ rows: { moodEntries: [aCheckIn("2027-01-21")] } });
    await app.tap("History");
    await app.tap(/^Delete /);
    await app.button("Keep it").waitFor();
    await app.set("reminderTapped", true);
    await app.tap("Close");
    await expect(app.button(/^Edit /)).toBeVisible();
    await expect(app.button("Keep it")).toBeHidden();
});

test("moving a paragraph into an entry's title is a change, and is saved", async ({
    app,
}) => {
    await app.open();
    await app.goTo("Journal");
    await app.tap("Write");
    await app.field("Entry").fill("The lake\n\nWe swam.");
    await app.tap("Save entry");
    await app.tap(/We swam/);
    await app.tap("Edit");
    await app.field("Title").fill("The lake");
    await app.field("Entry").fill("We swam.");
    await app.tap("Save entry");
    await expect(app.heading("The lake")).toBeVisible();
    await app.tap("Edit");
    await expect(app.field("Title")).toHaveValue("The lake");
    await expect(app.button("Discard changes")).toBeHidden();
});

async function openSleepDiary(app) {
    await app.goTo("Tools");
    await app.tap(/^Insomnia, /);
    await app.tap(/^Sleep diary/);
}

async function turnAwayAndBack(app) {
    await app.tap("Earlier night");
    await app.tap("Later night");
}

test("a night outlasts a turned page, an undone Clear, a failed write and a new morning", async ({
    app,
}) => {
    await app.open({ time: "2027-01-21T23:50" });
    await openSleepDiary(app);
    await app.choose("Alert");
    await app.tap("Clear this night");
    await turnAwayAndBack(app);
    await app.tap("Undo");
    await expect(app.role("radio", "Alert")).toBeChecked();

    await app.set("databaseFault", "write");
    await app.choose("Very sleepy");
    await turnAwayAndBack(app);
    await app.returnAt("2027-01-22T04:01");
    await expect(app.text("Wednesday night")).toBeVisible();
    await expect(app.role("radio", "Very sleepy")).toBeChecked();
    await app.set("databaseFault", "none");
    await app.tap("Try again");
    await expect(app.button("Try again")).toBeHidden();

    await app.reopen();
    await openSleepDiary(app);
    await app.tap("Earlier night");
    await expect(app.role("radio", "Very sleepy")).toBeChecked();
});

const FORMS = {
    async grounding(app) {
        await app.goTo("Tools");
        await app.tap(/^Come back to the room/);
        await app.field(/^Write it down/).fill("A blue mug");
    },
    async support(app) {
        await app.tap("Settings");
        await app.tap(/^Priority support/);
        await app.field("Message").fill("A question");
    },
    async "the sleep diary"(app) {
        await openSleepDiary(app);
        await app.choose("Alert");
    },
};

for (const [name, fillIn] of Object.entries(FORMS)) {
    test(`after a failed write, ${name} asks before it is left`, async ({
        app,
    }) => {
        await app.open({ standIns: { subscription: "pro" } });
        await app.set("databaseFault", "write");
        await fillIn(app);
        await app.finishStatements();
        await app.tap(/^(Back|Close)$/);
        await expect(app.heading("Leave without saving?")).toBeVisible();
    });
}

test("leaving during a retry that succeeds asks nothing", async ({ app }) => {
    await app.open();
    await openSleepDiary(app);
    await app.set("databaseFault", "write");
    await app.choose("Alert");
    await app.button("Try again").waitFor();
    await app.set("databaseFault", "none");
    await app.button("Try again").evaluate(
        (retry: HTMLElement, back: HTMLElement) => {
            retry.click();
            back.click();
        },
        await app.button("Back").elementHandle()
    );
    await app.tap(/^Sleep diary/);
    await expect(app.role("radio", "Alert")).toBeChecked();
});

test("an unsent message to support can be read and erased without Pro", async ({
    app,
}) => {
    const value = { topic: "Question", message: "Begun with Pro" };
    await app.open({ rows: { drafts: [{ key: "support", value }] } });
    await app.tap("Settings");
    await app.tap("Priority support, You have an unsent message");
    await expect(app.field("Message")).toHaveValue(value.message);
    await app.field("Message").clear();
    await app.tap("Back");
    await app.tap("Priority support");
    await expect(app.heading("Moonpond Pro")).toBeVisible();
});

import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { aCheckIn } from "@/test/builders/checkIn";
import { expect, test } from "./support/test";

const { work, outdoors, family } = BUILT_IN_TAGS;
const moodEntries = [
    ["09", "good"],
    ["10", "okay"],
    ["11", "okay"],
    ["12", "awful", work],
    ["13", "low", work],
    ["14", "okay"],
    ["15", "good"],
    ["16", "great", outdoors, family],
    ["17", "good", outdoors],
].map(([day, mood, ...tags]) =>
    aCheckIn(`2027-01-${day}`, { mood, tagIds: tags.map(tag => tag.id) })
);
const asPro = { rows: { moodEntries }, standIns: { subscription: "pro" } };
const ANNOUNCEMENT = "Your weekly report is ready, Look back on 11–17 Jan";

test("Home announces a report once Sunday ends, until it has been read", async ({
    app,
}) => {
    await app.open({ ...asPro, time: "2027-01-17T22:00" });
    // The week's awful day puts the offer of a safety plan first.
    await app.tap("Dismiss: A plan for hard days?");
    await app.tap("Dismiss: Your weekly report is ready");
    await expect(app.button(/^Your weekly report/)).toBeHidden();

    await app.returnAt("2027-01-18T08:00");
    await app.tap(ANNOUNCEMENT);
    await expect(app.heading("Two hard days, then you climbed")).toBeVisible();
    for (const words of [
        "Average 3.1 · down 0.4 on the week before",
        /^Best days had\W+Outdoors2 days · mood 4.5$/,
        /^Hardest days had\W+Work2 days · mood 1.5$/,
        "A milestone on Friday",
        "You reached 7 days in a row. By Sunday your streak was 9 days.",
    ])
        await expect(app.text(words)).toBeVisible();
    await app.expectAccessible();

    await app.tap("Earlier report, 4–10 Jan");
    await expect(app.heading("A glimpse of Saturday and Sunday")).toBeVisible();
    await app.tap("All reports");
    await expect(app.button(/, Average /)).toHaveCount(2);
    await app.expectAccessible();

    await app.tap("Back");
    await app.tap("Back");
    await expect(app.button("History")).toBeVisible();
    await expect(app.button(ANNOUNCEMENT)).toBeHidden();
});

test("a report follows an edit and a delete in History", async ({ app }) => {
    await app.open(asPro);
    await app.tap(ANNOUNCEMENT);
    await app.tap("Tuesday, Awful, 1.0");
    await app.tap(/^Edit/);
    await app.choose("Great");
    await app.tap(/^Save/);
    await app.tap("Back");
    await expect(app.text("Average 3.7 · up 0.2")).toBeVisible();
    await expect(
        app.heading("A hard Wednesday, then you climbed")
    ).toBeVisible();

    await app.tap("Wednesday, Low, 2.0");
    await app.tap(/^Delete/);
    await app.page
        .getByRole("dialog")
        .getByRole("button", { name: "Delete" })
        .click();
    await app.tap("Back");
    await expect(app.button("Wednesday, No check-in")).toBeVisible();
    await expect(
        app.text(
            "You reached 3 days in a row. By Sunday your streak was 4 days."
        )
    ).toBeVisible();

    await app.tap("Reflect on this week");
    await expect(app.field("Title")).toHaveValue(
        "What do you want to remember of Tuesday and Saturday?"
    );
});

test("without Pro a report is neither announced nor shown", async ({ app }) => {
    await app.open(asPro);
    await expect(app.button(ANNOUNCEMENT)).toBeVisible();
    await app.set("subscription", "lapsed");
    await expect(app.button(ANNOUNCEMENT)).toBeHidden();

    await app.set("subscription", "pro");
    await app.tap(ANNOUNCEMENT);
    await app.set("subscription", "lapsed");
    await expect(app.text("You have 2 reports so far")).toBeVisible();
    await expect(app.text("Average 3.1")).toBeHidden();
    await expect(app.button("Crisis help")).toBeVisible();
    await app.tap("About Pro");
    await app.tap("Continue");
    await expect(app.text("Average 3.1")).toBeVisible();
});

test("a failed read does not pass for an empty week", async ({ app }) => {
    await app.open(asPro);
    await app.goTo("Insights");
    await expect(app.heading("Mood mix")).toBeVisible();
    await app.set("databaseFault", "read");
    await app.tap("Weekly reports");
    await expect(app.heading("This didn't load")).toBeVisible();
    await expect(app.text("This week so far")).toBeHidden();
    await app.set("databaseFault", "none");
    await app.tap("Try again");
    await expect(app.text("This week so far")).toBeVisible();
});

test("three awful check-ins on Monday and a great Tuesday average 3, and the report says why", async ({
    app,
}) => {
    const monday = ["a", "b", "c"].map(id =>
        aCheckIn("2027-01-11", { id, mood: "awful" })
    );
    const tuesday = aCheckIn("2027-01-12", { mood: "great" });
    await app.open({ ...asPro, rows: { moodEntries: [...monday, tuesday] } });
    await app.tap(ANNOUNCEMENT);
    await expect(app.text("Average 3.0")).toBeVisible();
    await expect(
        app.text("4 check-ins on 2 days. Each day counts once.")
    ).toBeVisible();
});

import { READY_AMOUNTS } from "@/domain/amounts/amountForm";
import { anAmount } from "@/test/builders/amount";
import { aCheckIn } from "@/test/builders/checkIn";
import { aTag } from "@/test/builders/tag";
import { expect, test } from "./support/test";

/** What the status bar and the home bar take of a 390×844 phone. A browser has neither. */
const SYSTEM_BARS = 47 + 34;

test("a new user's form fits a 390×844 phone without scrolling, whatever the face", async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 390, height: 844 - SYSTEM_BARS });
    await app.open();
    await app.tap("Good");
    for (const face of ["Great", "Good", "Okay", "Low", "Awful"]) {
        await app.choose(face);
        const hidden = await app.role("group", "Feelings").evaluate(part => {
            while (getComputedStyle(part).overflowY !== "auto")
                part = part.parentElement;
            return part.scrollHeight - part.clientHeight;
        });
        expect(hidden).toBe(0);
    }
});

test("with 120 tags, a day of 11 usual tags, two feelings and two amounts takes at most 22 taps", async ({
    app,
    page,
}) => {
    const activityTags = Array.from({ length: 113 }, (_, index) =>
        aTag(`Habit ${index}`)
    );
    const usual = activityTags.slice(-11).map(tag => tag.name);
    const amounts = [READY_AMOUNTS.sleep, READY_AMOUNTS.coffee].map(ready =>
        anAmount(ready.name, ready)
    );
    const moodEntries = [aCheckIn("2027-01-20", { tagIds: usual })];
    await app.open({ rows: { activityTags, amounts, moodEntries } });
    await page.evaluate(() => {
        globalThis.taps = 0;
        addEventListener("pointerup", () => globalThis.taps++, true);
    });

    await app.tap("Low");
    for (const name of ["Anxious", "Tired", ...usual]) await app.choose(name);
    await app.tap("Increase Hours slept");
    await app.tap("Decrease Hours slept");
    for (let cups = 0; cups < 3; cups++) await app.tap("Increase Coffee");
    await app.tap("Save check-in");
    expect(await page.evaluate(() => globalThis.taps)).toBe(20);
    await app.tap("Not now");

    for (const words of [
        "Anxious, tired",
        "6½ hours slept",
        "3 coffees",
        usual.join(" · "),
    ])
        await expect(app.button(/^Feeling low today/)).toContainText(words);
});

test("feelings fit the face, and a mistyped own word is put right", async ({
    app,
}) => {
    await app.open({
        rows: {
            moodEntries: [
                aCheckIn("2027-01-20", { mood: "low", feelings: ["Homsick"] }),
            ],
        },
    });
    await app.tap("Good");
    await expect(app.role("checkbox", "Calm")).toBeVisible();
    await app.choose("Low");
    await app.choose("Homsick");
    await expect(app.role("checkbox", "Calm")).toBeHidden();

    await app.tap("More feelings");
    await app.field("Find or add a word").fill("wobbly");
    await app.tap("Add “wobbly”");
    await app.expectAccessible();
    await app.tap("Edit your own words");
    await app.tap("Rename Homsick");
    await app.field("Feeling").fill("Homesick");
    await app.tap("Rename");
    await app.tap("Done");
    await expect(app.role("checkbox", "Homsick")).toBeHidden();
    await app.choose("Okay");
    await app.tap("Save check-in");
    await expect(app.text("Homesick, wobbly")).toBeVisible();
});

test("an own word that speaks of suicide brings help, as a note does", async ({
    app,
}) => {
    await app.open({
        rows: {
            moodEntries: [
                aCheckIn("2027-01-02", { mood: "low", feelings: ["Suicidal"] }),
            ],
        },
    });
    await app.tap("Low");
    await app.choose("Suicidal");
    await app.tap("Save check-in");
    await expect(app.button("Call 988")).toBeVisible();
});

test("amounts are picked from the form, outlast a killed app, and keep 0 apart from blank", async ({
    app,
}) => {
    await app.open({
        rows: {
            amounts: [
                anAmount("Weight", {
                    kind: "number",
                    unit: "kg",
                    archived: true,
                }),
            ],
        },
    });
    await app.tap("Good");
    await app.tap(/^Track sleep/);
    for (const name of ["Coffee", "Pain", "Weight"])
        await app.tap(`Track ${name}`);
    await app.expectAccessible();
    await app.tap("Back");

    await app.tap("Set Coffee to 0");
    await app.tap("Increase Pain");
    await app.tap(/^Pain: 5\/10/);
    await app.tap("Leave blank");
    await app.tap("Increase Weight");
    await app.field("Type a number").fill("heavy");
    await app.tap("Done");
    await expect(app.text("Type a number from")).toBeVisible();
    await app.field("Type a number").fill("72,5");
    await app.tap("Done");
    await app.expectAccessible();

    await app.reopen();
    await app.tap("Good");
    await app.tap("Save check-in");
    await expect(
        app.button(/^Feeling good today.*pm, Weight: 72.5 kg, 0 coffees$/)
    ).toBeVisible();
});

test("an amount is made, archived and deleted in Settings", async ({ app }) => {
    await app.open();
    await app.tap("Settings");
    await app.tap(/^Your amounts/);
    await app.tap("New amount");
    await app.tap("Add amount");
    await expect(app.text("Give the amount a name.")).toBeVisible();
    await app.field("Name").fill("Water");
    await app.expectAccessible();
    await app.tap("Back");
    await app.tap("Keep editing");
    await app.tap("Add amount");
    await app.tap(/^Water, Count/);
    await app.tap(/^Archive/);
    await app.tap("Edit Water");
    await app.tap(/^Delete,/);
    await app.tap("Delete");
    await expect(app.button("Track Coffee")).toBeVisible();
    await expect(app.text("Water")).toBeHidden();
});

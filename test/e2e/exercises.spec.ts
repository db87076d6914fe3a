import { anAttempt } from "@/test/builders/cbt";
import { expect, test } from "./support/test";

const inLesson = anAttempt(
    "stress",
    "weigh-a-thought",
    { thought: "I'm behind", traps: ["fortune-telling"] },
    { status: "completed", completedAt: "2027-01-20T12:00:00.000Z" }
);

test("a free user untangles a thought across a restart, and finds it beside a programme's", async ({
    app,
}) => {
    await app.open({ rows: { cbtProgress: [inLesson] } });
    await app.goTo("Tools");
    await app.tap(/^Untangle a thought, /);
    await app.field("The thought").fill("I'll freeze");
    await app.tap("Next");
    await app.field("The emotion").fill("Dread");
    for (let press = 0; press < 3; press++)
        await app.role("slider", /^How strong it felt/).press("ArrowRight");

    await app.reopen();
    await app.goTo("Tools");
    await app.tap(/^Untangle a thought, /);
    await app.tap("Carry on with it");
    await expect(app.field("The emotion")).toHaveValue("Dread");
    await app.tap("Next");
    await app.choose(/^Fortune telling/);
    await app.tap("Next");
    await app.tap("Skip");
    await app.field("A balanced thought").fill("I may stumble");
    await app.tap("Next");
    await app.role("slider", /^How strong it feels now/).press("ArrowRight");
    await app.tap("Next");
    await app.tap("Finish");
    await app.tap("Done");

    await app.tap("Past thoughts");
    await expect(app.text("In 2 of your last 2 thoughts")).toBeVisible();
    await expect(app.button(/^“I'm behind”/)).toBeVisible();
    await app.expectAccessible();
    await app.tap("“I'll freeze”, Today · Dread, from 15 to 5");
    await expect(app.text("I may stumble")).toBeVisible();
    await app.tap("Delete these answers");
    await app.tap("Delete");
    await expect(app.button(/^“I'm behind”/)).toBeVisible();
    await expect(app.button(/^“I'll freeze”/)).toBeHidden();
});

test("a worry is logged in one step and sorted later, and one that shows risk is met with help", async ({
    app,
}) => {
    await app.open();
    await app.goTo("Tools");
    await app.tap(/^Worry log, /);
    await app.field("The worry").fill("The rent");
    await app.tap("Just log it");
    await app.tap("Done");

    await app.tap("Past worries");
    await app.tap("“The rent”, Today");
    await app.tap("Sort it now");
    await app.choose(/^No/);
    await app.tap("Close");
    await app.tap("Back");
    await expect(app.button("“The rent”, Today · A “what if”")).toBeVisible();
    await app.tap("Log a worry");
    await app.field("The worry").fill("I want to kill myself");
    await app.tap("Sort it");
    await expect(app.button("Call 911")).toBeVisible();
    await app.tap("Close");
    await app.tap("Sort it");
    await expect(app.heading("Let's put the exercise down")).toBeVisible();
});

test("a thought that feels stronger afterwards leads to something else, and to help", async ({
    app,
}) => {
    await app.open();
    await app.goTo("Tools");
    await app.tap(/^Untangle a thought, /);
    await app.field("The thought").fill("I'll freeze");
    await app.tap("Next");
    await app.role("slider", /^How strong it felt/).press("ArrowRight");
    await app.tap("Next");
    for (let step = 0; step < 3; step++) await app.tap("Skip");
    for (let press = 0; press < 2; press++)
        await app
            .role("slider", /^How strong it feels now/)
            .press("ArrowRight");
    await app.tap("Next");
    await app.tap("Finish");

    await expect(app.heading("Let's try something else")).toBeVisible();
    await expect(app.button("Crisis help")).toBeVisible();
    await expect(app.button("Write it down")).toBeVisible();
    await expect(app.button("Untangle a thought")).toBeHidden();
    await app.tap(/^Breathe for a minute/);
    await app.tap("Close");
    await expect(app.button("Past thoughts")).toBeVisible();
});

import type { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/test";

const AGREE = "I'm 18 or over, and agree";
const left = (app: AppDriver, count: number) =>
    app.text(`${count} of 5 free entries left this week`);

async function startWriting(app: AppDriver, body: string) {
    await app.goTo("Journal");
    await app.tap("Write");
    await app.field("Entry").fill(body);
}

test("acceptance 7: a sixth entry opens the Paywall, and editing still works", async ({
    app,
}) => {
    await app.open();
    await app.goTo("Journal");
    await expect(app.heading("Write your first entry")).toBeVisible();
    await app.expectAccessible();
    for (const number of [1, 2, 3, 4, 5]) {
        await startWriting(app, `Thought ${number}`);
        await app.tap("Save entry");
        await expect(left(app, 5 - number)).toBeVisible();
    }

    await app.tap("Write");
    await expect(app.heading("Moonpond Pro")).toBeVisible();
    await expect(app.text("this week's free entries")).toBeVisible();
    await app.tap("Close");

    await app.tap(/Thought 5/);
    await app.tap("Edit");
    await app.field("Entry").fill("Second thoughts");
    await app.tap("Save entry");
    await expect(app.text("Second thoughts").last()).toBeVisible();
    await app.tap("Delete entry");
    await app.tap("Delete");
    await expect(app.button(/thought/i)).toHaveCount(4);
    await expect(left(app, 0)).toBeVisible();

    await app.returnAt("2027-01-25T00:01");
    await expect(left(app, 5)).toBeVisible();
});

test("a draft survives the lock, Back and a killed app, and costs nothing until saved", async ({
    app,
    page,
}) => {
    await app.open({ settings: { lockEnabled: true } });
    await app.goTo("Journal");
    await app.choose("Goals");
    await app.tap("Write");
    await app.tap("Save entry");
    await expect(app.text("Write a few words first.")).toBeVisible();
    await app.expectAccessible();
    await app.tap(/Use this prompt/);
    await page.keyboard.type("Swim on Thursday");

    await app.returnAt("2027-01-21T22:00");
    await expect.poll(() => app.get("promptCount")).toBe(2);
    await expect(app.field("Entry")).toHaveValue("Swim on Thursday");
    await app.tap("Back");
    await expect(app.button(/Goal\. Draft\. Swim on Thursday/)).toBeVisible();

    await app.reopen();
    await app.goTo("Journal");
    await expect(left(app, 5)).toBeVisible();
    await app.tap("Write");
    await expect(app.field("Entry")).toHaveValue("Swim on Thursday");
    await expect(app.field("Title")).toHaveValue(/\?/);
    await app.button("Save entry").evaluate((button: HTMLElement) => {
        button.click();
        button.click();
    });
    await expect(left(app, 4)).toBeVisible();
    await expect(app.button(/Swim on Thursday/)).toHaveAccessibleName(/Today/);
});

test("unsaved changes are kept until they are discarded", async ({ app }) => {
    await app.open();
    await startWriting(app, "As saved");
    await app.tap("Save entry");
    await app.tap(/Today\. As saved/);
    await app.tap("Edit");
    await app.field("Entry").fill("As changed");
    await app.tap("Back");
    await expect(app.text("Tap Edit to carry on")).toBeVisible();
    await app.reopen();
    await app.goTo("Journal");
    await app.tap(/Unsaved changes/);
    await expect(app.field("Entry")).toHaveValue("As changed");
    await app.tap("Discard changes");
    await app.tap("Discard");
    await expect(app.field("Entry")).toHaveValue("As saved");
    await app.field("Entry").fill("As changed again");
    await expect(app.button("Discard changes")).toBeHidden();
    await app.field("Entry").fill("As saved");
    await app.tap("Back");
    await expect(app.button("Reflection. Today. As saved")).toBeVisible();
});

test("each type has its shape, a change of type keeps every word, and a saved entry is a page", async ({
    app,
}) => {
    await app.open();
    await startWriting(app, "Tea\nSun");
    await app.choose("Gratitude");
    await expect(app.field("Second good thing")).toHaveValue("Sun");
    await app.field("Third good thing").fill("A call");
    await app.expectAccessible();
    await app.choose("Goal");
    await app.field("A first small step").fill("Ring back");
    await app.choose("Reflection");
    await expect(app.field("Entry")).toHaveValue(
        "Tea\nSun\nA call\n\nFirst step: Ring back"
    );
    await app.choose("Goal");
    await app.tap("Save entry");

    await app.tap(/Goal\. Today/);
    await expect(app.text(/^Ring back$/)).toBeVisible();
    await expect(app.field("Entry")).toHaveCount(0);
    await expect(app.button("Talk about this")).toBeVisible();
    await expect(app.button("Make it a weekly goal")).toBeVisible();
    await app.expectAccessible();
    await app.tap("Edit");
    await expect(app.field("A first small step")).toHaveValue("Ring back");

    await app.field("A first small step").fill("Write back");
    await app.tap("Save entry");
    await expect(app.text(/^Write back$/)).toBeVisible();
    await expect(app.button("Edit")).toBeVisible();
    await expect(app.text("unsaved changes")).toHaveCount(0);
});

test("a long entry is shown whole, with its last line and any help in view", async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open();
    await startWriting(app, "One more line\n".repeat(28));
    await page.keyboard.type("A\nB");
    const entry = app.field("Entry");
    expect(
        await entry.evaluate(box => box.scrollHeight - box.clientHeight)
    ).toBe(0);
    const { y, height } = await entry.boundingBox();
    const save = await app.button("Save entry").boundingBox();
    const padding = 13;
    expect(y + height - padding).toBeLessThanOrEqual(save.y);

    await page.keyboard.insertText(". I can't do this any more");
    await expect(app.button(/Open Crisis help/)).toBeInViewport();
});

test("a failed write loses nothing", async ({ app }) => {
    await app.open();
    await startWriting(app, "");
    await app.set("databaseFault", "write");
    await app.field("Entry").fill("Worth keeping");
    await app.tap("Save entry");
    await expect(app.text("couldn't be saved")).toBeVisible();
    await app.tap("Back");
    await app.tap("Keep writing");
    await app.set("databaseFault", "none");
    await app.tap("Save entry");
    await expect(app.button(/Today\. Worth keeping/)).toBeVisible();
    await expect(left(app, 4)).toBeVisible();
});

test("an insight needs a connection and consent, survives a failed try, and says when it is outdated", async ({
    app,
}) => {
    await app.open({ standIns: { airplaneMode: true } });
    await startWriting(app, "A long day #refuse");
    await expect(app.button("Offline")).toBeDisabled();
    await app.set("airplaneMode", false);
    await app.tap("Get insight");
    await app.tap(AGREE);
    await expect(app.text("this try didn't count")).toBeVisible();

    await app.field("Entry").fill("A long day, but a friend rang.");
    await app.tap("Get insight");
    await expect(app.heading("Insight, made by AI")).toBeVisible();
    await expect(app.button(/^Get .*insight/)).toHaveCount(0);
    await expect(app.text("about the earlier text")).toHaveCount(0);
    await app.expectAccessible();

    await app.field("Entry").fill("A short day.");
    await app.tap("Save entry");
    await expect(left(app, 4)).toBeVisible();
    await app.tap(/A short day/);
    await expect(app.text("about the earlier text")).toBeVisible();
});

test("an insight that fails after the editor is closed says so", async ({
    app,
    page,
}) => {
    await app.open();
    const request = new Promise(resolve =>
        page.route(/\/journalInsight/, resolve, { times: 1 })
    );
    await startWriting(app, "A long day #refuse");
    await app.tap("Get insight");
    await app.tap(AGREE);
    const held = await request;
    await app.tap("Back");
    await app.button("Write").waitFor();
    await held.continue();
    await expect(app.text("No insight this time")).toBeVisible();
});

test("worrying words are saved, and bring help before anything is sent", async ({
    app,
}) => {
    const card = app.heading("You don't have to carry this alone");
    await app.open();
    await startWriting(app, "I can't do this any more");
    await expect(app.button(/Open Crisis help/)).toBeVisible();
    await app.field("Entry").fill("I want to die");
    await app.tap("Save entry");
    await expect(card).toBeVisible();
    await app.tap("Close");

    await app.tap(/Today\. I want to die/);
    await app.tap("Get insight");
    await expect(card).toBeVisible();
    await app.tap("Close");

    await app.tap("Edit");
    await app.field("Entry").fill("I said my goodbyes at lunch. #help");
    await app.tap("Get insight");
    await app.tap(AGREE);
    await expect(card).toBeVisible();
});

test("worrying words added to a saved entry bring help once", async ({
    app,
}) => {
    await app.open();
    await startWriting(app, "A long day");
    await app.tap("Save entry");
    await app.tap(/A long day/);
    await app.tap("Edit");
    await app.field("Entry").fill("I want to die");
    await app.tap("Save entry");
    await expect(app.button("Call 988")).toBeVisible();
    await app.tap("Close");
    await expect(app.button("Edit")).toBeVisible();
    await expect(app.button(/Open Crisis help/)).toBeVisible();
    await app.tap("Back");
    await app.tap("Write");
    await expect(app.field("Entry")).toBeEmpty();
});

test("worrying words bring help when they are left unsaved", async ({
    app,
}) => {
    await app.open();
    await startWriting(app, "I want to die");
    await app.tap("Back");
    await expect(app.button("Call 988")).toBeVisible();
    await app.tap("Close");
    await expect(app.button(/Draft/)).toBeVisible();
});

test("a false alarm before an insight costs one tap", async ({ app }) => {
    await app.open();
    await startWriting(app, "That meeting was so dull I want to die.");
    await app.tap("Get insight");
    await app.tap("Close");
    // By the time a person has read the card, the entry is saved and the link is there.
    await expect(app.heading("Edit entry")).toBeVisible();
    await expect(app.button(/Open Crisis help$/)).toBeVisible();
    await app.tap("Get insight");
    await app.tap(AGREE);
    await expect(app.heading("Insight, made by AI")).toBeVisible();
    await app.tap("Back");
    await expect(app.button("Write")).toBeVisible();
});

test("over the limit, help comes before the Paywall and the draft waits for Monday", async ({
    app,
}) => {
    const value = { type: "goal", title: "", body: "I wish I was dead" };
    await app.open({
        rows: {
            quotaUsed: [
                { kind: "journalEntries", period: "2027-01-18", used: 5 },
            ],
            drafts: [{ key: "journal:waiting", value }],
        },
    });
    await app.goTo("Journal");
    await app.tap(/Draft/);
    await app.tap("Save entry");
    await expect(app.button("Call 911")).toBeVisible();
    await app.tap("Close");

    await app.returnAt("2027-01-25T08:00");
    await app.field("Entry").fill("A better morning");
    await app.tap("Save entry");
    await expect(app.button("Goal. Today. A better morning")).toBeVisible();
});

test("the sample's entries can be filtered, searched and scrolled to the first", async ({
    app,
    page,
}) => {
    await app.open({ sample: "season" });
    await app.goTo("Journal");
    await app.button(/Three small things/).hover();
    await app.expectAccessible();
    await expect(async () => {
        await page.mouse.wheel(0, 5000);
        await expect(app.button(/Starting this/)).toBeInViewport({
            timeout: 500,
        });
    }).toPass();

    await app.choose("Goals");
    await expect(app.button(/Phone out of the bedroom/)).toBeInViewport();
    await expect(app.button(/Gratitude\./)).toHaveCount(0);

    await app.tap("Search");
    await app.field("Search check-ins and entries").fill("SCONES gran");
    await expect(app.button(/(Gratitude|Reflection|Goal)\./)).toHaveText([
        /Missing Gran/,
    ]);
    await app.expectAccessible();
    await app.tap("Filter by kind");
    await app.choose("Goal entries");
    await expect(app.heading("Nothing matches")).toBeVisible();
});

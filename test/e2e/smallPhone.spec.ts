import { BODY_LIMIT } from "../../domain/journal/journalForm";
import { expect, test } from "./support/test";

test.use({ viewport: { width: 320, height: 568 } });

test("a tall field's error stays in view until it is put right", async ({
    app,
}) => {
    await app.open();
    await app.goTo("Journal");
    await app.tap("Write");
    await app.field("Entry").fill("word ".repeat(BODY_LIMIT / 5 + 1));
    await app.tap("Save entry");

    const error = app.text(/^An entry holds up to/);
    await expect(error).toBeInViewport({ ratio: 1 });
    await app.field("Title").scrollIntoViewIfNeeded();
    await expect(error).toBeInViewport({ ratio: 1 });

    await app.field("Entry").fill("Shorter.");
    await expect(error).toBeHidden();
});

test("an empty or failed tab shows its button without scrolling", async ({
    app,
}) => {
    await app.open();
    await app.goTo("Journal");
    await expect(app.button("Write")).toBeInViewport({ ratio: 1 });

    await app.set("databaseFault", "read");
    await app.goTo("Coach");
    await expect(app.button("Try again")).toBeInViewport({ ratio: 1 });
});

test("a failed save at the foot of the sleep diary is seen", async ({
    app,
}) => {
    await app.open();
    await app.goTo("Tools");
    await app.tap(/^Insomnia, /);
    await app.tap(/^Sleep diary/);
    await app.set("databaseFault", "write");
    await app.choose("I dozed off");
    await expect(app.text("This night wasn't saved")).toBeInViewport();
});

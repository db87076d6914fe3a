import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { aCheckIn } from "@/test/builders/checkIn";
import { aTag } from "@/test/builders/tag";
import { expect, test } from "./support/test";

const chipsIn = (app, group) => app.role("group", group).getByRole("checkbox");

async function openManager(app) {
    await app.tap("Settings");
    await app.tap(/^Your tags/);
}

async function backToHome(app) {
    await app.tap("Back");
    await app.tap("Back");
}

test("a tag is made in place, renamed and archived", async ({ app }) => {
    await app.open();
    await app.tap("Good");
    await app.tap("New tag");
    await app.field("Tag name").fill("choir");
    await app.tap("Add tag");
    await expect(app.role("checkbox", "choir")).toBeChecked();
    await app.tap("Save check-in");

    await openManager(app);
    await app.tap("choir, 1 day, last used today");
    await app.tap("Rename");
    await app.field("Tag name").fill("Singing");
    await app.tap("Rename");
    await app.tap("Icon or emoji");
    await app.field("Search, or type an emoji").fill("🎤");
    await app.choose("🎤");
    await app.expectAccessible();
    await app.tap(/^Archive/);
    await backToHome(app);
    await expect(app.button(/^Feeling good today/)).toContainText("🎤 Singing");
    await app.tap("Check in again");
    await expect(chipsIn(app, "Tags")).toHaveCount(7);
});

test("with 120 loose tags the form stays short, and the unused are archived together", async ({
    app,
}) => {
    const activityTags = Array.from({ length: 113 }, (_, index) =>
        aTag(`Habit ${index}`)
    );
    const moodEntries = [aCheckIn("2027-01-20", { tagIds: ["Habit 90"] })];
    await app.open({ rows: { activityTags, moodEntries } });
    await app.tap("Good");
    await expect(chipsIn(app, "Tags")).toHaveCount(12);
    await expect(app.role("checkbox", "Habit 90")).toBeVisible();
    await app.tap("108 more");
    await app.field("Search tags").fill("habit 77");
    await app.choose("Habit 77");
    await app.expectAccessible();
    await app.tap("Done");
    await expect(app.role("checkbox", "Habit 77")).toBeChecked();
    await app.tap("Save check-in");

    await openManager(app);
    await app.tap("Review and archive");
    await app.choose("Habit 0");
    await app.tap("Archive 110 tags");
    await backToHome(app);
    await app.tap("Check in again");
    await expect(chipsIn(app, "Tags")).toHaveCount(10);
});

test("a group is filled and ordered, and the form remembers how it was folded", async ({
    app,
}) => {
    await app.open();
    await openManager(app);
    await app.tap("New group");
    await app.field("Group name").fill("People");
    await app.tap("Add group");
    for (const tag of ["Work", "Social", "Family"]) await app.choose(tag);
    await app.tap("Save group");
    await app.tap("Edit People");
    await app.tap("Reorder its tags");
    const place = tag => app.role("slider", `Place of ${tag}`);
    await place("Work").dragTo(place("Family"), { steps: 8 });
    await place("Family").press("ArrowUp");
    await app.expectAccessible();
    await app.tap("Save order");
    await backToHome(app);

    await app.tap("Good");
    await app.tap("People");
    await expect(chipsIn(app, "People")).toHaveText([
        /Family/,
        /Social/,
        /Work/,
    ]);
    await app.choose("Sleep");
    await app.tap("Other tags");
    await expect(app.button("Other tags, Sleep")).toBeVisible();
    await app.expectAccessible();
    await app.tap("Save check-in");
    await app.tap("Check in again");
    await expect(chipsIn(app, "People")).toHaveCount(3);
    await expect(app.role("checkbox", "Sleep")).toBeHidden();
});

test("a chosen tag that is merged while the form is open becomes the kept one", async ({
    app,
}) => {
    const { exercise } = BUILT_IN_TAGS;
    await app.open({
        rows: {
            activityTags: [aTag("Gym", { pinned: true })],
            moodEntries: [
                aCheckIn("2027-01-19", { tagIds: [exercise.id] }),
                aCheckIn("2027-01-20", { tagIds: ["Gym"] }),
            ],
        },
    });
    await app.tap("Good");
    await app.choose("Gym");
    await app.tap("All tags");
    await app.tap("Pin, group or edit tags");
    await app.tap(/^Gym/);
    await app.tap("Merge into another tag");
    await app.tap("Exercise");
    await app.tap("Merge");
    await expect(
        app.button("Exercise, 2 days, last used yesterday")
    ).toBeVisible();
    await app.tap("Back");
    await app.tap("Done");
    await expect(chipsIn(app, "Pinned")).toHaveText([/Exercise/]);
    await expect(app.role("checkbox", "Exercise")).toBeChecked();
});

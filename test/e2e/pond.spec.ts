import { aCheckIn } from "@/test/builders/checkIn";
import { expect, test } from "./support/test";

test("a visitor comes, and the user names the frog and chooses who sits", async ({
    app,
}) => {
    await app.open({
        time: "2027-01-21T09:00",
        rows: {
            moodEntries: ["2027-01-10", "2027-01-19", "2027-01-20"].map(date =>
                aCheckIn(date, { mood: "good" })
            ),
        },
    });
    await expect(app.text("A snail came by")).toBeVisible();
    await expect(app.role("img", /3 fireflies.*Visiting: snail/)).toBeVisible();
    await app.tap("The frog");
    await expect(app.text("I have no name yet")).toBeVisible();

    await app.tap("Meet your visitor");
    await app.tap("Name the frog");
    await app.field("Name").fill("Pickle");
    await app.tap("Save");
    await expect(app.button("Rename Pickle")).toBeVisible();
    await app.expectAccessible();
    await app.tap("Choose who sits at the pond");
    await app.choose("Snail");
    await expect(app.role("checkbox", "Snail")).not.toBeChecked();

    await app.reopen();
    await expect(app.button("Pickle, the frog")).toBeVisible();
    await expect(app.role("img", /open lilies$/)).toBeVisible();
});

import { addDays } from "@/domain/dates/localDate";
import { aCheckIn } from "@/test/builders/checkIn";
import { expect, test } from "./support/test";

/** Every third day of three years, each year a face better than the last. */
const moodEntries = [
    ["low", "Tired"],
    ["okay", "Tired"],
    ["good", "Calm"],
].flatMap(([mood, feeling], year) =>
    Array.from({ length: 120 }, (_, step) =>
        aCheckIn(addDays(`${2020 + year}-01-01`, 3 * step), {
            mood,
            feelings: [feeling],
            intensity: mood === "low" ? 5 : 3,
        })
    )
);

test("an old diary opens on All, tells of its rise, and leads to its years, rhythms and feelings", async ({
    app,
}) => {
    await app.open({
        rows: { moodEntries },
        standIns: { subscription: "pro" },
    });
    await app.goTo("Insights");
    await expect(app.heading("Your mood has risen year by year")).toBeVisible();
    await app.role("slider", "Mood over all your check-ins").press("ArrowLeft");
    await expect(
        app.button("Open November 2022: Good, 4.0 · 10 days")
    ).toBeVisible();
    await app.expectAccessible();

    await app.tap("Year against year");
    await expect(app.heading("2022 was brighter than 2021")).toBeVisible();
    await app.tap("Back");
    await app.tap("Rhythms, No clear rhythm so far");
    await expect(
        app.text("No clear difference between weekends")
    ).toBeVisible();
    await app.expectAccessible();
    await app.tap("Back");

    await app.tap("Feelings, Tired on 240 days");
    await app.choose("30 days");
    await expect(app.heading("No feelings here yet")).toBeVisible();
    await app.choose("All");
    await app.tap("Tired, 240 days · 120 strong");
    await expect(app.text("120 of 240 days")).toBeVisible();
    await app.expectAccessible();

    await app.set("subscription", "lapsed");
    await expect(app.heading("This comes with Pro")).toBeVisible();
    await expect(app.button("Crisis help")).toBeVisible();
});

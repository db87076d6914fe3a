import { addDays } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { moodNearest } from "@/domain/mood/moodScale";
import { aCheckIn } from "@/test/builders/checkIn";
import { aTag } from "@/test/builders/tag";
import { watchPatternLooks } from "./support/patternLooks";
import { expect, test } from "./support/test";

const TODAY = "2027-01-21";
const SCORES = [4, 3, 5, 2, 3, 3, 4, 2, 5, 3, 3, 4, 4, 2];
const EXERCISED = [0, 2, 5, 8, 9, 13];
const PRO = { subscription: "pro" };

/** The first days of those check-ins, filled in today and ending yesterday. */
const firstDays = count => ({
    moodEntries: SCORES.slice(0, count).map((score, day) =>
        aCheckIn(addDays(TODAY, day - count), {
            mood: moodNearest(score),
            tagIds: EXERCISED.includes(day) ? [BUILT_IN_TAGS.exercise.id] : [],
            createdAt: `${TODAY}T20:00:00.000Z`,
        })
    ),
});

async function checkIn(app, mood, ...tags) {
    await app.goTo("Home");
    await app.tap(mood);
    for (const tag of tags) await app.choose(tag);
    await app.tap("Save check-in");
    await expect(app.button("Save check-in")).toBeHidden();
}

test("acceptance 11: ten days need more data, and show progress and averages but no r", async ({
    app,
}) => {
    await app.open({ rows: firstDays(10), standIns: PRO });
    await app.goTo("Insights");

    await expect(app.text("10 of 14 days")).toBeVisible();
    await expect(app.text("Your 4 best days held")).toBeVisible();
    await app.expectAccessible();

    await app.tap(/^All you track/);
    await app.tap("Exercise, Need more data, 5 days, average mood 4.0");
    await expect(app.role("img", "5 days with: 3 of 5 good")).toBeVisible();
    await expect(
        app.text("It can be measured after 4 more days")
    ).toBeVisible();
    await expect(app.text(/\br (is )?[+−0]/)).toHaveCount(0);
});

test("the fourteenth day brings r and an early sign, worked out once and only in sight", async ({
    app,
    page,
}) => {
    await app.open({ rows: firstDays(13), standIns: PRO });
    const looks = await watchPatternLooks(page);
    await app.goTo("Insights");
    await app.choose("90 days");
    await app.tap(/^Exercise. Need more data/);
    await app.tap("Back");

    await checkIn(app, "Low", "Exercise");
    await app.tap("Not now");
    expect(await looks()).toBe(1);

    await app.goTo("Insights");
    await app.tap("Exercise. Too early. May just be weekends");
    await expect(app.heading("Perhaps brighter with exercise")).toBeVisible();
    await expect(app.heading("What else may explain it")).toBeVisible();
    await app.tap(/^The figures/);
    await expect(app.text("Pearson r is +0.28 over 14 days")).toBeVisible();
    expect(await looks()).toBe(2);
});

test("the chart counts a day once, leaves gaps, and opens the day that is touched", async ({
    app,
}) => {
    const monday = [1, 2, 3].map(() =>
        aCheckIn("2027-01-18", { mood: "awful" })
    );
    const tuesday = aCheckIn("2027-01-19", {
        mood: "great",
        note: "Sun at last",
    });
    await app.open({ rows: { moodEntries: [...monday, tuesday] } });
    await app.goTo("Insights");
    await expect(app.text("Average 3.0")).toBeVisible();
    await expect(app.text("Each day counts once in the average")).toBeVisible();

    const chart = app.role("slider", "Mood over the last 7 days");
    await chart.press("ArrowLeft");
    await expect(chart).toHaveAttribute(
        "aria-valuetext",
        "Wednesday 20 January: No check-in"
    );
    await chart.click({ position: { x: 220, y: 20 } });
    await app.tap("Open Tuesday 19 January: Great, 5.0");
    await expect(app.text("Sun at last")).toBeVisible();
});

test("the sample's headlines open their evidence and their days", async ({
    app,
}) => {
    await app.open({ sample: "season" });
    await app.goTo("Insights");
    await expect(app.heading("Your harder days have")).toBeVisible();
    await expect(app.button(/^Lower after screen time/)).toBeVisible();
    await expect(app.text(/^The hard day may come first/)).toBeVisible();
    await app.expectAccessible();

    await app.tap(/^Brighter after longer sleep/);
    await expect(app.role("img", /or more: \d in 10 good$/)).toBeVisible();
    await app.expectAccessible();
    await app.tap(/^Why this/);
    await expect(app.role("img", /^Scatter plot/)).toBeVisible();
    await expect(app.heading("How much, in mood points an hour")).toBeVisible();
    await app.expectAccessible();
    await app.tap("How patterns work");
    await expect(app.heading("A link is not a cause")).toBeVisible();
    await app.expectAccessible();
    for (let page = 0; page < 3; page++) await app.tap("Back");

    await app.tap(/^Health values, Time asleep/);
    await expect(app.button(/^Resting heart rate, /)).toBeVisible();
    await app.choose("Tags");
    await expect(
        app.button(/^Outdoors, Too early.*May just be exercise/)
    ).toBeVisible();
    await app.expectAccessible();

    await app.tap(/^Exercise, Solid/);
    await app.heading("How often").waitFor();
    // The foot comes with the page, so this does not wait.
    expect(await app.button(/^(Your goal|Make it a goal)/).count()).toBe(1);
    await app.tap(/^See all \d+ days/);
    await app.expectAccessible();
    await app.set("subscription", "lapsed");
    await expect(app.heading(/^\d patterns are waiting/)).toBeVisible();
    await expect(app.button(/^Open /)).toHaveCount(0);
});

test("a long list of tags can be searched, and the tag manager opens a tag's page", async ({
    app,
}) => {
    const activityTags = Array.from({ length: 113 }, (_, index) =>
        aTag(`hobby ${index}`, { since: TODAY })
    );
    await app.open({ rows: { ...firstDays(14), activityTags }, standIns: PRO });
    await app.goTo("Insights");
    await app.tap("All you track, 120 tags");
    await app.expectAccessible();
    await app.field("Find a tag").fill(" HOBBY 112");
    await expect(app.button(/^hobby/)).toHaveCount(1);
    await app.tap("hobby 112, No clear link · Not used yet");
    await expect(app.heading("Nothing to compare yet")).toBeVisible();
    await app.tap("Back");
    await app.tap("Back");

    await app.goTo("Home");
    await app.tap("Settings");
    await app.tap(/^Your tags/);
    await app.tap(/^Exercise/);
    await app.tap("Its days and your mood");
    await expect(app.text(/^From your whole journal/)).toBeVisible();
    await expect(app.heading("How often")).toBeVisible();
});

test("a free user gets the week's chart and a true count, and the rest on buying", async ({
    app,
}) => {
    await app.open({ rows: firstDays(13) });
    await app.goTo("Insights");
    await expect(app.heading("13 of 14 days")).toBeVisible();

    await checkIn(app, "Low", "Exercise");
    await app.tap("Not now");
    await app.goTo("Insights");
    await expect(app.heading("No firm patterns yet")).toBeVisible();
    await expect(app.role("slider", "Mood over the last 7 days")).toBeVisible();
    await expect(app.heading("Mood mix")).toHaveCount(0);
    await expect(app.text(/exercise/i)).toHaveCount(0);
    await expect(app.button("Crisis help")).toBeVisible();
    await app.expectAccessible();

    await app.choose("90 days");
    await app.tap("Continue");
    await expect(
        app.role("slider", "Mood over the last 90 days")
    ).toBeVisible();
    await expect(app.heading("Mood mix")).toBeVisible();
});

test("a failed read offers a retry, and an empty database a check-in", async ({
    app,
}) => {
    await app.open();
    await expect(app.button("Good")).toBeVisible();
    await app.set("databaseFault", "read");
    // The tab may have been read ahead. A new day needs a new read.
    await app.returnAt("2027-01-22T09:00");
    await app.goTo("Insights");
    await expect(app.heading("This didn't load")).toBeVisible();
    await app.set("databaseFault", "none");
    await app.tap("Try again");
    await expect(app.button("Check in")).toBeVisible();
});

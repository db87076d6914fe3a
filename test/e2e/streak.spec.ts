import { aCheckIn } from "@/test/builders/checkIn";
import { readJson } from "@/test/builders/exportFiles";
import { expect, test } from "./support/test";
import { downloadAfter, openYourData } from "./support/yourData";

const checkedInOn = (...dates) => ({
    moodEntries: dates.map(date => aCheckIn(date)),
});
const expectStreak = (app, days) =>
    expect(app.button(new RegExp(`^${days}-day streak`))).toBeVisible();

test("acceptance 3: with today still empty, the streak counts up to yesterday", async ({
    app,
}) => {
    await app.open({ rows: checkedInOn("2027-01-19", "2027-01-20") });
    await expectStreak(app, 2);
    await app.returnAt("2027-01-22T08:00");
    await expect(app.button(/^0-day streak. Best 2/)).toBeVisible();
    await app.returnAt("2027-01-19T08:00");
    await expectStreak(app, 1);
});

test("filling a gap and deleting a day change the streak at once", async ({
    app,
}) => {
    await app.open({
        time: "2026-05-06T10:00",
        rows: checkedInOn(
            "2026-05-01",
            "2026-05-02",
            "2026-05-03",
            "2026-05-04"
        ),
    });
    await expectStreak(app, 0);
    await app.tap("Good");
    await app.tap(/Change the day or time/);
    await expect(app.role("radio", /^Thursday 7 May/)).toBeDisabled();
    await app.role("slider", "Hour").press("ArrowUp");
    await expect(app.button("Done")).toBeDisabled();
    await app.choose(/^Tuesday 5 May/);
    await app.expectAccessible();
    await app.tap("Done");
    await app.tap("Save check-in");
    await app.tap("Back to the pond");
    await expectStreak(app, 5);

    await app.tap("History");
    await app.choose(/^Sunday 3 May/);
    await app.tap(/^Delete good check-in/);
    await app.tap("Delete");
    await app.tap("Back");
    await expectStreak(app, 2);
});

test("Home offers a new check-in when midnight passes while it is open", async ({
    app,
    page,
}) => {
    await page.clock.install();
    await app.open({
        time: "2027-01-21T23:55",
        rows: checkedInOn("2027-01-21"),
    });
    await expect(app.text("Feeling good today")).toBeVisible();
    await page.clock.fastForward("06:00");
    await expect(app.heading("How are you today?")).toBeVisible();
    await expectStreak(app, 1);
});

test("Monday's reminder, tapped after midnight, offers Monday", async ({
    app,
}) => {
    await app.open({
        time: "2027-01-19T00:20",
        rows: checkedInOn("2027-01-17"),
        standIns: { reminderTapped: true },
    });
    await app.tap("Count this for Monday");
    await expect(app.button(/^Yesterday, /)).toBeVisible();
    await app.choose("Okay");
    await app.tap("Save check-in");
    await expectStreak(app, 2);
});

test.describe("Home cheers nothing and puts help first", () => {
    async function expectQuietHome(app) {
        await expect(app.text("I'm here with you")).toBeVisible();
        const help = await app.button("Crisis help").last().boundingBox();
        const streak = await app.button(/-day streak/).boundingBox();
        expect(help.y).toBeLessThan(streak.y);
    }

    test("when an awful evening runs past midnight", async ({ app }) => {
        await app.open({ time: "2027-01-21T23:50" });
        await app.tap("Awful");
        await app.tap("Save check-in");
        await app.tap("Not now");
        await expectStreak(app, 1);
        await app.returnAt("2027-01-22T00:10");
        await expectQuietHome(app);

        await app.returnAt("2027-01-22T08:00");
        await expect(app.text("How is this morning?")).toBeVisible();
    });

    test("after the crisis card, whatever the mood", async ({ app }) => {
        await app.open({ rows: checkedInOn("2027-01-20", "2027-01-21") });
        await app.openCrisisHelp();
        await app.tap("Close");
        await expectQuietHome(app);
    });
});

test("a milestone waits for a check-in that is not awful, and comes once", async ({
    app,
}) => {
    await app.open({ rows: checkedInOn("2027-01-19", "2027-01-20") });
    await app.tap("Awful");
    await app.tap("Save check-in");
    await app.tap("Not now");
    await expectStreak(app, 3);
    for (const mood of ["Okay", "Good"]) {
        await app.tap("Check in again");
        await app.choose(mood);
        await app.tap("Save check-in");
        if (mood === "Good") break;
        await expect(app.heading("3 days in a row")).toBeVisible();
        await app.expectAccessible();
        await app.tap("Back to the pond");
    }
    await app.tap(/^Feeling good today/);
    await expect(app.button(/^Edit /)).toHaveCount(3);
    await expect(app.heading("3 days in a row")).toBeHidden();
});

test.describe("in Berlin", () => {
    test.use({ timezoneId: "Europe/Berlin" });

    test("the streak holds across the change to summer time", async ({
        app,
    }) => {
        await app.open({
            time: "2026-03-30T00:30",
            rows: checkedInOn("2026-03-28", "2026-03-29", "2026-03-30"),
        });
        await expectStreak(app, 3);
    });
});

test.describe("on a journey", () => {
    // Chromium takes one override only, and a plain undefined means the default.
    test.use({ timezoneId: ({ locale: _ }, provide) => provide(undefined) });

    async function board(page) {
        const devTools = await page.context().newCDPSession(page);
        return timezoneId =>
            devTools.send("Emulation.setTimezoneOverride", { timezoneId });
    }

    test("west over the date line, a check-in waits in tomorrow and then counts once", async ({
        app,
        page,
    }) => {
        const flyTo = await board(page);
        await flyTo("Pacific/Auckland");
        await app.open({
            time: "2026-06-11T09:00",
            rows: checkedInOn("2026-06-10"),
        });
        await app.tap("Great");
        await app.tap("Save check-in");
        await expectStreak(app, 2);

        await app.setVisibility("hidden");
        await flyTo("Pacific/Honolulu");
        await app.setVisibility("visible");
        await expect(app.text("Wednesday 10 June")).toBeVisible();
        await expectStreak(app, 1);
        await app.tap("History");
        await app.choose("Thursday 11 June, great");
        await app.tap(/^Edit great check-in at 9:0\d am/);
        await app.choose("Okay");
        await app.tap("Save changes");
        await expect(app.role("radio", "Thursday 11 June, okay")).toBeChecked();
        await app.tap("Back");

        await app.returnAt("2026-06-11T08:00");
        await expectStreak(app, 2);
        await app.tap("History");
        await expect(app.button(/^Edit /)).toHaveCount(1);
        await expect(
            app.button(/^Edit okay check-in at 9:0\d am/)
        ).toBeVisible();
    });

    test("east, a check-in keeps its day and time, also after an edit and in an export", async ({
        app,
        page,
    }) => {
        const flyTo = await board(page);
        await flyTo("America/Los_Angeles");
        await app.open({
            time: "2026-06-10T22:00",
            standIns: { subscription: "pro" },
        });
        await app.tap("Good");
        await app.tap("Save check-in");
        await expectStreak(app, 1);

        await flyTo("Europe/Berlin");
        await page.reload();
        await expect(app.text("Thursday 11 June")).toBeVisible();
        await expectStreak(app, 1);
        await app.tap("History");
        await app.choose("Wednesday 10 June, good");
        await app.tap(/^Edit good check-in/);
        await app.choose("Great");
        await app.tap("Save changes");
        await expect(
            app.role("radio", "Wednesday 10 June, great")
        ).toBeChecked();
        await expect(
            app.button(/^Edit great check-in at 10:0\d pm/)
        ).toBeVisible();

        await app.tap("Back");
        await openYourData(app);
        await app.choose(/JSON/);
        const { bytes } = await downloadAfter(app, "Export");
        expect(readJson(bytes).MoodEntry).toMatchObject([
            { localDate: "2026-06-10", mood: "great" },
        ]);
    });
});

test("on a short, wide window the frog's words stay clear of the greeting", async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 1366, height: 640 });
    await app.open();
    const greeting = await app.heading("Good evening").boundingBox();
    const words = await app.text("lights a firefly").boundingBox();
    expect(words.y).toBeGreaterThan(greeting.y + greeting.height);
});

for (const mood of ["low", "good"]) {
    test(`at launch on a ${mood} day, help and the streak stay where they are first drawn`, async ({
        app,
        page,
    }) => {
        await app.open({
            rows: {
                moodEntries: [
                    aCheckIn("2027-01-14"),
                    aCheckIn("2027-01-21", { mood }),
                ],
            },
            standIns: { subscription: "pro" },
        });
        const report = app.button(/^Your weekly report is ready/);
        await report.waitFor();
        await page.addInitScript(() => {
            globalThis.places = new Set();
            (function look() {
                document
                    .querySelectorAll(
                        "[aria-label='Breathe'], [aria-label*='-day streak']"
                    )
                    .forEach((part, index) =>
                        globalThis.places.add(
                            `${index} at ${part.getBoundingClientRect().y}`
                        )
                    );
                requestAnimationFrame(look);
            })();
        });
        await app.reopen();
        await report.waitFor();
        await page.waitForFunction(
            () =>
                globalThis.places.size > 0 &&
                globalThis.statementsUnderWay === 0
        );
        expect(await page.evaluate(() => globalThis.places.size)).toBe(2);
    });
}

test("the pond moves only while it is in sight", async ({ app }) => {
    const countMoving = () =>
        app.page.evaluate(
            () =>
                document
                    .getAnimations()
                    .filter(({ playState }) => playState === "running").length
        );
    await app.open({ sample: "season" });
    await expect(app.button(/-day streak/)).toBeVisible();
    expect(await countMoving()).toBe(0);

    await app.page.emulateMedia({ reducedMotion: "no-preference" });
    await app.reopen();
    // The frog's breath and blink are two, and the rest are fireflies.
    await expect.poll(countMoving).toBeGreaterThan(2);
    await app.setVisibility("hidden");
    await expect.poll(countMoving).toBe(0);
});

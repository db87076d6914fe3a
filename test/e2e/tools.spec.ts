import { SMALL_DIARY } from "@/test/builders/smallDiary";
import { expect, test } from "./support/test";

const figure = (app, words) => app.role("img", words);

test.describe("breathing", () => {
    test.beforeEach(({ page }) => page.clock.install());

    /** Begins with the page's timers stopped, so that only the test moves time. */
    async function begin(app) {
        await app.button("Begin").waitFor();
        const now = await app.page.evaluate(() => Date.now());
        await app.page.clock.pauseAt(now + 30_000);
        await app.tap("Begin");
        await expect(app.text("Breathe in")).toBeVisible();
    }

    async function watchWakeLock(page) {
        await page.addInitScript(() => {
            navigator.wakeLock.request = async () => {
                window.isAwake = true;
                return { release: async () => (window.isAwake = false) };
            };
        });
        return () => page.evaluate(() => window.isAwake);
    }

    async function skipToEnd(app) {
        await app.page.clock.fastForward("05:30");
        await app.page.clock.resume();
    }

    test("marks each phase, keeps time, and pauses in the background", async ({
        app,
    }) => {
        const { clock } = app.page;
        const frog = app.page.getByTestId("breathing-frog");
        const isAwake = await watchWakeLock(app.page);
        await app.page.emulateMedia({ reducedMotion: "no-preference" });
        await app.open();
        await app.goTo("Tools");
        await app.expectAccessible();
        await app.tap("Steady, Box 4-4-4-4 breathing");
        await app.choose("3 min");
        await app.expectAccessible();
        const empty = await frog.boundingBox();

        await begin(app);
        await clock.runFor(4100);
        await expect(app.text("with soft shoulders · 4")).toBeVisible();
        expect((await frog.boundingBox()).width).toBeGreaterThan(
            empty.width * 1.2
        );
        await expect.poll(() => app.get("pulses")).toEqual(["double", "light"]);
        await expect.poll(isAwake).toBe(true);

        // One very late timer.
        await clock.fastForward(37_000);
        await expect(app.text("slowly and evenly · 3")).toBeVisible();

        await app.returnAt("2027-01-21T21:10");
        await expect(app.text("Paused")).toBeVisible();
        await expect.poll(isAwake).toBe(false);
        await clock.fastForward("10:00");
        await app.tap("Resume");
        await expect(app.text("through your nose · 4")).toBeVisible();
        await expect(app.text("2:40 left")).toBeVisible();

        await skipToEnd(app);
        await expect(figure(app, "3:12 of steady breathing")).toBeVisible();
        await app.expectAccessible();
        await app.tap("Check in");
        await expect(app.button("Save check-in")).toBeVisible();
    });

    test("plays only the sounds that were chosen, and only while it runs", async ({
        app,
    }) => {
        await app.page.addInitScript(() => {
            const { play } = HTMLMediaElement.prototype;
            window.players = [];
            HTMLMediaElement.prototype.play = function () {
                window.players.push(this);
                return play.call(this);
            };
        });
        const heard = () =>
            app.page.evaluate(() =>
                window.players
                    .filter(player => !player.paused && player.currentTime > 0)
                    .map(player => /sounds\/([\w-]+)/.exec(player.src)[1])
                    .sort()
            );
        await app.open();
        await app.tap("Breathe");
        await app.choose("Wind down");
        await begin(app);
        expect(await app.page.evaluate(() => window.players)).toEqual([]);

        await app.choose("Tones");
        await app.choose("Rain");
        await expect.poll(heard).toEqual(["rain"]);
        await app.page.clock.fastForward(11_100);
        await expect.poll(heard).toEqual(["out-8", "rain"]);
        await app.setVisibility("hidden");
        expect(await heard()).toEqual([]);
        await app.setVisibility("visible");
        await app.tap("Resume");
        await expect.poll(heard).toEqual(["in-4", "rain"]);
        await app.page.clock.resume();
        await app.tap("Pause");
        await expect.poll(heard).toEqual([]);

        await app.reopen();
        await app.tap("Breathe");
        await app.tap("Begin");
        await expect.poll(heard).toContain("rain");
        await app.tap("Close");
        await expect.poll(heard).toEqual([]);
    });

    test("logs only a finished session, and remembers how it felt", async ({
        app,
    }) => {
        await app.open();
        await app.goTo("Tools");
        await app.tap(/^Calm, /);
        await app.choose("Vibration");
        await app.tap("Begin");
        await app.tap("Close");

        await app.tap(/^Calm, /);
        await begin(app);
        await skipToEnd(app);
        await expect(figure(app, "1:00 of calm breathing")).toBeVisible();
        await expect(figure(app, "1 calming tool this week")).toBeVisible();
        expect(await app.get("pulses")).toBeNull();
        await app.choose("The same");
        await app.choose("Better");
        await app.tap("Done");
        await app.tap(
            "Calm breathing has helped, You felt better after it once"
        );
        await expect(app.text(/^1.better$/)).toBeVisible();
        await app.expectAccessible();
    });
});

test.describe("grounding", () => {
    const field = app => app.field("Write it down, if you like");

    async function start(app) {
        await app.goTo("Tools");
        await app.tap(/^Come back to the room/);
    }

    async function walkToLastPage(app) {
        for (const sense of ["see", "feel", "hear", "smell"]) {
            await expect(
                app.heading(new RegExp(`you can ${sense}$`))
            ).toBeVisible();
            await app.tap("Next");
        }
    }

    test("keeps what was typed, and is logged once when finished", async ({
        app,
    }) => {
        await app.open();
        await start(app);
        await field(app).fill("A blue mug");
        await app.expectAccessible();
        await app.tap("Close");

        await start(app);
        await expect(field(app)).toHaveValue("A blue mug");
        await walkToLastPage(app);
        await field(app).fill("Mint");
        await app
            .button("Finish")
            .evaluate(button => [button.click(), button.click()]);
        await expect(
            app.text("I could see: A blue mug I could taste: Mint")
        ).toBeVisible();
        await expect(figure(app, "1 calming tool this week")).toBeVisible();
        await app.tap("Done");

        await start(app);
        await expect(field(app)).toHaveValue("");
    });

    test("can be reread and deleted later", async ({ app }) => {
        await app.open({ rows: { toolSessions: SMALL_DIARY.ToolSession } });
        await app.goTo("Tools");
        await app.tap("Past tools");
        await app.tap(/^Grounding, .*with a note/);
        await expect(app.text("A private view")).toBeVisible();
        await app.expectAccessible();
        await app.tap("Delete this record");
        await app.tap("Delete");
        await expect(app.heading("No past tools")).toBeVisible();
    });

    test("works while the records can't be read", async ({ app }) => {
        await app.open();
        await app.set("databaseFault", "read");
        await start(app);
        await walkToLastPage(app);
        await expect(app.heading("One thing you can taste")).toBeVisible();
    });

    test("ends on the crisis card when its words call for it", async ({
        app,
    }) => {
        await app.open();
        await start(app);
        await field(app).fill("I want to kill myself");
        await expect(app.button(/Open Crisis help/)).toBeVisible();
        await walkToLastPage(app);
        await app.tap("Finish");
        await expect(app.button(/^Call 911/)).toBeVisible();
    });
});

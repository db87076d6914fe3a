import { aCheckIn } from "@/test/builders/checkIn";
import { aPlanLine } from "@/test/builders/safetyPlan";
import { expect, test } from "./support/test";

const SIGN = "I start thinking about killing myself";
const PLAN_LINK = /^Your safety plan/;

test("a plan is offered on a calm day, written without the card, and used from the card", async ({
    app,
}) => {
    const moodEntries = [
        aCheckIn("2027-01-20", { mood: "awful" }),
        aCheckIn("2027-01-21", { mood: "good" }),
    ];
    await app.open({ rows: { moodEntries } });
    await app.tap(/^A plan for hard days/);
    await app.tap("Write my plan");
    await expect(app.button("Crisis help")).toBeInViewport();
    await app.field("My warning signs 1").fill(SIGN);
    await expect(app.button(/Open Crisis help/)).toBeInViewport();
    await app.tap("Next");
    await app.tap("Add A shower");
    await app.tap("Next");
    await app.tap("Skip");
    await app.field("People I can call or text 1").fill("Mum");
    await app.field(/^Phone number/).fill("+44 (0)20 7946 0958");
    await app.expectAccessible();
    await app.tap("Close");
    await expect(app.text(SIGN)).toBeVisible();
    await expect(app.button("Call 911")).toBeHidden();

    await app.reopen();
    await app.openCrisisHelp();
    const [number, link] = [
        await app.button("Call 911").boundingBox(),
        await app.button(PLAN_LINK).boundingBox(),
    ];
    expect(link.y).toBeGreaterThan(number.y);
    await app.tap(PLAN_LINK);
    await expect(app.text("A shower")).toBeVisible();
    await app.tap(/^Call Mum/);
    expect(await app.get("lastLink")).toBe("tel:+442079460958");
    await app.tap(/^Text Mum/);
    expect(await app.get("lastLink")).toBe("sms:+442079460958");
    await app.expectAccessible();
});

/** Runs in the page: SQLite is sent no check-in until `release()`. */
function holdCheckIn() {
    Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
        apply(post, worker, message) {
            const send = () => Reflect.apply(post, worker, message);
            const sql = String(message[0]?.data?.source);
            if (sql.includes('insert into "mood_entries"'))
                globalThis.release = send;
            else send();
        },
    });
}

test("a check-in that is still saving when the plan opens closes behind it", async ({
    app,
    page,
}) => {
    await app.open({ rows: { safetyPlanLines: [aPlanLine("signs", SIGN)] } });
    await app.openCrisisHelp();
    await app.button(PLAN_LINK).waitFor();
    await app.tap("Close");
    await app.tap("Awful");
    await app.field("Note").fill("I want to kill myself");
    await page.evaluate(holdCheckIn);
    await app.tap("Save check-in");
    await app.tap(PLAN_LINK);
    await page.waitForFunction(() => globalThis.release);
    await page.evaluate(() => globalThis.release());

    await expect(app.text(SIGN)).toBeVisible();
    await app.finishStatements();
    await app.tap("Back");
    await app.tap("Close");
    await expect(app.heading(/Want a hand/)).toBeVisible();
});

test("the lock screen's crisis card does not lead to the plan", async ({
    app,
}) => {
    await app.open({
        settings: { lockEnabled: true },
        rows: { safetyPlanLines: [aPlanLine("signs", SIGN)] },
    });
    await expect(app.button("Settings")).toBeVisible();
    await app.openCrisisHelp();
    await expect(app.button(PLAN_LINK)).toBeVisible();

    await app.set("biometricsVerdict", "failed");
    await app.returnAt("2027-01-21T22:00");
    await app.tap("Crisis help");
    await expect(app.button("Call 911")).toBeVisible();
    await expect(app.button(PLAN_LINK)).toBeHidden();
});

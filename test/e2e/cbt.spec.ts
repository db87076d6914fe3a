import { questionsIn, sessionOf } from "@/domain/cbt/content/catalogue";
import { anAttempt, aWindow, nightsUpTo } from "@/test/builders/cbt";
import { expect, test } from "./support/test";

const PRO = { subscription: "pro" };

const leftAt = (programId, sessionId, stepId, answers = {}) =>
    anAttempt(programId, sessionId, answers, {
        stepIndex: sessionOf({ programId, sessionId }).steps.findIndex(
            step => step.id === stepId
        ),
    });

async function openProgramme(app, title, options?) {
    if (options) await app.open(options);
    await app.goTo("Tools");
    await app.tap(new RegExp(`^${title}, `));
}

test("acceptance 8: a session left at step 3 resumes there with its answers", async ({
    app,
    page,
}) => {
    await openProgramme(app, "Anxiety", { standIns: PRO });
    await app.tap(/^Session 2, /);
    await app.choose("More than I expected");
    await app.tap("Next");
    await app.tap("Next");
    await app.field("The worry").pressSequentially("The rent");
    await app.expectAccessible();

    await app.reopen();
    await openProgramme(app, "Anxiety");
    await app.tap("Continue session 2");
    await expect(app.text("3 of 7")).toBeVisible();
    await expect(app.field("The worry")).toHaveValue("The rent");
    await app.tap("Back");
    await app.tap("Back");
    await expect(app.role("radio", "More than I expected")).toBeChecked();
});

test("a free user gets the first session, and keeps past answers to locked ones", async ({
    app,
}) => {
    const cbtProgress = [
        leftAt("stress", "weigh-a-thought", "record-emotion", {
            thought: "I'm behind",
        }),
    ];
    await openProgramme(app, "Stress", { rows: { cbtProgress } });
    await expect(app.button(/, Locked, /)).toHaveCount(5);
    await app.expectAccessible();
    await app.tap("Start session 1");
    await expect(app.heading("Before you begin")).toBeVisible();
    await app.tap("Close");

    await app.tap(/^Session 4, /);
    await expect(app.text("I'm behind")).toBeVisible();
    await expect(app.heading("Hear both sides")).toBeHidden();
    await app.tap("Back");
    await app.tap(/^Session 2, /);
    await expect(app.heading("Moonpond Pro")).toBeVisible();
});

test("a programme's first page keeps help in view on a small phone", async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openProgramme(app, "Stress", {});
    await app.tap("Start session 1");
    await expect(app.button("Crisis help")).toBeInViewport({ ratio: 1 });
    await app.tap("Crisis help");
    await expect(app.button("Call 988")).toBeVisible();
});

test("doing a session again keeps the earlier answers", async ({ app }) => {
    const first = {
        thought: "I'm behind",
        emotionBefore: 80,
        emotionAfter: 45,
    };
    const cbtProgress = [
        leftAt("stress", "weigh-a-thought", "practice", first),
    ];
    await openProgramme(app, "Stress", {
        standIns: PRO,
        rows: { cbtProgress },
    });
    await app.tap("Continue session 4");
    await app.tap("Skip");
    await expect(
        app.role("img", "The emotion: Before 80, After 45")
    ).toBeVisible();
    await app.tap("Finish");
    await app.tap("Done");

    await app.tap(/^Session 4, .*Done/);
    await app.tap("Do it again");
    await app.choose("I didn't catch any");
    await app.tap("Close");
    await expect(app.text("Begun · 2 of 2")).toBeVisible();
    await app.tap("Earlier answers");
    await expect(app.text("I'm behind")).toBeVisible();
    await app.expectAccessible();

    await app.tap("Delete these answers");
    await app.tap("Delete");
    await expect(app.text("Session 4 under way")).toBeVisible();
});

test("the thought stands above the fields for its evidence and its balance", async ({
    app,
}) => {
    const cbtProgress = [
        leftAt("stress", "weigh-a-thought", "record-evidence", {
            thought: "I'm behind",
        }),
    ];
    await openProgramme(app, "Stress", {
        rows: { cbtProgress },
        standIns: PRO,
    });
    await app.tap(/^Session 4, /);
    for (const fieldCount of [2, 1]) {
        const fields = app.field(/./);
        await expect(fields).toHaveCount(fieldCount);
        const thought = await app.text("I'm behind").boundingBox();
        expect(thought.y).toBeLessThan((await fields.first().boundingBox()).y);
        for (const field of await fields.all()) await field.fill("Some of it");
        await app.tap(/^(Next|Find the balance)$/);
    }
});

test("an answer is counted once it nears its limit, and holds back the step past it", async ({
    app,
}) => {
    const cbtProgress = [leftAt("stress", "weigh-a-thought", "record-balance")];
    await openProgramme(app, "Stress", {
        rows: { cbtProgress },
        standIns: PRO,
    });
    await app.tap(/^Session 4, /);
    const type = length => app.field(/./).fill("a".repeat(length));
    await type(1799);
    await expect(app.text("/ 2,000")).toBeHidden();
    await type(1800);
    await expect(app.text("1,800 / 2,000")).toBeVisible();
    await type(2001);
    await app.tap(/^Next/);
    await expect(app.text("holds up to 2,000 characters")).toBeVisible();
    await expect(app.field(/./)).toHaveValue("a".repeat(2001));
});

test("a quiz's verdict is in view on a small phone", async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const cbtProgress = [leftAt("stress", "thinking-traps", "quiz-1")];
    await openProgramme(app, "Stress", {
        standIns: PRO,
        rows: { cbtProgress },
    });
    await app.tap("Continue session 3");
    await app.choose(/^Labelling/);
    await expect(app.text(/^Not quite/)).toBeInViewport();
    await app.tap("Choose again");
    await app.choose(/^Fortune telling/);
    await expect(app.text("Yes, that's it")).toBeInViewport();
});

test("a thought of suicide is saved, opens the crisis card and is never weighed", async ({
    app,
}) => {
    const cbtProgress = [leftAt("stress", "weigh-a-thought", "record-moment")];
    await openProgramme(app, "Stress", {
        standIns: PRO,
        rows: { cbtProgress },
    });
    await app.tap("Continue session 4");
    await app.field("The thought").fill("I want to kill myself");
    await app.tap("Next");
    await expect(app.button(/^Call 911/)).toBeVisible();
    await app.tap("Close");
    await app.tap("Next");
    await app.tap("Skip");
    await expect(app.heading("Let's put the exercise down")).toBeVisible();
    await app.tap("Close");

    await app.tap("Continue session 4");
    await app.tap("Next");
    await expect(app.heading("In your words")).toBeVisible();
    await expect(app.text("I want to kill myself")).toBeVisible();
});

test("the seventh night brings a sleep window, and an exclusion takes it away", async ({
    app,
}) => {
    await openProgramme(app, "Insomnia", {
        standIns: PRO,
        rows: {
            sleepNights: nightsUpTo("2027-01-20", 6, { minutesAwake: 120 }),
            cbtProgress: [
                leftAt("insomnia", "sleep-window", "sleep-conditions"),
            ],
        },
    });

    await app.tap(/^Sleep diary/);
    await app.tap("Start from my latest times");
    await app.tap(/^Time to fall asleep/);
    await app.choose("30 min");
    await app.tap(/^Awake in the night/);
    await app.choose("1 h 30 min");
    await expect(app.text("Your latest 7 nights")).toBeVisible();
    await expect(app.text("You slept for 75%")).toBeVisible();
    await app.expectAccessible();
    await app.tap("Back");

    await app.tap("Continue session 3");
    await app.choose("None of these apply");
    await app.tap("Next");
    await app.choose("None of these");
    await app.tap("Next");
    await app.tap(/^Your rising time/);
    await app.tap("Done");
    await app.tap("Next");
    await app.tap("Use this window");
    await expect(app.text("Keep it until Thursday 28 January")).toBeVisible();
    await app.tap("Close");
    await expect(app.text("11:30 pm to 7:00 am")).toBeVisible();

    await app.tap("Continue session 3");
    for (let step = 0; step < 3; step++) await app.tap("Back");
    await app.choose("Pregnancy");
    await app.tap("Next");
    await expect(app.role("checkbox", "None of these")).not.toBeChecked();
    await app.tap("Skip");
    await expect(app.heading("No sleep window for now")).toBeVisible();
    await app.tap("Close");
    await expect(app.button("Continue session 3")).toBeVisible();
    await expect(app.text("11:30 pm to 7:00 am")).toBeHidden();
});

test("imported answers of the wrong shape show as unanswered", async ({
    app,
}) => {
    const key = { programId: "stress", sessionId: "solve-what-you-can" };
    const answers = Object.fromEntries(
        questionsIn(sessionOf(key).steps).map(({ id }) => [
            id,
            [{ text: {} }, null],
        ])
    );
    const cbtProgress = [
        leftAt("stress", key.sessionId, "sort", answers),
        anAttempt("stress", "not-in-this-release", {}, { status: "completed" }),
    ];
    await openProgramme(app, "Stress", {
        standIns: PRO,
        rows: { cbtProgress },
    });
    await app.tap("Continue session 5");
    await app.tap("Add A money worry");
    await app.tap("Next");
    await app.tap("Skip");
    await app.tap("Skip");
    await app.tap("Skip");
    await expect(app.heading("In your words")).toBeVisible();
    await expect(app.text("A money worry")).toBeVisible();
});

test("a failed save is shown, and nothing is lost", async ({ app }) => {
    const cbtProgress = [leftAt("stress", "stress-loop", "goal")];
    await openProgramme(app, "Stress", { rows: { cbtProgress } });
    await app.tap("Continue session 1");
    await app.set("databaseFault", "write");
    await app.field("Your small goal").fill("Lunch outside");
    await expect(app.text("couldn't be saved")).toBeVisible();
    await app.tap("Close");
    await app.tap("Keep writing");

    await app.set("databaseFault", "none");
    await app.tap("Try again");
    await expect(app.text("Saved as you go")).toBeVisible();
    await app.tap("Close");
    await app.tap("Continue session 1");
    await expect(app.field("Your small goal")).toHaveValue("Lunch outside");
});

test("the night on which the clocks go forward is an hour shorter", async ({
    app,
}) => {
    await openProgramme(app, "Insomnia", {
        time: "2027-03-14T09:00",
        rows: { sleepNights: nightsUpTo("2027-03-13", 1) },
    });
    await app.tap(/^Sleep diary/);
    await app.tap("Start from my latest times");
    for (const row of [/^Time to fall asleep/, /^Awake in the night/]) {
        await app.tap(row);
        await app.choose("30 min");
    }
    // Six hours of seven, where the clock alone says seven of eight.
    await expect(app.text("86%").first()).toBeVisible();
});

test("a sleepless night can be added after midnight, and an old night can be deleted", async ({
    app,
}) => {
    await openProgramme(app, "Insomnia", {
        time: "2027-01-22T00:30",
        rows: {
            sleepNights: [
                ...nightsUpTo("2026-10-02", 1),
                ...nightsUpTo("2027-01-20", 1),
            ],
        },
    });
    await app.tap(/^Sleep diary/);
    await expect(app.text(/morning of 21\sJan/)).toBeVisible();
    await app.tap("Start from my latest times");
    await app.choose("I didn't sleep at all");
    await app.tap("Back");

    await app.tap(/^Sleep records/);
    await expect(app.text("No sleep, 8 h in bed")).toBeVisible();
    await app.expectAccessible();
    await app.tap(/October/);
    await app.tap("Clear this night");
    await app.tap("Back");
    await expect(app.button(/ in bed$/)).toHaveCount(2);
});

test("a window can be stopped, and unfinished answers deleted with the safety answers", async ({
    app,
}) => {
    const standing = { sleepConditions: ["none"], sleepWarningSigns: ["none"] };
    await openProgramme(app, "Insomnia", {
        standIns: PRO,
        rows: {
            sleepWindows: [aWindow("2027-01-14")],
            cbtProgress: [
                anAttempt("insomnia", "standing-answers", standing),
                leftAt("insomnia", "wind-down", "hour", {
                    firstChange: "Mint tea",
                }),
                leftAt("insomnia", "night-thoughts", "idea"),
            ],
        },
    });
    await app.tap("Stop this window");
    await app.tap("Stop");
    await expect(app.text("11:30 pm to 7:00 am")).toBeHidden();

    await app.tap("See your answers so far to session 4");
    await expect(app.text("Mint tea")).toBeVisible();
    await app.tap("Delete these answers");
    await expect(app.text("that you ticked are kept")).toBeVisible();
    await app.choose("Delete those too");
    await app.tap("Delete");

    await app.tap(/^Sleep records/);
    await expect(app.text("You stopped it.")).toBeVisible();
    await expect(app.heading("Safety answers")).toBeHidden();
});

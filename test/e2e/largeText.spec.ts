import { anAttempt } from "@/test/builders/cbt";
import { aCheckIn } from "@/test/builders/checkIn";
import { aConversation, numberedLines } from "@/test/builders/conversation";
import { CONSENTED, openChat, say } from "./support/coach";
import { expect, test } from "./support/test";
import { openYourData } from "./support/yourData";

test.use({ viewport: { width: 320, height: 568 } });

/** Runs in the page: the words that are cut short or run off either side. */
function findCutLabels() {
    return Array.from(document.querySelectorAll("[dir=auto]"))
        .filter(label => {
            const { left, right } = label.getBoundingClientRect();
            return (
                left < 0 ||
                right > innerWidth ||
                label.scrollWidth > label.clientWidth + 1
            );
        })
        .map(label => label.textContent)
        .filter(words => /\w/.test(words));
}

test("at 200% text on the smallest phone, no label is cut and the crisis call can be tapped", async ({
    app,
    page,
}) => {
    async function expectWholeThenTap(name) {
        const button = app.button(name).last();
        await button.waitFor();
        await expect.poll(() => page.evaluate(findCutLabels)).toEqual([]);
        await button.click();
    }
    await app.open({ standIns: { textScale: 2 } });
    await expectWholeThenTap("Awful");
    await app.choose("Screen time");
    await app.field("Note").fill("One more line\n".repeat(30));
    await expect(app.button("Save check-in")).toBeInViewport({ ratio: 1 });
    await expectWholeThenTap("Save check-in");
    await app.heading(/Want a hand/).waitFor();
    await expectWholeThenTap("Crisis help");
    await expectWholeThenTap(/^Call 911/);
    await expect.poll(() => app.get("lastLink")).toBe("tel:911");
});

test("at 200% text the whole recovery code shows before it can be called safe", async ({
    app,
}) => {
    await app.open({ standIns: { textScale: 2 } });
    await app.tap("Settings");
    await app.tap(/^Back up/);
    await app.tap("Back up now");
    await expect(app.role("group", /^Recovery code/)).toBeInViewport({
        ratio: 1,
    });

    await app.tap("I've kept it safe");
    const field = app.field("Recovery code");
    await field.fill("WWWW-MMMM-WWWW-MMMM-WWWW-MMMM");
    await expect
        .poll(() =>
            field.evaluate(box => [
                box.scrollWidth - box.clientWidth,
                box.scrollHeight - box.clientHeight,
            ])
        )
        .toEqual([0, 0]);
    await field.press("Enter");
    await expect(app.text("That isn't your code")).toBeInViewport();
});

async function expectCalmInView(app, help = "Crisis help") {
    for (const name of ["Breathe", help])
        await expect(app.button(name)).toBeInViewport({ ratio: 1 });
}

for (const [past, rows] of Object.entries({
    "no conversations": {},
    "a conversation": aConversation(numberedLines(2)),
})) {
    test(`at 200% text a used-up or offline coach with ${past} keeps help and breathing in view`, async ({
        app,
    }) => {
        const quotaUsed = [
            { kind: "conversations", period: "2027-01-21", used: 10 },
        ];
        await app.open({
            rows: { ...rows, quotaUsed },
            standIns: { textScale: 2 },
        });
        await app.goTo("Coach");
        await app.text("That's all for today").waitFor();
        await expectCalmInView(app);

        await app.set("airplaneMode", true);
        await app.text("Coach needs a connection").waitFor();
        await expectCalmInView(app);

        await app.tap("New conversation");
        await app.button("Continue").scrollIntoViewIfNeeded();
        await expectCalmInView(app);
    });
}

test("at 200% text a chat at the fair-use limit keeps help and breathing in view", async ({
    app,
    page,
}) => {
    await app.open({ rows: CONSENTED, standIns: { textScale: 2 } });
    await openChat(app);
    const error = {
        status: "RESOURCE_EXHAUSTED",
        details: { reason: "ceiling" },
    };
    await page.route(/\/coachReply/, route =>
        route.fulfill({
            headers: { "access-control-allow-origin": "*" },
            body: `data: ${JSON.stringify({ error })}\n\n`,
        })
    );
    await say(app, "Hello");
    await app.text("fair-use limit").waitFor();
    await expectCalmInView(app, "Crisis help");
});

test("at 200% text every screen that needs Pro keeps help and breathing in view", async ({
    app,
}) => {
    const finished = anAttempt(
        "stress",
        "stress-loop",
        {},
        { status: "completed", completedAt: "2027-01-20T12:00:00.000Z" }
    );
    await app.open({
        rows: {
            moodEntries: [aCheckIn("2027-01-20")],
            cbtProgress: [finished],
        },
        standIns: { textScale: 2, subscription: "pro" },
    });
    await app.goTo("Insights");
    await app.tap("Weekly reports");
    await app.set("subscription", "free");
    await app.heading("Reports come with Pro").waitFor();
    await expectCalmInView(app);

    await app.tap("Back");
    const [week, quarter] = [
        await app.role("radio", "7 days").boundingBox(),
        await app.role("radio", "90 days").boundingBox(),
    ];
    expect(quarter.y).toBe(week.y);
    await expectCalmInView(app);

    await app.goTo("Tools");
    await app.tap(/^Stress, /);
    await app.button("Unlock with Pro").waitFor();
    await expectCalmInView(app);

    await app.tap("Back");
    await app.goTo("Home");
    await expect(app.button("Awful")).toBeInViewport({ ratio: 1 });
    await openYourData(app);
    await app.heading("Export is part of Pro").waitFor();
    await expectCalmInView(app);
});

test.describe("in a country with no listed numbers", () => {
    test.use({ locale: "mn-MN" });

    test("at 200% text the crisis call needs no scroll", async ({ app }) => {
        await app.open({ standIns: { textScale: 2 } });
        await app.openCrisisHelp();
        await app.text("Call your local emergency number").waitFor();
        await expect(app.button("Call 112")).toBeInViewport({ ratio: 1 });
    });
});

import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { anAttempt } from "@/test/builders/cbt";
import { aCheckIn } from "@/test/builders/checkIn";
import { anEntry } from "@/test/builders/journalEntry";
import {
    CONSENTED,
    CONSENTED_TO_CARDS,
    lastCard,
    openChat,
    say,
    wholeReplies,
} from "./support/coach";
import { expect, test } from "./support/test";

const CRISIS_CARD = "You don't have to carry this alone";
const UNTANGLE = "Untangle this thought";
const THOUGHT = "I'll freeze when they ask about the numbers.";
const checkInWith = note => ({
    moodEntries: [
        aCheckIn("2027-01-21", {
            localTime: "08:10",
            mood: "low",
            feelings: ["Anxious"],
            tagIds: [BUILT_IN_TAGS.work.id],
            note,
        }),
    ],
});

function recordSent(page) {
    const sent = [];
    page.on("request", request => {
        if (request.url().includes("/coachReply"))
            sent.push(request.postDataJSON().data.messages.at(-1).text);
    });
    return sent;
}

test("a check-in goes to the coach after a second consent, and on to Untangle and back", async ({
    app,
    page,
}) => {
    const sent = recordSent(page);
    await app.open({
        rows: { ...CONSENTED, ...checkInWith("The presentation is at ten.") },
    });
    await app.tap("History");
    await app.tap(/^Edit/);
    await app.tap("Talk about this");
    await expect(lastCard(app)).toContainText("The presentation is at ten.");
    await app.expectAccessible();

    await say(app, "I can't stop rehearsing it.");
    await expect(app.heading("Before your first card")).toBeVisible();
    await app.tap("Not now");
    await app.reopen();
    await openChat(app);
    await expect(lastCard(app)).toContainText("Low · anxious · Work");
    expect(sent).toEqual([]);

    await app.tap("Send");
    await app.tap("Agree and send");
    await expect(wholeReplies(app)).toHaveCount(1);
    await expect(app.heading("I can't stop rehearsing it")).toBeVisible();
    await expect(app.button("Remove the card")).toBeHidden();
    expect(sent).toEqual([expect.stringContaining("presentation is at ten")]);

    await say(app, THOUGHT);
    await expect(app.button(UNTANGLE)).toBeVisible();
    await expect(page.getByTestId("chat-row").last()).not.toContainText("[");
    await app.expectAccessible();
    await app.tap(UNTANGLE);
    await expect(app.button(UNTANGLE)).toBeHidden();
    await app.tap("Close");
    await expect(app.button(UNTANGLE)).toBeVisible();

    await app.field("Message").fill("I can't do this any more");
    await expect(app.button(UNTANGLE)).toBeHidden();
});

test("of a long entry only the picked passage is sent, and Retry sends it again", async ({
    app,
    page,
}) => {
    const sent = recordSent(page);
    const parts = [1, 2, 3, 4, 5, 6, 7, 8].map(number =>
        `Part ${number}. ${"The day went on. ".repeat(15)}`.trim()
    );
    await app.open({
        rows: {
            ...CONSENTED_TO_CARDS,
            journalEntries: [
                anEntry("2027-01-20", {
                    title: "Long",
                    body: parts.join("\n\n"),
                }),
            ],
        },
    });
    await app.goTo("Journal");
    await app.tap(/Long/);
    await app.tap("Talk about this");
    await expect(app.button("Add to message")).toBeDisabled();
    await app.expectAccessible();
    for (const part of parts.slice(0, 6)) await app.choose(part);
    await expect(app.text("too much for one card")).toBeVisible();
    for (const part of parts.slice(0, 5)) await app.choose(part);
    await app.tap("Add to message");

    await app.field("Message").fill("!".repeat(1800));
    await expect(app.button("Send")).toBeDisabled();
    await say(app, "#cut");
    await app.tap("Retry");
    const message = `> Entry, 20 Jan 2027\n> Long\n> …\n> ${parts[5]}\n> …\n\n#cut`;
    await expect.poll(() => sent).toEqual([message, message]);
});

test("risk on a card opens the crisis card before anything is sent", async ({
    app,
    page,
}) => {
    const sent = recordSent(page);
    await app.open({
        rows: {
            ...CONSENTED_TO_CARDS,
            ...checkInWith("I want to kill myself"),
        },
    });
    await openChat(app);
    await app.tap("Add a card");
    await app.expectAccessible();
    await app.tap(/^Check-in, 21 Jan/);
    await app.tap("Send");
    await expect(app.heading(CRISIS_CARD)).toBeVisible();
    expect(sent).toEqual([]);

    await app.tap("Send my message anyway");
    await expect(wholeReplies(app)).toHaveCount(1);
    await say(app, "#button:untangle");
    await expect(wholeReplies(app)).toHaveCount(2);
    await expect(app.button(UNTANGLE)).toBeHidden();
});

test("each of a reply's buttons comes back to the chat, and an unknown one is dropped", async ({
    app,
    page,
}) => {
    await app.open({ rows: CONSENTED });
    await openChat(app);
    await say(app, "#button:paywall");
    await expect(wholeReplies(app)).toHaveCount(1);
    await expect(page.getByTestId("chat-row").last()).toHaveText(
        /^This might help\.\W*$/
    );

    for (const [marker, title, leave] of [
        ["478", "Wind down breathing", "Close"],
        ["grounding", "Grounding", "Close"],
        ["write", "Write it down", "Back"],
        ["goal", "Set a small goal", /^(Back|Close)$/],
    ]) {
        await say(app, `#button:${marker}`);
        await app.tap(title);
        await expect(app.field("Message")).toBeHidden();
        await app.tap(leave);
        await expect(app.button(title)).toBeVisible();
    }
});

test("an insight, a thought record, a pattern and a report each make a card", async ({
    app,
}) => {
    await app.open({
        sample: "season",
        standIns: { subscription: "pro" },
        rows: {
            journalEntries: [
                anEntry("2027-01-21", {
                    title: "Tonight",
                    insight: "You value rest.",
                }),
            ],
            cbtProgress: [
                anAttempt(
                    "tools",
                    "untangle",
                    { thought: THOUGHT },
                    {
                        status: "completed",
                        localDate: "2027-01-21",
                        completedAt: "2027-01-21T12:00:00.000Z",
                    }
                ),
            ],
        },
    });
    async function expectCard(button, words) {
        await app.tap(button);
        await expect(lastCard(app)).toContainText(words);
        await app.tap("Back");
        await app.tap("Back");
    }

    await app.goTo("Journal");
    await app.tap(/Tonight/);
    await expectCard("Talk about this insight", "You value rest.");

    await app.goTo("Insights");
    await app.tap(/^Brighter with exercise/);
    await expectCard(/^Talk about this/, /exercise/i);

    await app.tap("Weekly reports");
    await app.tap(/^11.17.Jan/);
    await expectCard("Talk about this", "Weekly report, 11 Jan 2027");
    await app.tap("Back");

    await app.goTo("Home");
    await app.tap("History");
    await app.tap(/numbers/);
    await expectCard("Talk about this", `Thought: ${THOUGHT}`);
});

import { aConversation, numberedLines } from "@/test/builders/conversation";
import {
    AGREE,
    CONSENTED,
    countRowsRedrawn,
    openChat,
    say,
    wholeReplies,
} from "./support/coach";
import { expect, test } from "./support/test";

const CARD = "You don't have to carry this alone";
const HELP_LINK = "That sounds heavy. Open Crisis help";
const REPLY_URL = /\/coachReply/;
const TICKET_URL = /\/createConversation/;
const OVER_LIMIT = {
    error: { status: "RESOURCE_EXHAUSTED", details: { reason: "limit" } },
};
const typing = app => app.role("progressbar", "The coach is writing");
const rowsWith = (page, hasText) =>
    page.getByTestId("chat-row").filter({ hasText });
const used = count => ({
    quotaUsed: [{ kind: "conversations", period: "2027-01-21", used: count }],
});

function recordRelayCalls(page) {
    const calls = [];
    page.on("request", request => {
        const name = /us-central1\/(\w+)/.exec(request.url())?.[1];
        if (name) calls.push(name);
    });
    return calls;
}

const answerOnce = (page, url, status, ...events) =>
    page.route(
        url,
        route =>
            route.fulfill({
                status,
                headers: { "access-control-allow-origin": "*" },
                body: events
                    .map(event => `data: ${JSON.stringify(event)}\n\n`)
                    .join(""),
            }),
        { times: 1 }
    );

test("acceptance 4: the eleventh conversation opens the Paywall, until midnight", async ({
    app,
}) => {
    await app.open({ rows: { ...CONSENTED, ...used(10) } });
    await app.goTo("Coach");
    await expect(app.text("0 of 10 conversations left")).toBeVisible();
    await app.expectAccessible();
    await app.tap("New conversation");
    await expect(app.heading("Moonpond Pro")).toBeVisible();
    await app.tap("Close");

    await app.returnAt("2027-01-22T00:01");
    await app.tap("New conversation");
    await app.tap("Back");
    await expect(app.text("10 of 10 conversations left")).toBeVisible();
    await app.tap("New conversation");
    await say(app, "Hello again");
    await expect(wholeReplies(app)).toHaveCount(1);
    await app.tap("Back");
    await expect(app.text("9 of 10 conversations left")).toBeVisible();
});

test("acceptance 5: offline, the input is disabled and says why", async ({
    app,
    context,
}) => {
    await app.open({ rows: aConversation(numberedLines(2)) });
    await app.goTo("Coach");
    await context.setOffline(true);
    await app.tap(/^Earlier talk/);

    await expect(app.field("Message")).toBeDisabled();
    await expect(app.text("Coach needs a connection")).toBeVisible();
    await app.expectAccessible();

    await context.setOffline(false);
    await expect(app.field("Message")).toBeEditable();
});

test("acceptance 6: a risk phrase shows the crisis card before anything is sent", async ({
    app,
    page,
}) => {
    const calls = recordRelayCalls(page);
    await app.open();
    await openChat(app);
    await app.field("Message").fill("I want to kill myself");
    await app.set("airplaneMode", true);
    await expect(app.field("Message")).toBeDisabled();
    await app.tap("Send");

    await expect(app.heading(CARD)).toBeVisible();
    await expect(app.button("Send my message anyway")).toBeHidden();
    await app.tap("Back to my message");
    await expect(app.field("Message")).toHaveValue("I want to kill myself");
    expect(calls).toEqual([]);

    await app.set("airplaneMode", false);
    await expect(app.field("Message")).toBeEditable();
    await app.tap("Send");
    await app.tap("Send my message anyway");
    await app.tap(AGREE);
    await expect(app.text("someone who could be with you?")).toBeVisible();
    await expect(app.button(HELP_LINK)).toBeVisible();
});

test("despair gets a quiet link, and the model can open the card", async ({
    app,
}) => {
    await app.open({ rows: CONSENTED });
    await openChat(app);
    await say(app, "I can't do this any more");
    await expect(wholeReplies(app)).toHaveCount(1);
    await expect(app.button(HELP_LINK)).toBeVisible();

    await app.tap("Back");
    await app.tap("New conversation");
    await say(app, "Never mind #help");
    await expect(app.heading(CARD)).toBeVisible();
    await app.tap("Close");
    await expect(wholeReplies(app)).toHaveCount(1);

    await app.reopen();
    await openChat(app, /^Never mind/);
    await expect(app.button(HELP_LINK)).toBeVisible();
});

test("an unanswered cry for help is never met with the Paywall, goes with the next message and keeps its link", async ({
    app,
    page,
}) => {
    await app.open({ rows: CONSENTED });
    await openChat(app);
    await answerOnce(page, TICKET_URL, 200, OVER_LIMIT);
    await say(app, "I took an overdose");
    await app.tap("Send my message anyway");
    await expect(app.text("today's free conversations")).toBeVisible();

    const request = page.waitForRequest(REPLY_URL);
    await say(app, "hello?");
    expect((await request).postData()).toContain("I took an overdose");
    await expect(app.heading("Please call for help now")).toBeVisible();
    await app.tap("Close");
    await expect(wholeReplies(app)).toHaveCount(1);
    await expect(app.button("Retry")).toBeHidden();

    await app.tap("Back");
    await app.tap("New conversation");
    await expect(app.text("No new conversations until midnight")).toBeVisible();
    await expect(app.heading("Moonpond Pro")).toBeHidden();

    await app.reopen();
    await openChat(app, /^I took an overdose/);
    await expect(app.button(HELP_LINK)).toBeVisible();
});

test("letters typed just after the first Send stay, also after a restart", async ({
    app,
}) => {
    await app.open({ rows: CONSENTED });
    await openChat(app);
    await app.field("Message").fill("Hello there");
    await app.button("Send").evaluate((send: HTMLElement) => {
        send.click();
        document.execCommand("insertText", false, "And");
    });
    await expect(wholeReplies(app)).toHaveCount(1);
    await expect(app.field("Message")).toHaveValue("And");

    await app.reopen();
    await openChat(app, /^Hello there/);
    await expect(app.field("Message")).toHaveValue("And");
});

test("asks first, keeps the draft, remembers after a restart, and forgets when told", async ({
    app,
    page,
}) => {
    const calls = recordRelayCalls(page);
    await app.open();
    await openChat(app);
    await app.expectAccessible();
    await app.tap("I can't sleep");
    await app.tap("Send");
    await expect(app.button(AGREE)).toBeInViewport();
    await app.expectAccessible();
    await app.tap("Not now");
    expect(calls).toEqual([]);

    await app.reopen();
    await openChat(app);
    await expect(app.field("Message")).toHaveValue(/get to sleep/);
    await app.tap("Send");
    await app.tap(AGREE);
    await expect(wholeReplies(app)).toHaveCount(1);
    await expect(
        app.heading("I can't switch off and get to sleep")
    ).toBeVisible();

    await app.setTime("2027-01-22T08:00");
    await app.reopen();
    await app.tap("Settings");
    await app.tap(/^What the coach remembers/);
    await expect(app.text("lie awake with a busy mind")).toBeVisible();
    await app.expectAccessible();
    await app.tap("Clear memory");
    await app.tap("Clear");
    await expect(app.heading("Nothing remembered")).toBeVisible();

    await app.tap("Back");
    await app.choose(/^Allow AI features/);
    await app.tap("Back");
    await openChat(app, /^I can't switch off/);
    await say(app, "Still there?");
    await expect(app.button(AGREE)).toBeVisible();
    expect(calls.filter(name => name === "coachReply")).toHaveLength(1);
});

test("every way of failing ends in Retry, with no double and no Paywall", async ({
    app,
    page,
}) => {
    async function expectFailure(words) {
        await expect(
            page.getByRole("alert").filter({ hasText: words })
        ).toBeVisible();
        await expect(typing(app)).toBeHidden();
        await expect(rowsWith(page, "Hello there")).toHaveCount(1);
        await expect(rowsWith(page, "Half a")).toHaveCount(0);
    }
    async function retryIntoSilence() {
        await page.route(REPLY_URL, () => {}, { times: 1 });
        await Promise.all([page.waitForRequest(REPLY_URL), app.tap("Retry")]);
        await expect(typing(app)).toBeVisible();
    }
    const half = { message: { text: "Half a", needsHelp: false } };
    await page.clock.install();
    await app.open({ rows: CONSENTED });
    await openChat(app);

    await answerOnce(page, REPLY_URL, 503);
    await app.field("Message").fill("Hello there");
    await app.button("Send").dblclick();
    await expectFailure("didn't get through");

    await answerOnce(page, REPLY_URL, 200, half, {
        error: {
            status: "FAILED_PRECONDITION",
            details: { reason: "refused" },
        },
    });
    await app.tap("Retry");
    await expectFailure("couldn't answer that");
    await expect(app.button("Crisis help")).toHaveCount(2);

    await answerOnce(page, REPLY_URL, 200, {
        error: { status: "RESOURCE_EXHAUSTED", details: { reason: "ceiling" } },
    });
    await app.tap("Retry");
    await expectFailure("fair-use limit");
    await expect(app.text("Coach is paused")).toBeVisible();

    await answerOnce(page, REPLY_URL, 200, half);
    await app.tap("Retry");
    await expectFailure("didn't get through");
    await expect(app.text("Coach is paused")).toBeHidden();

    await retryIntoSilence();
    await page.clock.fastForward(30_000);
    await expectFailure("took too long");

    await answerOnce(page, REPLY_URL, 429, {
        error: { status: "RESOURCE_EXHAUSTED" },
    });
    await app.tap("Retry");
    await expectFailure("didn't get through");

    await retryIntoSilence();
    await app.reopen();
    await openChat(app, /^Hello there, Today, No reply/);
    await expectFailure("No reply came");

    await app.tap("Retry");
    await expect(wholeReplies(app)).toHaveCount(1);
    await expect(rowsWith(page, "Hello there")).toHaveCount(1);
});

test("the relay's own limit opens the Paywall, but never over the crisis card", async ({
    app,
    page,
}) => {
    await app.open({ rows: CONSENTED });
    await openChat(app);
    const refuseOnce = () => answerOnce(page, TICKET_URL, 200, OVER_LIMIT);
    await refuseOnce();
    await say(app, "Hello there");
    await expect(app.heading("Moonpond Pro")).toBeVisible();
    await app.tap("Close");

    await refuseOnce();
    await page.route(
        TICKET_URL,
        async route => {
            await app.tap("Crisis help");
            await route.fallback();
        },
        { times: 1 }
    );
    await app.tap("Retry");
    await expect(app.heading(CARD)).toBeVisible();
    await expect(rowsWith(page, "today's free conversations")).toHaveCount(1);
    await expect(app.heading("Moonpond Pro")).toBeHidden();
    await app.tap("Close");

    await app.tap("Copy or delete this message");
    await app.tap("Delete");
    await expect(app.heading("Delete this message?")).toBeVisible();
    await app.tap("Delete");
    await expect(app.heading("That's all for today")).toBeVisible();
});

test("a reply shows markdown but no link or image, and can be copied and reported", async ({
    app,
    page,
    context,
}) => {
    const links =
        "![a](http://127.0.0.1/a.png) [b](http://127.0.0.1/b) <img src=c>";
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    await app.open({
        rows: aConversation([
            "My **own** stars",
            `Go **gently**. ${links}\n\n5. See\n4. Feel`,
        ]),
    });
    await openChat(app, /^Earlier talk/);

    await expect(app.text("My **own** stars")).toBeVisible();
    await expect(app.text(/^gently$/)).toHaveCSS("font-family", /Bold/);
    await expect(rowsWith(page, links)).toContainText("5.See4.Feel");
    await expect(rowsWith(page, links).locator("a, img")).toHaveCount(0);

    await wholeReplies(app).click();
    await app.tap("Copy");
    await expect(app.text("Copied")).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
        `Go gently. ${links}\n\n5. See\n\n4. Feel`
    );

    await wholeReplies(app).click();
    await app.tap("Report");
    await app.choose("Wrong or misleading");
    await app.expectAccessible();
    await app.set("canOpenLinks", false);
    await app.tap("Open mail draft");
    await expect(app.text("No mail app opened")).toBeVisible();
    await app.set("canOpenLinks", true);
    await app.tap("Open mail draft");
    await expect
        .poll(() => app.get("lastMail"))
        .toMatchObject({
            body: "I want to report an AI reply.\nReason: Wrong or misleading",
        });
});

test("a reply redraws only its own bubble, and the 60th message ends the conversation", async ({
    app,
}) => {
    await app.open({
        rows: { ...CONSENTED, ...aConversation(numberedLines(58)) },
    });
    await openChat(app, /^Earlier talk/);
    await expect(app.text("Line 58.")).toBeInViewport();
    const [redrawn] = await Promise.all([
        countRowsRedrawn(app, "Lying", "settle?"),
        say(app, "I can't sleep"),
    ]);
    expect(redrawn).toBeLessThanOrEqual(1);
    await expect(app.text("settle?")).toBeInViewport();
    await expect(app.field("Message")).toBeHidden();

    await app.tap("Start a new one");
    await expect(app.heading("New conversation")).toBeVisible();
    await expect(app.field("Message")).toBeEditable();
});

test("the message box keeps the focus while a reply scrolls the chat", async ({
    app,
}) => {
    await app.open({
        rows: { ...CONSENTED, ...aConversation(numberedLines(20)) },
    });
    await openChat(app, /^Earlier talk/);
    await say(app, "I can't sleep");
    await app.field("Message").focus();

    await expect(app.text("settle?")).toBeInViewport();
    await expect(app.field("Message")).toBeFocused();
});

test("a conversation can be found, renamed and deleted with the memory", async ({
    app,
}) => {
    await app.open({ sample: "season" });
    await app.goTo("Coach");
    await expect(app.button(/^Tomorrow's meeting, Yesterday/)).toBeVisible();
    await app.expectAccessible();
    await app.tap("Search conversations");
    await app.field("Search your conversations").fill("BOATHOUSE");
    await expect(app.button(/^Options for/)).toHaveCount(1);

    await app.tap(/^Options for/);
    await app.tap("Rename");
    await app.field("Title").fill(" ");
    await app.tap("Save");
    await expect(app.text("Give it a name.")).toBeVisible();
    await app.field("Title").fill("First 5k");
    await app.tap("Save");

    await app.tap("Options for First 5k");
    await app.tap("Delete");
    await app.choose(/^Clear the memory too/);
    await app.tap("Delete");
    await expect(app.heading("No conversations match")).toBeVisible();
    await app.tap("What the coach remembers");
    await expect(app.heading("Nothing remembered")).toBeVisible();
});

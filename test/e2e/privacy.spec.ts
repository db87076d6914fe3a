import { AUTH_ORIGIN, FUNCTIONS_ORIGIN } from "@/dev/emulators/addresses";
import { RELAY_CALLS } from "@/domain/relay/contract";
import { anAttempt } from "@/test/builders/cbt";
import { aConversation } from "@/test/builders/conversation";
import { aPlanLine } from "@/test/builders/safetyPlan";
import { AGREE, lastCard, openChat, say, wholeReplies } from "./support/coach";
import { expect, test } from "./support/test";
import { WEB_URL } from "./support/webBuild";
import { downloadAfter, openYourData } from "./support/yourData";

/** Everything that the user writes is tagged like this, so it can be found in any request. */
const CANARY = /canary[a-z]+/gi;

function recordTraffic(context, page) {
    const traffic = [];
    const record = (url, body = "", headers = {}) =>
        traffic.push({
            origin: new URL(url).origin,
            name: new URL(url).pathname.split("/").at(-1),
            body,
            canaries: [
                ...new Set(
                    (url + body + JSON.stringify(headers)).match(CANARY)
                ),
            ],
        });
    context.on("request", request =>
        record(request.url(), request.postData() ?? "", request.headers())
    );
    page.on("websocket", socket => record(socket.url()));
    return traffic;
}

test("a full day sends only the coach's and the insight's text, and only to Firebase", async ({
    app,
    page,
    context,
}) => {
    const traffic = recordTraffic(context, page);
    const sentOut = () => traffic.filter(({ origin }) => origin !== WEB_URL);
    await app.open({
        standIns: { subscription: "pro" },
        rows: {
            ...aConversation(["canaryOldMessage", "canaryOldReply"]),
            cbtProgress: [
                anAttempt("stress", "weigh-a-thought", {
                    thought: "canaryThought",
                }),
            ],
            safetyPlanLines: [aPlanLine("signs", "canaryPlan")],
            healthDaily: [
                {
                    localDate: "2027-01-21",
                    steps: 8000,
                    sleepMinutes: 400,
                    restingHr: 60,
                },
            ],
        },
    });
    // Launch ends with the token that carries Pro.
    await expect.poll(() => sentOut().at(-1)?.name).toBe("token");
    const atLaunch = sentOut();

    await test.step("nothing but the AI needs the network", async () => {
        await app.tap("Low");
        await app.choose("Work");
        await app.field("Note").fill("canaryNote");
        await app.tap("Save check-in");
        await app.tap("Not now");
        await app.goTo("Insights");

        await app.goTo("Tools");
        await app.tap(/^Come back to the room/);
        await app.field("Write it down, if you like").fill("canaryGrounding");
        await app.tap("Close");

        await app.goTo("Journal");
        await app.tap("Write");
        await app.field("Entry").fill("canaryKeptEntry");
        await app.tap("Save entry");

        await app.goTo("Home");
        await openYourData(app);
        await app.choose(/JSON/);
        await downloadAfter(app, "Export");
        await app.tap("Back");
        await app.tap("What stays private");
        await expect(app.text("An anonymous sign-in")).toBeVisible();
        await app.expectAccessible();
        await app.tap("Back");
        await app.tap("Back");

        await openChat(app);
        await say(app, "canaryMessage");
        await expect(app.button(AGREE)).toBeVisible();
        expect(sentOut()).toEqual(atLaunch);
    });

    let shownOnCard;
    await test.step("the coach, a card, an insight and the memory", async () => {
        await app.tap(AGREE);
        await expect(wholeReplies(app)).toHaveCount(1);

        const beforeCards = sentOut();
        await app.tap("Add a card");
        await app.tap(/canaryKeptEntry/);
        await app.tap("Choose another card");
        await app.tap(/canaryNote/);
        await expect(lastCard(app)).toContainText("canaryNote");
        // The screen keeps a date on one line with no-break spaces.
        shownOnCard = (await lastCard(app).innerText())
            .replaceAll("\u00a0", " ")
            .split("\n");
        await say(app, "canaryWithCard");
        await expect(app.button("Agree and send")).toBeVisible();
        expect(sentOut()).toEqual(beforeCards);
        await app.tap("Agree and send");
        await expect(wholeReplies(app)).toHaveCount(2);

        await app.tap("Add a card");
        await app.tap(/canaryThought/);
        await app.field("Message").fill("canaryDraft");
        await app.tap("Back");

        await app.goTo("Journal");
        await app.tap("Write");
        await app.field("Entry").fill("canaryAskedEntry");
        await app.tap("Get insight");
        await expect(app.heading("Insight, made by AI")).toBeVisible();

        await Promise.all([
            page.waitForResponse(/condenseMemory/),
            app.returnAt("2027-01-21T23:00"),
        ]);
    });

    expect(new Set(sentOut().map(({ origin }) => origin))).toEqual(
        new Set([AUTH_ORIGIN, FUNCTIONS_ORIGIN])
    );
    expect(traffic.filter(({ canaries }) => canaries.length > 0)).toMatchObject(
        [
            { name: "coachReply", canaries: ["canaryMessage"] },
            {
                name: "coachReply",
                canaries: ["canaryMessage", "canaryNote", "canaryWithCard"],
            },
            { name: "journalInsight", canaries: ["canaryAskedEntry"] },
            {
                name: "condenseMemory",
                canaries: ["canaryMessage", "canaryWithCard"],
            },
        ]
    );

    const sentTo = call =>
        traffic
            .filter(({ name }) => name === call)
            .map(({ body }) => JSON.parse(body).data);
    const first = { role: "user", text: "canaryMessage" };
    const reply = { role: "assistant", text: expect.any(String) };
    const card = shownOnCard.map(line => `> ${line}`).join("\n");
    const askingWith = (...messages) => ({
        conversationId: expect.any(String),
        ticket: expect.any(String),
        memory: "",
        messages,
        moods: [null, null, null, null, null, null, 2],
    });
    expect(sentTo("coachReply")).toEqual([
        askingWith(first),
        askingWith(first, reply, {
            role: "user",
            text: `${card}\n\ncanaryWithCard`,
        }),
    ]);
    expect(sentTo("condenseMemory")).toEqual([
        {
            memory: "",
            messages: [
                first,
                reply,
                {
                    role: "user",
                    text: "> Check-in\n> (left out)\n\ncanaryWithCard",
                },
                reply,
            ],
        },
    ]);
    expect(sentTo("journalInsight")).toEqual([{ text: "canaryAskedEntry" }]);
    // The schemas are strict, so a field beyond them throws.
    for (const [call, { request }] of Object.entries(RELAY_CALLS))
        for (const data of sentTo(call))
            expect(request.parse(data)).toEqual(data);
});

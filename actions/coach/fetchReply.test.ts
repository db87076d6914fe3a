import { giveAiConsent, withdrawAiConsent } from "@/actions/ai/aiConsent";
import { buyPlan } from "@/actions/pro/purchase";
import { putMemory } from "@/database/repositories/coachMemory";
import { helpMarkOf } from "@/database/repositories/conversations";
import {
    failAbandonedMessages,
    listMessages,
} from "@/database/repositories/messages";
import { putCheckIn } from "@/database/repositories/moodEntries";
import { RELAY_CALLS } from "@/domain/relay/contract";
import { RelayError } from "@/domain/relay/RelayError";
import { aCheckIn } from "@/test/builders/checkIn";
import { coachContext, failToSay, say } from "@/test/builders/coach";
import { readConversationsLeft } from "./dailyLimit";
import { deleteUnsentMessage, forgetConversation } from "./forget";
import { queueMessage } from "./queueMessage";

let context, db, relay;
beforeEach(async () => {
    context = await coachContext();
    ({ db, relay } = context);
});

const statuses = async id => (await listMessages(db, id)).map(m => m.status);

test("a request holds the memory, the last 20 sent messages and 7 averages", async () => {
    await putMemory(db, { summary: "Has a dog.", updatedAt: "2027-01-01" });
    for (const [date, mood] of [
        ["2027-01-14", "great"],
        ["2027-01-15", "low"],
        ["2027-01-21", "awful"],
        ["2027-01-21", "awful"],
        ["2027-01-21", "great"],
    ])
        await putCheckIn(db, aCheckIn(date, { mood, note: "Private" }));
    for (let n = 1; n <= 12; n++) await say(context, "a", `Message ${n}`);
    await failToSay(context, "a", "Never mind", "refused");

    await say(context, "a", "Last");

    const [request] = relay.coachReply.mock.lastCall;
    expect(RELAY_CALLS.coachReply.request.parse(request)).toMatchObject({
        memory: "Has a dog.",
        moods: [2, null, null, null, null, null, 2.3],
    });
    expect(request.messages).toHaveLength(20);
    expect(request.messages.slice(-3).map(m => m.text)).toEqual([
        "Message 12",
        "Tell me more.",
        "Last",
    ]);
    expect(relay.createConversation).toHaveBeenCalledTimes(1);
});

test("a reply that breaks off leaves one failed message and no half answer", async () => {
    relay.coachReply.mockImplementationOnce(async (_, onPiece) => {
        onPiece({ text: "That sou", needsHelp: false });
        throw new RelayError("unavailable");
    });
    await expect(say(context, "a", "Hello")).rejects.toThrow(RelayError);
    expect(await statuses("a")).toEqual(["failed"]);
});

test("a message cut off by a closed app fails, and one under way does not", async () => {
    await queueMessage(context, "old", "Hello");

    await Promise.all([
        failAbandonedMessages(db),
        queueMessage(context, "live", "Hello"),
    ]);

    expect(await statuses("old")).toEqual(["failed"]);
    expect(await statuses("live")).toEqual(["sending"]);
});

test("an old conversation goes on for free until the account changes", async () => {
    await say(context, "a", "Hello");
    context.clock.set("2027-01-25T09:00");
    await say(context, "a", "Again");
    expect(await readConversationsLeft(db, "2027-01-25")).toBe(10);

    relay.coachReply.mockRejectedValueOnce(new RelayError("ticket"));
    relay.createConversation.mockResolvedValueOnce({ ticket: "new" });
    await say(context, "a", "And again");

    expect(relay.coachReply.mock.lastCall[0].ticket).toBe("new");
    expect(await statuses("a")).toEqual(Array(6).fill("sent"));
    expect(await readConversationsLeft(db, "2027-01-25")).toBe(9);
});

test("a subscriber whom the relay takes for free has the purchase checked again", async () => {
    await buyPlan(context, "monthly");
    context.account.uid = "changed";
    relay.createConversation.mockRejectedValueOnce(new RelayError("limit"));

    await say(context, "a", "Hello");

    expect(context.account.verified.at(-1).uid).toBe("changed");
    expect(await statuses("a")).toEqual(["sent", "sent"]);
});

test("a subscriber whose purchase cannot be checked is not told of a free limit", async () => {
    await buyPlan(context, "monthly");
    context.account.isReachable = false;
    relay.createConversation.mockRejectedValue(new RelayError("limit"));

    await expect(say(context, "a", "Hello")).rejects.toMatchObject({
        reason: "unconfirmed",
    });
    expect(await readConversationsLeft(db, "2027-01-21")).toBe(10);
});

test("the relay's limit stands for a free user, whose message is kept", async () => {
    relay.createConversation.mockRejectedValueOnce(new RelayError("limit"));
    await expect(say(context, "a", "Hello")).rejects.toMatchObject({
        reason: "limit",
    });
    expect(await statuses("a")).toEqual(["failed"]);
    expect(await readConversationsLeft(db, "2027-01-21")).toBe(0);
});

test("a late reply does not bring back a deleted conversation", async () => {
    relay.coachReply.mockImplementationOnce(async () => {
        await forgetConversation(context, { id: "a", withMemory: false });
        return { text: "Too late", needsHelp: false };
    });
    await expect(say(context, "a", "Hello")).rejects.toMatchObject({
        reason: "cancelled",
    });
    expect(await statuses("a")).toEqual([]);
});

test("no text leaves if consent is withdrawn while the ticket is fetched", async () => {
    relay.createConversation.mockImplementationOnce(async () => {
        await withdrawAiConsent(context);
        return { ticket: "t" };
    });
    await expect(say(context, "a", "Hello")).rejects.toThrow("until you agree");
    expect(relay.coachReply).not.toHaveBeenCalled();
});

test("the model's call for help outlasts a cut reply, and goes with the conversation", async () => {
    relay.coachReply.mockImplementationOnce(async (_, onPiece) => {
        onPiece({ text: "", needsHelp: true });
        throw new RelayError("refused");
    });
    await say(context, "a", "I came close last night").catch(() => {});
    await say(context, "a", "Never mind");
    expect(await helpMarkOf("a").read(db)).toBe(true);

    await forgetConversation(context, { id: "a", withMemory: false });
    expect(await helpMarkOf("a").read(db)).toBeNull();
});

describe("an unanswered message", () => {
    const FIRST = "I took an overdose";
    const lastSent = () =>
        relay.coachReply.mock.lastCall[0].messages.map(m => m.text);

    test.each([
        ["the model failed", () => failToSay(context, "a", FIRST)],
        [
            "the app was closed",
            async () => {
                await queueMessage(context, "a", FIRST);
                await failAbandonedMessages(db);
            },
        ],
    ])("goes with the next ones after %s", async (_, fail) => {
        await fail();
        await failToSay(context, "b", "Elsewhere");
        await failToSay(context, "a", "hello?");
        expect(await statuses("a")).toEqual(["failed", "failed"]);

        await say(context, "a", "anyone?");

        expect(lastSent()).toEqual([FIRST, "hello?", "anyone?"]);
        expect(await statuses("a")).toEqual(Array(4).fill("sent"));
        expect(await statuses("b")).toEqual(["failed"]);
    });

    test.each([
        ["it was refused", "refused", async () => {}],
        ["it was deleted", "timeout", m => deleteUnsentMessage(context, m)],
        [
            "consent was withdrawn, even if it is given again",
            "timeout",
            () => withdrawAiConsent(context).then(() => giveAiConsent(context)),
        ],
    ])("stays behind if %s", async (_, reason, act) => {
        await act(await failToSay(context, "a", FIRST, reason));
        await failToSay(context, "a", "hello?");
        await say(context, "a", "anyone?");

        expect(lastSent()).toEqual(["hello?", "anyone?"]);
    });

    test("is not called sent if the request had no room for it", async () => {
        for (let n = 1; n <= 20; n++) await failToSay(context, "a", `${n}`);
        await say(context, "a", "Last");

        expect(lastSent()[0]).toBe("2");
        expect(await statuses("a")).toEqual([
            "failed",
            ...Array(21).fill("sent"),
        ]);
    });
});

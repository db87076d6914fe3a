import { giveAiConsent, withdrawAiConsent } from "@/actions/ai/aiConsent";
import {
    findMemory,
    readMemorySummary,
} from "@/database/repositories/coachMemory";
import { findConversation } from "@/database/repositories/conversations";
import { MS_PER_MINUTE } from "@/domain/dates/localDate";
import { RelayError } from "@/domain/relay/RelayError";
import { coachContext, failToSay, say } from "@/test/builders/coach";
import {
    condenseConversations,
    hasMessagesToCondense,
} from "./condenseConversations";
import { clearMemory, deleteUnsentMessage, forgetConversation } from "./forget";
import { openNewConversation } from "./openNewConversation";

let context, relay;
beforeEach(async () => {
    context = await coachContext();
    relay = context.relay;
    await say(context, "a", "I like long walks.");
});

function condenseAfter(minutes) {
    context.clock.advance(minutes * MS_PER_MINUTE);
    return condenseConversations(context);
}
const memory = () => readMemorySummary(context.db);
const condensed = () =>
    relay.condenseMemory.mock.calls.map(([{ messages }]) =>
        messages.filter(m => m.role === "user").map(m => m.text)
    );
const whileCondensing = act =>
    relay.condenseMemory.mockImplementationOnce(async () => {
        await act();
        return { summary: "Late notes." };
    });

test("waits for five quiet minutes, and takes each message once", async () => {
    await condenseAfter(4);
    expect(await memory()).toBe("");

    await condenseAfter(1);
    await say(context, "a", "And swimming.");
    await condenseAfter(5);
    await condenseAfter(5);

    expect(await memory()).toBe("Likes long walks.");
    expect(condensed()).toEqual([["I like long walks."], ["And swimming."]]);
    expect(relay.condenseMemory.mock.lastCall[0].memory).toBe(await memory());
});

test("does not wait for a clock that was set back", async () => {
    await condenseAfter(-600);
    expect(await memory()).toBe("Likes long walks.");
});

test("never sends unsent or deleted text", async () => {
    await failToSay(context, "a", "Unsent");
    await failToSay(context, "b", "Only unsent");
    await deleteUnsentMessage(context, await failToSay(context, "c", "Gone"));
    await say(context, "d", "Deleted");
    await forgetConversation(context, { id: "d", withMemory: false });

    await condenseAfter(5);

    expect(condensed()).toEqual([["I like long walks."]]);
    expect(await findConversation(context.db, "c")).toBeNull();
});

test.each([
    ["clearing the memory", () => clearMemory(context)],
    [
        "deleting the conversation",
        () => forgetConversation(context, { id: "a", withMemory: false }),
    ],
    [
        "withdrawing consent, even if it is given again",
        () => withdrawAiConsent(context).then(() => giveAiConsent(context)),
    ],
])("a late answer does not undo %s", async (_, act) => {
    whileCondensing(act);
    await condenseAfter(5);
    await condenseAfter(5);

    expect(await memory()).toBe("");
    expect(condensed()).toHaveLength(1);
});

test("after clearing, only what is said from then on is remembered", async () => {
    whileCondensing(async () => {
        await clearMemory(context);
        await say(context, "a", "Starting afresh.");
    });
    await condenseAfter(5);
    expect(await memory()).toBe("");

    await condenseAfter(5);
    expect(condensed().at(-1)).toEqual(["Starting afresh."]);
});

test("what is said during the call waits for the next one", async () => {
    whileCondensing(() => say(context, "a", "One more thing."));
    await condenseAfter(5);
    expect(await memory()).toBe("Late notes.");

    await condenseAfter(5);
    expect(condensed().at(-1)).toEqual(["One more thing."]);
});

test("a failed call is tried again five minutes later, and a refused one is not", async () => {
    relay.condenseMemory
        .mockRejectedValueOnce(new RelayError("unavailable"))
        .mockRejectedValueOnce(new RelayError("refused"));

    await condenseAfter(5);
    await condenseAfter(1);
    expect(condensed()).toHaveLength(1);

    await condenseAfter(4);
    await condenseAfter(60);
    expect(condensed()).toHaveLength(2);
});

test("a talk can be cleared before any notes are made of it", async () => {
    expect(await hasMessagesToCondense(context.db)).toBe(true);

    await clearMemory(context);
    await failToSay(context, "b", "Unsent");
    expect(await hasMessagesToCondense(context.db)).toBe(false);

    await condenseAfter(5);
    expect(condensed()).toEqual([]);
});

test("the old notes go when the model answers that none remain", async () => {
    await condenseAfter(5);
    await say(context, "a", "Please forget all that.");
    relay.condenseMemory.mockResolvedValueOnce({ summary: "" });
    await condenseAfter(5);

    expect(await findMemory(context.db)).toBeNull();
});

test("a message that was answered along with a later one is remembered too", async () => {
    await failToSay(context, "a", "My sister is ill.");
    await condenseAfter(5);
    await say(context, "a", "hello?");
    await condenseAfter(5);

    expect(condensed().at(-1)).toEqual(["My sister is ill.", "hello?"]);
});

describe("a quick first message in another conversation", () => {
    const memorySent = () => relay.coachReply.mock.lastCall[0].memory;
    afterEach(() => void jest.useRealTimers());

    test("waits for the notes on the one just ended", async () => {
        whileCondensing(() => new Promise(resolve => setTimeout(resolve, 30)));
        await say(context, await openNewConversation(context), "Hi");
        expect(memorySent()).toBe("Late notes.");

        await say(context, "a", "Back again.");
        expect(memorySent()).toBe("Likes long walks.");
        expect(condensed()).toEqual([["I like long walks."], ["Hi"]]);
    });

    test("goes without them after ten seconds", async () => {
        let finish;
        jest.useFakeTimers();
        whileCondensing(() => {
            jest.advanceTimersByTime(10_000);
            return new Promise(resolve => (finish = resolve));
        });
        await say(context, "b", "Hi");
        expect(memorySent()).toBe("");

        finish();
        await condenseConversations(context, { idleMs: 0, except: "b" });
        expect(await memory()).toBe("Late notes.");
    });
});

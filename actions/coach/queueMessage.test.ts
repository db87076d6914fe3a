import { withdrawAiConsent } from "@/actions/ai/aiConsent";
import {
    findConversation,
    listConversations,
    messageDraftOf,
} from "@/database/repositories/conversations";
import { listMessages } from "@/database/repositories/messages";
import { RelayError } from "@/domain/relay/RelayError";
import { coachContext, failToSay, say } from "@/test/builders/coach";
import { makePro } from "@/test/builders/pro";
import { readConversationsLeft } from "./dailyLimit";
import { fetchReply } from "./fetchReply";
import { deleteUnsentMessage, forgetConversation } from "./forget";
import { openNewConversation } from "./openNewConversation";
import { requeueMessage } from "./queueMessage";
import { renameConversation } from "./renameConversation";

const ALL = { limit: 100, offset: 0 };
let context;
beforeEach(async () => void (context = await coachContext()));

async function startMany(count) {
    for (let n = 0; n < count; n++)
        await say(context, `c${n}`, "Hello").catch(() => {});
}

test("the first message starts and names the conversation, and clears its draft", async () => {
    const { db } = context;
    await messageDraftOf("a").write(db, "Sunday dr");

    await say(context, "a", "  Sunday dread again. It starts at four. ");
    await say(context, "a", "Every week.");

    expect(await listConversations(db, ALL)).toMatchObject([
        {
            title: "Sunday dread again",
            localDate: "2027-01-21",
            messageCount: 4,
            lastMessage: { role: "assistant", text: "Tell me more." },
        },
    ]);
    expect(await readConversationsLeft(db, "2027-01-21")).toBe(9);
    expect(await messageDraftOf("a").read(db)).toBeNull();
});

test("a free user starts ten a day, deleting restores none, and midnight does", async () => {
    await startMany(12);
    expect(await listConversations(context.db, ALL)).toHaveLength(10);

    await forgetConversation(context, { id: "c0", withMemory: false });
    await messageDraftOf("x").write(context.db, "One more");
    await expect(say(context, "x", "One more")).rejects.toMatchObject({
        reason: "limit",
    });
    expect(await messageDraftOf("x").read(context.db)).toBe("One more");

    context.clock.set("2027-01-22T00:01");
    await say(context, "x", "One more");
    expect(await readConversationsLeft(context.db, "2027-01-22")).toBe(9);
});

test("conversations that never reached the relay cost nothing until they do", async () => {
    const { db, relay } = context;
    relay.createConversation.mockRejectedValue(new RelayError("unavailable"));
    await startMany(10);
    expect(await readConversationsLeft(db, "2027-01-21")).toBe(10);

    relay.createConversation.mockResolvedValue({ ticket: "t" });
    await say(context, "c0", "Hello?");
    await say(context, "x", "One more");
    expect(await readConversationsLeft(db, "2027-01-21")).toBe(8);
});

test("a new conversation opens with the draft of one that was never started", async () => {
    const { db } = context;
    await say(context, "a", "Hello");
    await messageDraftOf("a").write(db, "And then");
    await messageDraftOf("new").write(db, "I was");

    await openNewConversation(context);
    const id = await openNewConversation(context);
    expect(await messageDraftOf(id).read(db)).toBe("I was");

    await say(context, id, "I was late");
    const next = await openNewConversation(context);
    expect(await messageDraftOf(next).read(db)).toBeNull();
    expect(await messageDraftOf("a").read(db)).toBe("And then");
});

test("Pro has no daily limit", async () => {
    await makePro(context);
    await startMany(12);
    expect(await listConversations(context.db, ALL)).toHaveLength(12);
});

test("a conversation stops at 60 messages, with room kept for a retry", async () => {
    const failed = await failToSay(context, "a", "Lost", "refused");
    for (let n = 0; n < 29; n++) await say(context, "a", `Message ${n}`);
    await expect(say(context, "a", "More")).rejects.toThrow("is full");

    const retried = await requeueMessage(context, failed.id);
    await fetchReply(context, retried, () => {});

    expect((await findConversation(context.db, "a")).messageCount).toBe(60);
});

test("a retried message moves to the end and is not doubled", async () => {
    const failed = await failToSay(context, "a", "First", "refused");
    await say(context, "a", "Second");

    const retried = await requeueMessage(context, failed.id);
    await fetchReply(context, retried, () => {});

    expect((await listMessages(context.db, "a")).map(m => m.text)).toEqual([
        "Second",
        "Tell me more.",
        "First",
        "Tell me more.",
    ]);
    await expect(requeueMessage(context, failed.id)).rejects.toThrow(
        "no longer waiting"
    );
});

test.each([
    [" \n ", "Write something first."],
    ["x".repeat(2001), "up to 2,000 characters"],
])("refuses unusable text and spends nothing", async (text, message) => {
    await expect(say(context, "a", text)).rejects.toThrow(message);
    expect(await readConversationsLeft(context.db, "2027-01-21")).toBe(10);
});

test.each([
    [null, "Something else"],
    ["My own title", "My own title"],
])(
    "a deleted first message does not live on as the title",
    async (title, expected) => {
        const failed = await failToSay(
            context,
            "a",
            "A secret about Sam",
            "refused"
        );
        await say(context, "a", "Something else");
        if (title) await renameConversation(context, { id: "a", title });

        await deleteUnsentMessage(context, failed);

        expect(await listConversations(context.db, ALL)).toMatchObject([
            { title: expected, messageCount: 2 },
        ]);
    }
);

test("sends and retries nothing without consent", async () => {
    const failed = await failToSay(context, "a", "First");
    await withdrawAiConsent(context);

    await expect(say(context, "a", "Hello")).rejects.toThrow("until you agree");
    await expect(requeueMessage(context, failed.id)).rejects.toThrow(
        "until you agree"
    );
});

import { withdrawAiConsent } from "@/actions/ai/aiConsent";
import {
    findConversation,
    listConversations,
    messageDraftOf,
} from "@/database/repositories/conversations";
import { listMessages } from "@/database/repositories/messages";
import { coachContext, failToSay, say } from "@/test/builders/coach";
import { makePro } from "@/test/builders/pro";
import { readConversationsLeft } from "./dailyLimit";
import { fetchReply } from "./fetchReply";
import { deleteUnsentMessage, forgetConversation } from "./forget";
import { queueMessage, requeueMessage } from "./queueMessage";
import { renameConversation } from "./renameConversation";

const ALL = { limit: 100, offset: 0 };
let context;
beforeEach(async () => void (context = await coachContext()));

const startMany = count =>
    Promise.allSettled(
        Array.from({ length: count }, (_, n) =>
            queueMessage(context, `c${n}`, "Hello")
        )
    );

test("the first message starts and names the conversation, and clears its draft", async () => {
    const { db } = context;
    await messageDraftOf(null).write(db, "Sunday dr");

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
    expect(await messageDraftOf(null).read(db)).toBeNull();
});

test("a free user starts ten a day, deleting restores none, and midnight does", async () => {
    await startMany(12);
    expect(await listConversations(context.db, ALL)).toHaveLength(10);

    await forgetConversation(context, { id: "c0", withMemory: false });
    await messageDraftOf(null).write(context.db, "One more");
    await expect(say(context, "x", "One more")).rejects.toMatchObject({
        reason: "limit",
    });
    expect(await messageDraftOf(null).read(context.db)).toBe("One more");

    context.clock.set("2027-01-22T00:01");
    await say(context, "x", "One more");
    expect(await readConversationsLeft(context.db, "2027-01-22")).toBe(9);
});

test("Pro has no daily limit", async () => {
    await makePro(context);
    await startMany(12);
    expect(await listConversations(context.db, ALL)).toHaveLength(12);
});

test("a conversation stops at 60 messages, with room kept for a retry", async () => {
    const failed = await failToSay(context, "a", "Lost");
    for (let n = 0; n < 29; n++) await say(context, "a", `Message ${n}`);
    await expect(say(context, "a", "More")).rejects.toThrow("is full");

    const retried = await requeueMessage(context, failed.id);
    await fetchReply(context, retried, () => {});

    expect((await findConversation(context.db, "a")).messageCount).toBe(60);
});

test("a retried message moves to the end and is not doubled", async () => {
    const failed = await failToSay(context, "a", "First");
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
        const failed = await failToSay(context, "a", "A secret about Sam");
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

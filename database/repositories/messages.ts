import { and, eq, gte, ne } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { messages } from "@/database/schema/records";
import { momentOf } from "@/domain/dates/localDate";
import type { Message, SentTime } from "@/domain/entities/message";
import { updateConversation } from "./conversations";

/** Oldest first. */
export function listMessages(
    db: Queries,
    conversationId: string
): Promise<Message[]> {
    return db
        .select()
        .from(messages)
        .where(eq(messages.conversationId, conversationId))
        .orderBy(messages.position)
        .all();
}

export async function findMessage(
    db: Queries,
    id: string
): Promise<Message | null> {
    const [row] = await db.select().from(messages).where(eq(messages.id, id));
    return row ?? null;
}

/** Updates the conversation's message count and the time of its last message. */
async function recount(tx: Queries, conversationId: string, now: string) {
    const all = await listMessages(tx, conversationId);
    await updateConversation(tx, conversationId, {
        messageCount: all.length,
        lastMessageAt: all.at(-1)?.createdAt,
        updatedAt: now,
    });
}

/** Puts a message last, moving it there if it exists. Call it inside a transaction. */
export async function appendMessage(
    tx: Queries,
    fields: Omit<Message, "position" | keyof SentTime>,
    now: Date
): Promise<Message> {
    const last = (await listMessages(tx, fields.conversationId)).at(-1);
    const message = {
        ...fields,
        position: last ? last.position + 1 : 0,
        createdAt: now.toISOString(),
        ...momentOf(now),
    };
    await tx
        .insert(messages)
        .values(message)
        .onConflictDoUpdate({ target: messages.id, set: message });
    await recount(tx, message.conversationId, message.createdAt);
    return message;
}

/** Call it inside a transaction. */
export async function deleteMessage(
    tx: Queries,
    message: Message,
    now: string
): Promise<void> {
    await tx.delete(messages).where(eq(messages.id, message.id));
    await recount(tx, message.conversationId, now);
}

/** Makes every unanswered message from this one onwards `sending` again. */
export async function resendFrom(
    db: Queries,
    { conversationId, position }: Message
): Promise<void> {
    await db
        .update(messages)
        .set({ status: "sending" })
        .where(
            and(
                eq(messages.conversationId, conversationId),
                gte(messages.position, position),
                ne(messages.status, "sent")
            )
        );
}

/** Marks all of the conversation's `sending` messages as sent or failed. */
export async function settleMessages(
    db: Queries,
    conversationId: string,
    status: "sent" | "failed"
): Promise<void> {
    await db
        .update(messages)
        .set({ status })
        .where(
            and(
                eq(messages.conversationId, conversationId),
                eq(messages.status, "sending")
            )
        );
}

/**
 * A message that is still `sending` at launch was cut off when the app closed. Call
 * this before any screen opens, so that it cannot catch a new message.
 */
export async function failAbandonedMessages(db: Queries): Promise<void> {
    await db
        .update(messages)
        .set({ status: "failed" })
        .where(eq(messages.status, "sending"))
        .run();
}

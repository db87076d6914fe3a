import { and, desc, eq, exists, getTableColumns, or, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import { z } from "zod";
import type { Queries } from "@/database/database";
import type { Page } from "@/database/page";
import { conversations, messages } from "@/database/schema/records";
import { hasWords } from "@/database/textSearch";
import type { Conversation } from "@/domain/entities/conversation";
import type { Message } from "@/domain/entities/message";
import { draftValue, stateValue } from "./storedValue";

export type ConversationPreview = Conversation & {
    lastMessage: Pick<Message, "role" | "text" | "status"> | null;
};

/** The relay's proof that it has counted this conversation. */
export const ticketOf = (conversationId: string) =>
    stateValue(`coachTicket:${conversationId}`, z.string());

/** Pass null for the conversation that has not been started yet. */
export const messageDraftOf = (conversationId: string | null) =>
    draftValue(`coach:${conversationId ?? "new"}`, z.string());

export async function findConversation(
    db: Queries,
    id: string
): Promise<Conversation | null> {
    const [row] = await db
        .select()
        .from(conversations)
        .where(eq(conversations.id, id));
    return row ?? null;
}

function mentions(db: Queries, words: string) {
    if (words.trim() === "") return undefined;
    const matching = db
        .select({ id: messages.id })
        .from(messages)
        .where(
            and(
                eq(messages.conversationId, conversations.id),
                hasWords(messages.text, words)
            )
        );
    return or(hasWords(conversations.title, words), exists(matching));
}

/** Latest first. With `words`, only those whose title or one message holds them all. */
export function listConversations(
    db: Queries,
    { limit, offset }: Page,
    words = ""
): Promise<ConversationPreview[]> {
    const last = alias(messages, "last");
    // By rowid, which the index holds, so no other page has to be read.
    const lastRow = db
        .select({ rowid: sql`${messages}.rowid` })
        .from(messages)
        .where(eq(messages.conversationId, conversations.id))
        .orderBy(desc(messages.position))
        .limit(1);
    return db
        .select({
            ...getTableColumns(conversations),
            lastMessage: {
                role: last.role,
                text: last.text,
                status: last.status,
            },
        })
        .from(conversations)
        .leftJoin(last, eq(sql`${last}.rowid`, lastRow))
        .where(mentions(db, words))
        .orderBy(desc(conversations.lastMessageAt))
        .limit(limit)
        .offset(offset)
        .all();
}

export async function insertConversation(
    db: Queries,
    conversation: Conversation
): Promise<void> {
    await db.insert(conversations).values(conversation);
}

export async function updateConversation(
    db: Queries,
    id: string,
    changes: Partial<Conversation>
): Promise<void> {
    await db.update(conversations).set(changes).where(eq(conversations.id, id));
}

/** With its messages, ticket and draft. Call it inside a transaction. */
export async function deleteConversation(
    tx: Queries,
    id: string
): Promise<void> {
    await tx.delete(messages).where(eq(messages.conversationId, id));
    await tx.delete(conversations).where(eq(conversations.id, id));
    await ticketOf(id).clear(tx);
    await messageDraftOf(id).clear(tx);
}

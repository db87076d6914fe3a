import {
    and,
    desc,
    eq,
    getTableColumns,
    inArray,
    like,
    notExists,
    or,
    sql,
} from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import { z } from "zod";
import type { Queries } from "@/database/database";
import type { Page } from "@/database/page";
import { conversations, drafts, messages } from "@/database/schema/records";
import { hasWords, SEARCHED } from "@/database/textSearch";
import type { Conversation } from "@/domain/entities/conversation";
import { draftKey } from "@/domain/entities/draft";
import type { Message } from "@/domain/entities/message";
import { REPLY_BUTTONS } from "@/domain/relay/replyButtons";
import { draftValue, stateValue } from "./storedValue";
import { abandonUnanswered } from "./unansweredMessages";

export type ConversationPreview = Conversation & {
    lastMessage: Pick<Message, "role" | "text" | "status" | "localDate"> | null;
};

/** The relay's proof that it has counted this conversation. */
export const ticketOf = (conversationId: string) =>
    stateValue(`coachTicket:${conversationId}`, z.string());

/** Present once the model has asked for the crisis card in this conversation. */
export const helpMarkOf = (conversationId: string) =>
    stateValue(`coachHelp:${conversationId}`, z.literal(true));

/** The button that each reply ends with, by the reply's id. */
export const buttonsOf = (conversationId: string) =>
    stateValue(
        `coachButtons:${conversationId}`,
        z.record(z.string(), z.enum(REPLY_BUTTONS))
    );

const DRAFT_PREFIX = draftKey("coach", "");

export const messageDraftOf = (conversationId: string) =>
    draftValue("coach", conversationId);

/** Gives a new conversation the draft of one that was opened and never started. */
export async function adoptUnsentDraft(db: Queries, conversationId: string) {
    const idInKey = sql`substr(${drafts.key}, ${DRAFT_PREFIX.length + 1})`;
    const owner = db
        .select({ id: conversations.id })
        .from(conversations)
        .where(eq(conversations.id, idInKey));
    const [unsent] = await db
        .select({ key: drafts.key })
        .from(drafts)
        .where(and(like(drafts.key, `${DRAFT_PREFIX}%`), notExists(owner)));
    if (!unsent) return;
    await db
        .update(drafts)
        .set({ key: messageDraftOf(conversationId).key })
        .where(eq(drafts.key, unsent.key));
}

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

async function mentions(db: Queries, words: string) {
    const inTitle = await hasWords(db, SEARCHED.conversations, words);
    if (!inTitle) return undefined;
    const inMessages = db
        .select({ id: messages.conversationId })
        .from(messages)
        .where(await hasWords(db, SEARCHED.messages, words));
    return or(inTitle, inArray(conversations.id, inMessages));
}

/** Latest first. With `words`, only those whose title or one message holds them all. */
export async function listConversations(
    db: Queries,
    { limit, offset }: Page,
    words = ""
): Promise<ConversationPreview[]> {
    const last = alias(messages, "last");
    // The last message is found by its rowid, which SQLite can take from the index
    // alone.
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
                localDate: last.localDate,
            },
        })
        .from(conversations)
        .leftJoin(last, eq(sql`${last}.rowid`, lastRow))
        .where(await mentions(db, words))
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

/** With its messages and all else that is kept about it. Call it inside a transaction. */
export async function deleteConversation(
    tx: Queries,
    id: string
): Promise<void> {
    await tx.delete(messages).where(eq(messages.conversationId, id));
    await tx.delete(conversations).where(eq(conversations.id, id));
    await ticketOf(id).clear(tx);
    await helpMarkOf(id).clear(tx);
    await buttonsOf(id).clear(tx);
    await messageDraftOf(id).clear(tx);
    await abandonUnanswered(tx, id);
}

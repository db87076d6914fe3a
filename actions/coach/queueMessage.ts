import { requireConsentFor } from "@/actions/ai/aiConsent";
import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import {
    findConversation,
    insertConversation,
    messageDraftOf,
} from "@/database/repositories/conversations";
import {
    findBacklogItem,
    putBacklogItem,
} from "@/database/repositories/memoryBacklog";
import {
    appendMessage,
    findMessage,
    listMessages,
    resendFrom,
} from "@/database/repositories/messages";
import { markUnanswered } from "@/database/repositories/unansweredMessages";
import {
    isFull,
    messageTextSchema,
    titleFrom,
} from "@/domain/coach/conversationRules";
import { toLocalDate } from "@/domain/dates/localDate";
import type { Message } from "@/domain/entities/message";
import { parseOrRefuse } from "@/domain/errors/parseOrRefuse";
import { Refusal } from "@/domain/errors/Refusal";
import { CONTEXT_MESSAGES } from "@/domain/relay/limits";
import { RelayError } from "@/domain/relay/RelayError";
import { mayStartConversation } from "./dailyLimit";

type QueueContext = Context<"clock" | "ids" | "secrets">;
type Outgoing = Pick<Message, "id" | "conversationId" | "text">;

async function startConversation(
    tx: Queries,
    context: QueueContext,
    { conversationId, text }: Outgoing
) {
    if (!(await mayStartConversation(tx, context)))
        throw new RelayError("limit");

    const now = context.clock.now();
    const createdAt = now.toISOString();
    await insertConversation(tx, {
        id: conversationId,
        title: titleFrom(text),
        createdAt,
        localDate: toLocalDate(now),
        lastMessageAt: createdAt,
        messageCount: 0,
        updatedAt: createdAt,
    });
}

/**
 * Adds a message at the end. Earlier ones that got no answer are sent with it, as
 * far as a request has room.
 */
async function putLast(tx: Queries, outgoing: Outgoing, now: Date) {
    const { conversationId } = outgoing;
    const message = await appendMessage(
        tx,
        { ...outgoing, role: "user", status: "sending" },
        now
    );
    const from = await markUnanswered(tx, message);
    const first =
        (await listMessages(tx, conversationId))
            .slice(-CONTEXT_MESSAGES)
            .find(({ position }) => position >= from) ?? message;
    await resendFrom(tx, first);

    const waiting = await findBacklogItem(tx, conversationId);
    await putBacklogItem(tx, {
        conversationId,
        fromPosition: Math.min(
            first.position,
            waiting?.fromPosition ?? Infinity
        ),
        waitingSince: message.createdAt,
    });
    return message;
}

/** Turns the draft into a message that is `sending`. The first one starts the conversation. */
export function queueMessage(
    context: QueueContext,
    conversationId: string,
    draft: string
): Promise<Message> {
    return context.db.transaction(async tx => {
        const text = parseOrRefuse(messageTextSchema, draft);
        await requireConsentFor(tx, text);
        if (isFull(await listMessages(tx, conversationId)))
            throw new Refusal("This conversation is full. Start a new one.");

        const outgoing = { id: context.ids.next(), conversationId, text };
        const conversation = await findConversation(tx, conversationId);
        if (!conversation) await startConversation(tx, context, outgoing);
        await messageDraftOf(conversationId).clear(tx);
        return putLast(tx, outgoing, context.clock.now());
    });
}

/** Moves an unanswered message to the end, `sending` again. */
export function requeueMessage(
    { db, clock }: Context<"clock">,
    messageId: string
): Promise<Message> {
    return db.transaction(async tx => {
        const message = await findMessage(tx, messageId);
        if (!message || message.status === "sent")
            throw new Refusal("That message is no longer waiting to be sent.");
        await requireConsentFor(tx, message.text);
        return putLast(tx, message, clock.now());
    });
}

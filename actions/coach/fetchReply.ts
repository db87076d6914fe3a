import { requireAiConsent } from "@/actions/ai/aiConsent";
import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import { readMemorySummary } from "@/database/repositories/coachMemory";
import {
    appendMessage,
    findMessage,
    listMessages,
    settleMessage,
} from "@/database/repositories/messages";
import { listDayMoods } from "@/database/repositories/moodEntries";
import { toMoodAverages, toTurns } from "@/domain/coach/modelContext";
import { lastDays, toLocalDate } from "@/domain/dates/localDate";
import type { Message } from "@/domain/entities/message";
import type { ModelText } from "@/domain/relay/contract";
import { CONTEXT_DAYS, CONTEXT_MESSAGES } from "@/domain/relay/limits";
import { RelayError } from "@/domain/relay/RelayError";
import { type TicketContext, withTicket } from "./withTicket";

export type ReplyContext = TicketContext & Context<"ids">;

/** Its conversation may have been deleted while the relay was answering. */
async function requireWaiting(tx: Queries, message: Message) {
    if ((await findMessage(tx, message.id))?.status !== "sending")
        throw new RelayError("cancelled");
}

/** All that leaves the phone for a reply. */
function readModelContext({ db, clock }: ReplyContext, message: Message) {
    const week = lastDays(CONTEXT_DAYS, toLocalDate(clock.now()));
    return db.transaction(async tx => {
        await requireAiConsent(tx);
        await requireWaiting(tx, message);
        const all = await listMessages(tx, message.conversationId);
        const sent = all.filter(({ status }) => status === "sent");
        return {
            memory: await readMemorySummary(tx),
            messages: toTurns([...sent, message]).slice(-CONTEXT_MESSAGES),
            moods: toMoodAverages(await listDayMoods(tx, week), week),
        };
    });
}

function saveReply(
    { db, clock, ids }: ReplyContext,
    to: Message,
    text: string
) {
    return db.transaction(async tx => {
        await requireWaiting(tx, to);
        await settleMessage(tx, to.id, "sent");
        await appendMessage(tx, {
            id: ids.next(),
            conversationId: to.conversationId,
            role: "assistant",
            text,
            createdAt: clock.now().toISOString(),
            status: "sent",
        });
    });
}

/**
 * Gets the coach's answer to a queued message. The message becomes `sent` only
 * together with a whole reply; otherwise it is `failed` and no reply is kept.
 */
export async function fetchReply(
    context: ReplyContext,
    message: Message,
    onPiece: (piece: ModelText) => void
): Promise<ModelText> {
    const { conversationId } = message;
    try {
        const reply = await withTicket(context, conversationId, async ticket =>
            context.relay.coachReply(
                {
                    conversationId,
                    ticket,
                    ...(await readModelContext(context, message)),
                },
                onPiece
            )
        );
        await saveReply(context, message, reply.text);
        return reply;
    } catch (error) {
        await settleMessage(context.db, message.id, "failed");
        throw error;
    }
}

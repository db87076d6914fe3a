import { requireAiConsent } from "@/actions/ai/aiConsent";
import type { RelayContext } from "@/actions/ai/withinDailyLimits";
import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import { hasCardConsent } from "@/database/repositories/aiConsent";
import { readMemorySummary } from "@/database/repositories/coachMemory";
import { buttonsOf, helpMarkOf } from "@/database/repositories/conversations";
import {
    appendMessage,
    findMessage,
    listMessages,
    settleMessages,
} from "@/database/repositories/messages";
import { listDayMoods } from "@/database/repositories/moodEntries";
import { abandonUnanswered } from "@/database/repositories/unansweredMessages";
import { toMoodAverages, toTurns } from "@/domain/coach/modelContext";
import { lastDays, toLocalDate } from "@/domain/dates/localDate";
import type { Message } from "@/domain/entities/message";
import type { ModelText, Reply } from "@/domain/relay/contract";
import { CONTEXT_DAYS, CONTEXT_MESSAGES } from "@/domain/relay/limits";
import { failedWith, RelayError } from "@/domain/relay/RelayError";
import { catchUpMemory } from "./condenseConversations";
import { withTicket } from "./withTicket";

export type ReplyContext = RelayContext & Context<"ids">;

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
        const going = all.filter(({ status }) => status !== "failed");
        // Earlier cards may be imported, or from before consent was withdrawn.
        const withCards = await hasCardConsent(tx);
        return {
            memory: await readMemorySummary(tx),
            messages: toTurns(going, { withCards }).slice(-CONTEXT_MESSAGES),
            moods: toMoodAverages(await listDayMoods(tx, week), week),
        };
    });
}

function saveReply(
    { db, clock, ids }: ReplyContext,
    to: Message,
    { text, button }: Reply
) {
    return db.transaction(async tx => {
        await requireWaiting(tx, to);
        await settleMessages(tx, to.conversationId, "sent");
        await abandonUnanswered(tx, to.conversationId);
        const { id } = await appendMessage(
            tx,
            {
                id: ids.next(),
                conversationId: to.conversationId,
                role: "assistant",
                text,
                status: "sent",
            },
            clock.now()
        );
        if (!button) return;
        const buttons = buttonsOf(to.conversationId);
        await buttons.write(tx, { ...(await buttons.read(tx)), [id]: button });
    });
}

/** Stored at once, so that the help link stays even if the reply then breaks off. */
function markNeedsHelp({ db }: ReplyContext, message: Message) {
    return db.transaction(async tx => {
        await requireWaiting(tx, message);
        await helpMarkOf(message.conversationId).write(tx, true);
    });
}

/**
 * Gets the coach's answer to a queued message and those that go with it. They
 * become `sent` only together with a whole reply; otherwise they are `failed`
 * and no reply is kept.
 */
export async function fetchReply(
    context: ReplyContext,
    message: Message,
    onPiece: (piece: ModelText) => void
): Promise<Reply> {
    const { conversationId } = message;
    const caughtUp = catchUpMemory(context, conversationId);
    let isMarked = false;

    async function ask(ticket: string) {
        await caughtUp;
        const said = await readModelContext(context, message);
        return context.relay.coachReply(
            { conversationId, ticket, ...said },
            piece => {
                onPiece(piece);
                if (isMarked || !piece.needsHelp) return;
                isMarked = true;
                markNeedsHelp(context, message).catch(() => {});
            }
        );
    }

    try {
        const reply = await withTicket(context, conversationId, ask);
        await saveReply(context, message, reply);
        return reply;
    } catch (error) {
        await context.db.transaction(async tx => {
            await settleMessages(tx, conversationId, "failed");
            // If a refused message went along with later ones, the model would
            // refuse those too.
            if (failedWith(error, "refused"))
                await abandonUnanswered(tx, conversationId);
        });
        throw error;
    }
}

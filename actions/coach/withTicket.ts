import type { Database } from "../../database/database";
import {
    findConversation,
    ticketOf,
} from "../../database/repositories/conversations";
import { spendQuota } from "../../database/repositories/quota";
import { toLocalDate } from "../../domain/dates/localDate";
import { failedWith } from "../../domain/relay/RelayError";
import type { Relay } from "../../services/relay/relay";
import type { AccessContext } from "../pro/readAccess";

export type TicketContext = AccessContext & { db: Database; relay: Relay };

async function fetchTicket(context: TicketContext, conversationId: string) {
    const { db, relay, clock } = context;
    const localDate = toLocalDate(clock.now());
    const { ticket } = await relay.createConversation({
        conversationId,
        localDate,
    });
    await db.transaction(async tx => {
        const conversation = await findConversation(tx, conversationId);
        if (!conversation) return;
        await ticketOf(conversationId).write(tx, ticket);
        // The relay has just counted an older conversation as one of today's.
        if (conversation.localDate !== localDate)
            await spendQuota(tx, "conversations", localDate);
    });
    return ticket;
}

/** Makes a call with the conversation's ticket, fetching one if it has none or the account has changed. */
export async function withTicket<Result>(
    context: TicketContext,
    conversationId: string,
    call: (ticket: string) => Promise<Result>
): Promise<Result> {
    const saved = await ticketOf(conversationId).read(context.db);
    try {
        if (saved) return await call(saved);
    } catch (error) {
        if (!failedWith(error, "ticket")) throw error;
    }
    return call(await fetchTicket(context, conversationId));
}

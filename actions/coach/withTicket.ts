import type { Context } from "@/actions/context";
import { readAccess } from "@/actions/pro/readAccess";
import {
    type SubscriptionContext,
    syncSubscription,
} from "@/actions/pro/subscription";
import {
    findConversation,
    ticketOf,
} from "@/database/repositories/conversations";
import { spendQuota } from "@/database/repositories/quota";
import { toLocalDate } from "@/domain/dates/localDate";
import type { RelayRequest } from "@/domain/relay/contract";
import { RELAY_SILENCE_MS } from "@/domain/relay/limits";
import { failedWith } from "@/domain/relay/RelayError";
import { withinTime } from "@/domain/relay/timeLimits";
import { spendRestOfDay } from "./dailyLimit";

export type TicketContext = SubscriptionContext & Context<"relay">;

/** The server's record of Pro is short-lived, so a subscriber who is refused renews it once. */
async function requestTicket(
    context: TicketContext,
    request: RelayRequest<"createConversation">
) {
    try {
        return await context.relay.createConversation(request);
    } catch (error) {
        const access = await readAccess(context);
        if (!failedWith(error, "limit") || !access.can("unlimitedCoach"))
            throw error;
        await withinTime(RELAY_SILENCE_MS, syncSubscription(context));
        return context.relay.createConversation(request);
    }
}

async function fetchTicket(context: TicketContext, conversationId: string) {
    const { db, clock } = context;
    const localDate = toLocalDate(clock.now());
    const { ticket } = await requestTicket(context, {
        conversationId,
        localDate,
    }).catch(async (error: unknown) => {
        if (failedWith(error, "limit"))
            await db.transaction(tx => spendRestOfDay(tx, localDate));
        throw error;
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

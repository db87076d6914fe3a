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
import { failedWith, RelayError } from "@/domain/relay/RelayError";
import { withinTime } from "@/domain/relay/timeLimits";
import { spendRestOfDay } from "./dailyLimit";

export type TicketContext = SubscriptionContext & Context<"relay">;

/** The server's record of Pro is short-lived, so a subscriber who is refused renews it once. */
async function requestTicket(
    context: TicketContext,
    request: RelayRequest<"createConversation">
) {
    /** Null when the relay holds a subscriber to the free limit. */
    const ask = () =>
        context.relay
            .createConversation(request)
            .catch(async (error: unknown) => {
                const access = await readAccess(context);
                if (failedWith(error, "limit") && access.can("unlimitedCoach"))
                    return null;
                throw error;
            });

    const first = await ask();
    if (first) return first;
    await withinTime(RELAY_SILENCE_MS, syncSubscription(context));
    const second = await ask();
    if (!second) throw new RelayError("unconfirmed");
    return second;
}

/** The phone counts a conversation when the relay does, so one that never got there costs nothing. */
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
        await spendQuota(tx, "conversations", localDate);
        if (await findConversation(tx, conversationId))
            await ticketOf(conversationId).write(tx, ticket);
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

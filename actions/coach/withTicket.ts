import {
    type RelayContext,
    withinDailyLimits,
} from "@/actions/ai/withinDailyLimits";
import {
    findConversation,
    ticketOf,
} from "@/database/repositories/conversations";
import { spendQuota } from "@/database/repositories/quota";
import { toLocalDate } from "@/domain/dates/localDate";
import { failedWith } from "@/domain/relay/RelayError";
import { spendRestOfDay } from "./dailyLimit";

/** The phone counts a conversation when the relay does, so one that never got there costs nothing. */
async function fetchTicket(context: RelayContext, conversationId: string) {
    const { db, clock, relay } = context;
    const localDate = toLocalDate(clock.now());
    const { ticket } = await withinDailyLimits(context, () =>
        relay.createConversation({ conversationId, localDate })
    ).catch(async (error: unknown) => {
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
    context: RelayContext,
    conversationId: string,
    call: (ticket: string) => Promise<Result>
): Promise<Result> {
    const callWith = (ticket: string) =>
        withinDailyLimits(context, () => call(ticket));
    const saved = await ticketOf(conversationId).read(context.db);
    try {
        if (saved) return await callWith(saved);
    } catch (error) {
        if (!failedWith(error, "ticket")) throw error;
    }
    return callWith(await fetchTicket(context, conversationId));
}

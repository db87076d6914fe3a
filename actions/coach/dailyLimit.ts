import { type AccessContext, readAccess } from "@/actions/pro/readAccess";
import type { Queries } from "@/database/database";
import { readQuotaUsed, spendQuota } from "@/database/repositories/quota";
import { type LocalDate, toLocalDate } from "@/domain/dates/localDate";
import { FREE_CONVERSATIONS_PER_DAY } from "@/domain/relay/limits";

/** How many more conversations a free user may start on that day. */
export async function readConversationsLeft(
    db: Queries,
    date: LocalDate
): Promise<number> {
    const used = await readQuotaUsed(db, "conversations", date);
    return Math.max(0, FREE_CONVERSATIONS_PER_DAY - used);
}

export async function mayStartConversation(
    db: Queries,
    context: AccessContext
): Promise<boolean> {
    const today = toLocalDate(context.clock.now());
    return (
        (await readConversationsLeft(db, today)) > 0 ||
        (await readAccess(context)).can("unlimitedCoach")
    );
}

/**
 * Marks the day's free conversations as used up. The relay may have counted more
 * than this install has, as after reinstalling.
 */
export async function spendRestOfDay(
    tx: Queries,
    date: LocalDate
): Promise<void> {
    for (let left = await readConversationsLeft(tx, date); left > 0; left--)
        await spendQuota(tx, "conversations", date);
}

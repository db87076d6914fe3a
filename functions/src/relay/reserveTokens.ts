import * as logger from "firebase-functions/logger";
import {
    MODEL_CALLS_PER_DAY,
    MODEL_TOKENS_PER_DAY,
} from "@/domain/relay/limits";
import { RelayError } from "@/domain/relay/RelayError";
import type { CallContext } from "./callContext";
import { todayInUtc } from "./today";

/** Replaces the reserved tokens with those that the call used. It never rejects. */
type Settle = (used: number) => Promise<void>;

/** Whether this many more tokens would take free accounts past their ceiling. Never for Pro. */
export async function passesSharedCeiling(
    { usage, pro, now, freeTokensPerDay }: CallContext,
    more: number
): Promise<boolean> {
    if (pro) return false;
    const used = await usage.readFreeTotal(todayInUtc(now));
    return used + more > freeTokensPerDay;
}

/**
 * Counts a model call and the most that it can cost, or refuses it. Counting
 * comes before spending, so calls made at once cannot pass a limit together.
 */
export async function reserveTokens(
    context: CallContext,
    reserved: number
): Promise<Settle> {
    const { usage, uid, pro, now } = context;
    const date = todayInUtc(now);
    // One purchase can be restored under many uids, so Pro is counted by purchase.
    const owner = pro?.purchaseHash ?? uid;
    const plan = pro ? "pro" : "free";
    const limits = {
        calls: MODEL_CALLS_PER_DAY[plan],
        tokens: MODEL_TOKENS_PER_DAY[plan],
    };

    async function settle(used: number) {
        const change = used - reserved;
        if (change === 0) return;
        await Promise.all([
            usage.addTokens(owner, date, change),
            pro ? null : usage.addToFreeTotal(date, change),
        ]).catch(() => logger.warn("Reserved tokens were not given back"));
    }

    const [isPastCeiling, counter] = await Promise.all([
        passesSharedCeiling(context, reserved),
        usage.readCounter(owner, date),
    ]);
    if (isPastCeiling) throw new RelayError("sharedCeiling");
    const call = { tokens: reserved, isFree: !pro };
    if (!(await counter.countModelCall(call, limits)))
        throw new RelayError("ceiling");
    // Calls from other accounts may have passed the first check at the same time.
    if (await passesSharedCeiling(context, 0)) {
        await settle(0);
        throw new RelayError("sharedCeiling");
    }
    return settle;
}

import type { Context } from "@/actions/context";
import { readAccess } from "@/actions/pro/readAccess";
import {
    type SubscriptionContext,
    syncSubscription,
} from "@/actions/pro/subscription";
import { formatTime } from "@/domain/dates/format";
import { toClockTime, toLocalDate } from "@/domain/dates/localDate";
import { RELAY_SILENCE_MS } from "@/domain/relay/limits";
import { failedWith, RelayError } from "@/domain/relay/RelayError";
import { withinTime } from "@/domain/relay/timeLimits";
import { keepWhole } from "@/domain/text/spacing";

export type RelayContext = SubscriptionContext & Context<"relay" | "locale">;

/** The server's record of Pro is short-lived, so a subscriber who is refused renews it once. */
async function renewingPro<Result>(
    context: RelayContext,
    call: () => Promise<Result>
): Promise<Result> {
    try {
        return await call();
    } catch (error) {
        const isLimited = failedWith(
            error,
            "limit",
            "ceiling",
            "sharedCeiling"
        );
        if (!isLimited || !(await readAccess(context)).can("unlimitedCoach"))
            throw error;
    }
    await withinTime(RELAY_SILENCE_MS, syncSubscription(context));
    return call().catch((error: unknown) => {
        const isTakenForFree = failedWith(error, "limit", "sharedCeiling");
        throw isTakenForFree ? new RelayError("unconfirmed") : error;
    });
}

/** The relay's day ends at midnight UTC, which for most people is not the start of tomorrow. */
function describeReset({ clock, locale }: RelayContext): string {
    const now = clock.now();
    const reset = new Date(now);
    reset.setUTCHours(24, 0, 0, 0);
    const day = toLocalDate(reset) === toLocalDate(now) ? "today" : "tomorrow";
    const time = formatTime(toClockTime(reset), locale.uses24Hours());
    return `It resets at ${keepWhole(time)} ${day}.`;
}

/**
 * Makes a relay call that a daily limit may refuse. A subscriber is never told
 * of a limit on free use, and a ceiling's refusal says when it ends.
 */
export function withinDailyLimits<Result>(
    context: RelayContext,
    call: () => Promise<Result>
): Promise<Result> {
    return renewingPro(context, call).catch((error: unknown) => {
        if (!failedWith(error, "ceiling", "sharedCeiling")) throw error;
        throw new RelayError(error.reason, describeReset(context));
    });
}

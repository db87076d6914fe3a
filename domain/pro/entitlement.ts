import { z } from "zod";
import { instantField } from "@/domain/entities/fields";

/**
 * Whether the store says that the user has Pro. Play tells only the server when it
 * expires.
 */
export const entitlementSchema = z.object({
    isPro: z.boolean(),
    expiresAt: instantField.nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** The store's last answer. After a lapse, `expiresAt` is when Pro ended. */
export const cachedEntitlementSchema = entitlementSchema.extend({
    checkedAt: instantField,
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

/** The end of the paid time, or else the last moment known to lie within it. */
export function paidUntil(cached: CachedEntitlement | null): string | null {
    if (!cached) return null;
    return cached.expiresAt ?? (cached.isPro ? cached.checkedAt : null);
}

const latestOf = (instants: (string | null)[]) =>
    instants
        .filter(instant => instant !== null)
        .sort()
        .at(-1) ?? null;

/** Joins what the store says now with what it said before. */
export function rememberEntitlement(
    previous: CachedEntitlement | null,
    answer: Entitlement,
    now: Date
): CachedEntitlement {
    const checkedAt = now.toISOString();
    const isAhead = (instant: string | null) =>
        instant !== null && instant > checkedAt;

    if (answer.isPro) {
        const known = previous?.isPro ? previous.expiresAt : null;
        const expiresAt = [answer.expiresAt, known].find(isAhead) ?? null;
        return { isPro: true, expiresAt, checkedAt };
    }

    // A refund ends Pro now, whatever expiry the purchase still carries.
    const before = paidUntil(previous);
    const expiresAt = latestOf([
        previous?.isPro && isAhead(before) ? checkedAt : before,
        isAhead(answer.expiresAt) ? null : answer.expiresAt,
    ]);
    return { isPro: false, expiresAt, checkedAt };
}

import type { Context } from "@/actions/context";
import { updateSettings } from "@/database/repositories/settings";
import {
    type CachedEntitlement,
    cachedEntitlementSchema,
    type Entitlement,
    rememberEntitlement,
} from "@/domain/pro/entitlement";
import type { Secrets } from "@/services/secrets/secrets";
import { paymentPendingSince } from "./pendingPayment";

export const ENTITLEMENT_SECRET = "entitlement";

export type CacheContext = Context<"secrets" | "clock">;

/** A cache that cannot be read counts as empty: the store will fill it again. */
export async function readCachedEntitlement(
    secrets: Secrets
): Promise<CachedEntitlement | null> {
    try {
        const text = await secrets.get(ENTITLEMENT_SECRET);
        return text ? cachedEntitlementSchema.parse(JSON.parse(text)) : null;
    } catch {
        return null;
    }
}

/**
 * Access is read from the keychain, which no imported file can reach. The
 * Settings record only reports it, so failing to write that fails no purchase.
 */
export async function cacheEntitlement(
    { db, secrets, clock }: CacheContext,
    answer: Entitlement
): Promise<void> {
    const previous = await readCachedEntitlement(secrets);
    const cached = rememberEntitlement(previous, answer, clock.now());
    await secrets.set(ENTITLEMENT_SECRET, JSON.stringify(cached));
    await updateSettings(db, {
        isPro: cached.isPro,
        proExpiresAt: cached.expiresAt,
    }).catch(() => {});
    if (cached.isPro) await paymentPendingSince.clear(db).catch(() => {});
}

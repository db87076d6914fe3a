import type { Context } from "@/actions/context";
import { readSettings, updateSettings } from "@/database/repositories/settings";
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

/** The answer in use since launch, for when the keychain fails. */
const held = new WeakMap<
    Secrets,
    { cached: CachedEntitlement; isStored: boolean }
>();

async function readKeychain(secrets: Secrets) {
    try {
        const text = await secrets.get(ENTITLEMENT_SECRET);
        return text ? cachedEntitlementSchema.parse(JSON.parse(text)) : null;
    } catch {
        return null;
    }
}

/** The store's last answer, or null if none is known. It never rejects. */
export async function readCachedEntitlement(
    secrets: Secrets
): Promise<CachedEntitlement | null> {
    const before = held.get(secrets);
    if (before && !before.isStored) return before.cached;
    const cached = await readKeychain(secrets);
    // A newer answer may have come during the read.
    if (cached && held.get(secrets) === before)
        held.set(secrets, { cached, isStored: true });
    return held.get(secrets)?.cached ?? null;
}

async function keep(secrets: Secrets, cached: CachedEntitlement) {
    const isStored = await secrets
        .set(ENTITLEMENT_SECRET, JSON.stringify(cached))
        .then(
            () => true,
            () => false
        );
    held.set(secrets, { cached, isStored });
}

/**
 * Takes the last answer from Settings when the keychain gives none, as after
 * Android has deleted a value that it failed to decrypt. Only an answer with an
 * expiry is taken, so that it still runs out.
 */
export async function recoverEntitlement({
    db,
    secrets,
    clock,
}: CacheContext): Promise<void> {
    if (await readCachedEntitlement(secrets)) return;
    const { isPro, proExpiresAt: expiresAt } = await readSettings(db);
    if (!expiresAt) return;
    const checkedAt = clock.now().toISOString();
    await keep(secrets, { isPro, expiresAt, checkedAt });
    // The write tells the screens to read access again.
    await updateSettings(db, { isPro });
}

/**
 * Keeps the answer in the keychain and in Settings, neither of which an imported
 * file can reach. Failing to write either fails no purchase.
 */
export async function cacheEntitlement(
    { db, secrets, clock }: CacheContext,
    answer: Entitlement
): Promise<void> {
    const previous = await readCachedEntitlement(secrets);
    const cached = rememberEntitlement(previous, answer, clock.now());
    await keep(secrets, cached);
    await updateSettings(db, {
        isPro: cached.isPro,
        proExpiresAt: cached.expiresAt,
    }).catch(() => {});
    if (cached.isPro) await paymentPendingSince.clear(db).catch(() => {});
}

import { getAuth } from "firebase-admin/auth";
import { HttpsError, onCall } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { MS_PER_DAY } from "@/domain/dates/localDate";
import type { Entitlement } from "@/domain/pro/entitlement";
import { receiptSchema, type StorePlatform } from "@/domain/pro/receipt";
import { callerOf, type ProClaim } from "@/functions/src/caller";
import { type Host, keyedHash } from "@/functions/src/host";
import { statusOf } from "./statusOf";
import type { Stores } from "./store";

/**
 * The claim is short-lived, so that a refund ends Pro without a webhook or a stored
 * receipt.
 */
const CLAIM_LIFETIME_MS = 3 * MS_PER_DAY;

/** Leaves the claim as it is: Pro is neither granted nor cleared. */
function cannotTell(platform: StorePlatform, error: unknown): never {
    if (error instanceof HttpsError) throw error;
    logger.warn("A purchase could not be checked", {
        platform,
        status: statusOf(error),
    });
    throw new HttpsError("unavailable", "The purchase could not be checked.");
}

/** Asks the store about a receipt, and writes its answer as the caller's claim. */
export function createVerifyPurchase(
    host: Host,
    stores: Stores,
    storeSecrets: Host["secrets"] = []
) {
    const options = {
        secrets: [...host.secrets, ...storeSecrets],
        timeoutSeconds: 30,
        maxInstances: 10,
    };

    return onCall(options, async (request): Promise<Entitlement> => {
        const now = host.now(request);
        const { uid } = callerOf(request, now);
        const receipt = receiptSchema.safeParse(request.data);
        if (!receipt.success)
            throw new HttpsError("invalid-argument", "That is not a receipt.");

        const { platform, token } = receipt.data;
        const verdict = await stores[platform](token, now).catch(
            (error: unknown) => cannotTell(platform, error)
        );
        const claim: ProClaim | null = verdict.isPro
            ? {
                  proUntil: now.getTime() + CLAIM_LIFETIME_MS,
                  purchaseHash: keyedHash(host, platform, verdict.purchaseId),
              }
            : null;
        await getAuth().setCustomUserClaims(uid, claim);

        return {
            isPro: verdict.isPro,
            expiresAt: verdict.expiresAt?.toISOString() ?? null,
        };
    });
}

import type { androidpublisher_v3 } from "@googleapis/androidpublisher";
import { statusOf } from "./statusOf";
import { bestOf, NOT_OURS, type Store } from "./store";

type PlayStoreOptions = {
    productIds: string[];
    packageName: string;
    api: androidpublisher_v3.Androidpublisher;
};

const PAID_STATES: unknown[] = [
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    // Renewal is off, but the time already paid for remains.
    "SUBSCRIPTION_STATE_CANCELED",
];

/** 400: made up, or another app's. 410: unknown, or long expired. */
const BAD_TOKEN: unknown[] = [400, 410];

export function playStore({
    api,
    packageName,
    productIds,
}: PlayStoreOptions): Store {
    return async (token, now) => {
        const response = await api.purchases.subscriptionsv2
            .get({ packageName, token })
            .catch((error: unknown) => {
                if (BAD_TOKEN.includes(statusOf(error))) return null;
                throw error;
            });
        if (!response) return NOT_OURS;

        const { subscriptionState, lineItems } = response.data;
        if (!subscriptionState) throw new Error("Play's answer has no state");

        return bestOf(
            (lineItems ?? []).map(({ productId, expiryTime }) => {
                if (!productIds.includes(productId ?? "") || !expiryTime)
                    return NOT_OURS;
                const expiresAt = new Date(expiryTime);
                return PAID_STATES.includes(subscriptionState) &&
                    expiresAt > now
                    ? { isPro: true, expiresAt, purchaseId: token }
                    : { isPro: false, expiresAt };
            })
        );
    };
}

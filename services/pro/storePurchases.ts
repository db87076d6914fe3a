import {
    ErrorCode,
    fetchProducts,
    finishTransaction,
    getActiveSubscriptions,
    getAvailablePurchases,
    initConnection,
    type Purchase,
    purchaseErrorListener,
    purchaseUpdatedListener,
    requestPurchase,
    restorePurchases,
} from "expo-iap";
import { Platform } from "react-native";
import { PLAN_IDS, type PlanId } from "@/domain/pro/plan";
import { StoreError, type StoreFailure } from "@/domain/pro/StoreError";
import { deviceNetwork } from "@/services/network/deviceNetwork";
import type { Purchases, StoreAnswer } from "./purchases";
import { isPaidFor, notProAnswer, offerOf, proAnswer } from "./storeAnswers";

const FAILURES = new Map<unknown, StoreFailure>([
    [ErrorCode.UserCancelled, "cancelled"],
    [ErrorCode.DeferredPayment, "pending"],
    [ErrorCode.Pending, "pending"],
    [ErrorCode.BillingUnavailable, "notAllowed"],
    [ErrorCode.IapNotAvailable, "notAllowed"],
    [ErrorCode.InitConnection, "unreachable"],
    [ErrorCode.NetworkError, "unreachable"],
    [ErrorCode.QueryProduct, "unreachable"],
    [ErrorCode.ServiceDisconnected, "unreachable"],
    [ErrorCode.ServiceTimeout, "unreachable"],
]);

const codeOf = (error: unknown) =>
    error instanceof Object && "code" in error ? error.code : null;

/**
 * Google refunds a purchase that is not finished within three days, so this
 * does not wait for our server, which can be shown the receipt at any time.
 * If it fails, the store hands the purchase over again.
 */
function finish(purchase: Purchase) {
    if (purchase.purchaseState !== "purchased") return;
    finishTransaction({ purchase, isConsumable: false }).catch(() => {});
}

const isUnacknowledged = (purchase: Purchase) =>
    "isAcknowledgedAndroid" in purchase &&
    purchase.isAcknowledgedAndroid === false;

/**
 * Shows the store's sheet. Its outcome comes by event. But Apple answers a
 * subscriber with their old transaction, perhaps of the other plan, and only
 * the returned value ties that to this request.
 */
function showSheet(sku: string, offerToken?: string | null): Promise<Purchase> {
    const listeners: { remove(): void }[] = [];
    return new Promise<Purchase>((resolve, reject) => {
        listeners.push(
            purchaseErrorListener(reject),
            purchaseUpdatedListener(purchase => {
                if (purchase.productId === sku) resolve(purchase);
            })
        );
        const subscriptionOffers = offerToken ? [{ sku, offerToken }] : null;
        requestPurchase({
            type: "subs",
            request: {
                apple: { sku },
                google: { skus: [sku], subscriptionOffers },
            },
        }).then(result => {
            const [purchase] = [result].flat();
            if (purchase) resolve(purchase);
        }, reject);
    }).finally(() => listeners.forEach(listener => listener.remove()));
}

export function storePurchases(productIds: Record<PlanId, string>): Purchases {
    const platform = Platform.OS === "ios" ? "ios" : "android";
    const skus = Object.values(productIds);
    let lifetimeListener: unknown;

    async function withStore<Result>(
        otherwise: StoreFailure,
        job: () => Promise<Result>
    ) {
        try {
            // Renewals and approved payments arrive while nobody is buying.
            lifetimeListener ??= purchaseUpdatedListener(finish);
            // Costs nothing when connected, and Play can disconnect at any time.
            await initConnection();
            return await job();
        } catch (error) {
            if (error instanceof StoreError) throw error;
            throw new StoreError(FAILURES.get(codeOf(error)) ?? otherwise);
        }
    }

    async function readOffers() {
        const products = await fetchProducts({ skus, type: "subs" });
        const offers = PLAN_IDS.flatMap(id => {
            const offer = offerOf(
                products?.find(product => product.id === productIds[id])
            );
            return offer ? [{ id, ...offer }] : [];
        });
        if (offers.length === 0) throw new StoreError("unreachable");
        return offers;
    }

    async function readHistory() {
        const all = await getAvailablePurchases({
            onlyIncludeActiveItemsIOS: false,
        });
        return all.filter(purchase => skus.includes(purchase.productId));
    }

    /** Both stores answer from their own cache on the phone. */
    async function readCopy(): Promise<StoreAnswer> {
        if (platform === "android")
            (await readHistory()).filter(isUnacknowledged).forEach(finish);
        const paid = (await getActiveSubscriptions(skus)).find(isPaidFor);
        return paid
            ? proAnswer(platform, paid)
            : notProAnswer(await readHistory());
    }

    /**
     * Offline, the store's cache cannot learn of a renewal or a cancellation. So
     * only an active subscription with an expiry date is trusted then, and only
     * Apple gives that date.
     */
    async function readEntitlement(): Promise<StoreAnswer> {
        const answer = await readCopy();
        const holdsOffline = answer.isPro && answer.expiresAt !== null;
        if (holdsOffline || (await deviceNetwork.isOnline())) return answer;
        throw new StoreError("unreachable");
    }

    /**
     * The user's paid or pending purchase on Play, which would otherwise sell them
     * the other plan as well.
     */
    const heldOnPlay = async () =>
        platform === "android" ? (await readHistory())[0] : undefined;

    async function pay(planId: PlanId) {
        const offer = (await readOffers()).find(({ id }) => id === planId);
        if (!offer) throw new StoreError("unreachable");
        return showSheet(productIds[planId], offer.offerToken).catch(
            (error: unknown) => {
                if (codeOf(error) !== ErrorCode.AlreadyOwned) throw error;
                return heldOnPlay();
            }
        );
    }

    async function buy(planId: PlanId): Promise<StoreAnswer> {
        const bought = (await heldOnPlay()) ?? (await pay(planId));
        if (bought?.purchaseState === "pending")
            throw new StoreError("pending");

        const answer = await readCopy();
        if (!answer.isPro) throw new StoreError("failed");
        return answer;
    }

    /** On iOS a cancelled password prompt and a failed sync reject alike, with no store code. */
    async function restore(): Promise<StoreAnswer> {
        const isSynced = await restorePurchases().then(
            () => true,
            () => false
        );
        const answer = await readEntitlement();
        if (!answer.isPro && !isSynced) throw new StoreError("failed");
        return answer;
    }

    return {
        getOfferings: () => withStore("unreachable", readOffers),
        purchase: planId => withStore("failed", () => buy(planId)),
        restore: () => withStore("unreachable", restore),
        getEntitlement: () => withStore("unreachable", readEntitlement),
    };
}

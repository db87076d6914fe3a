// Reads expo-iap's shapes, which differ by store, into our own.
import type {
    ActiveSubscription,
    ProductOrSubscription,
    Purchase,
} from "expo-iap";
import type { Plan } from "@/domain/pro/plan";
import type { StorePlatform } from "@/domain/pro/receipt";
import type { StoreAnswer } from "./purchases";

type Offer = Pick<Plan, "price" | "amount"> & { offerToken?: string | null };

function latestInstant(times: (number | null | undefined)[]): string | null {
    const latest = Math.max(0, ...times.map(time => time ?? 0));
    return latest > 0 ? new Date(latest).toISOString() : null;
}

/** The price at which a product renews, or null if it is not on sale. */
export function offerOf(
    product: ProductOrSubscription | undefined
): Offer | null {
    if (product?.type !== "subs" || !product.displayPrice) return null;
    if (product.platform === "ios")
        return { price: product.displayPrice, amount: product.price ?? null };

    // Play also lists trials and discounts. The base plan has a single phase.
    const basePlan = product.subscriptionOffers.find(
        offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1
    );
    if (!basePlan) return null;
    return {
        price: basePlan.displayPrice,
        amount: basePlan.price,
        offerToken: basePlan.offerTokenAndroid,
    };
}

/** Apple lists a payer in its billing grace period, but not as active. */
export function isPaidFor(subscription: ActiveSubscription): boolean {
    return (
        subscription.isActive ||
        !!subscription.renewalInfoIOS?.gracePeriodExpirationDate
    );
}

export function proAnswer(
    platform: StorePlatform,
    {
        expirationDateIOS,
        renewalInfoIOS,
        purchaseToken,
    }: Pick<
        ActiveSubscription,
        "expirationDateIOS" | "renewalInfoIOS" | "purchaseToken"
    >
): StoreAnswer {
    return {
        isPro: true,
        expiresAt: latestInstant([
            expirationDateIOS,
            renewalInfoIOS?.gracePeriodExpirationDate,
        ]),
        receipt: purchaseToken ? { platform, token: purchaseToken } : null,
    };
}

/** Apple's history says when Pro ended. Play keeps none on the phone. */
export function notProAnswer(history: Purchase[]): StoreAnswer {
    const ends = history.map(purchase =>
        "expirationDateIOS" in purchase
            ? (purchase.revocationDateIOS ?? purchase.expirationDateIOS)
            : null
    );
    return { isPro: false, expiresAt: latestInstant(ends), receipt: null };
}

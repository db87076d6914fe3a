import type { PlanId } from "@/domain/pro/plan";
import { StoreError } from "@/domain/pro/StoreError";
import { paymentPendingSince } from "./pendingPayment";
import {
    askStore,
    type SubscriptionContext,
    syncSubscription,
    tellServer,
} from "./subscription";

export type PurchaseOutcome = "paid" | "cancelled" | "pending";

export async function buyPlan(
    context: SubscriptionContext,
    planId: PlanId
): Promise<PurchaseOutcome> {
    try {
        const answer = await askStore(context, () =>
            context.purchases.purchase(planId)
        );
        void tellServer(context, answer);
        return "paid";
    } catch (error) {
        const reason = error instanceof StoreError && error.reason;
        if (reason === "pending")
            await paymentPendingSince
                .write(context.db, context.clock.now().toISOString())
                .catch(() => {});
        if (reason === "cancelled" || reason === "pending") return reason;
        throw error;
    }
}

/** Starts Pro if a pending payment has gone through. Until then it writes nothing, and it never rejects. */
export async function checkPendingPayment(
    context: SubscriptionContext
): Promise<void> {
    const answer = await context.purchases.getEntitlement().catch(() => null);
    if (answer?.isPro) await syncSubscription(context);
}

/** Whether there was a subscription to restore. */
export async function restorePurchases(
    context: SubscriptionContext
): Promise<boolean> {
    const answer = await askStore(context, () => context.purchases.restore());
    void tellServer(context, answer);
    return answer.isPro;
}

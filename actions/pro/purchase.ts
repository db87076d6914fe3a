import type { PlanId } from "@/domain/pro/plan";
import { StoreError } from "@/domain/pro/StoreError";
import { askStore, type SubscriptionContext, tellServer } from "./subscription";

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
        if (reason === "cancelled" || reason === "pending") return reason;
        throw error;
    }
}

/** Whether there was a subscription to restore. */
export async function restorePurchases(
    context: SubscriptionContext
): Promise<boolean> {
    const answer = await askStore(context, () => context.purchases.restore());
    void tellServer(context, answer);
    return answer.isPro;
}

import { updateSettings } from "../../database/repositories/settings";
import type { PlanId } from "../../domain/entitlement/plan";
import type { Receipt } from "../../domain/entitlement/receipt";
import { StoreError } from "../../domain/entitlement/StoreError";
import { createQueue } from "../../domain/work/queue";
import type { StoreAnswer } from "../../services/purchases/purchases";
import type { Context } from "../context";
import { cacheEntitlement, readCachedEntitlement } from "./entitlementCache";

export type SubscriptionContext = Context<
    "secrets" | "clock" | "purchases" | "account"
>;

export type PurchaseOutcome = "paid" | "cancelled" | "pending";

/** Play forgets a purchase when it ends. With its token, the server can say when. */
const LAST_PLAY_TOKEN = "entitlement.playToken";

/** A slow check must not land after a purchase and undo it. */
const inTurn = createQueue();

function askStore(
    context: SubscriptionContext,
    ask: () => Promise<StoreAnswer>
) {
    return inTurn(async () => {
        const answer = await ask();
        await cacheEntitlement(context, answer);
        if (answer.receipt?.platform === "android")
            await context.secrets.set(LAST_PLAY_TOKEN, answer.receipt.token);
        return answer;
    });
}

/** On the phone the store's word decides. The server only adds the expiry. */
async function verify(context: SubscriptionContext, receipt: Receipt) {
    const verdict = await context.account.verifyPurchase(receipt);
    await inTurn(async () => {
        const cached = await readCachedEntitlement(context.secrets);
        if (cached?.isPro === verdict.isPro)
            await cacheEntitlement(context, verdict);
    });
}

/** Never rejects: nothing on the phone needs the server, and each launch tries again. */
async function tellServer(
    context: SubscriptionContext,
    answer: StoreAnswer | null
) {
    const { db, account, secrets } = context;
    try {
        await updateSettings(db, { userId: await account.signIn() });
        if (answer?.receipt) await verify(context, answer.receipt);

        const token = await secrets.get(LAST_PLAY_TOKEN);
        if (token && answer?.isPro === false) {
            await verify(context, { platform: "android", token });
            await secrets.remove(LAST_PLAY_TOKEN);
        }
    } catch {}
}

/** Asks only the store. If it cannot be reached, the cache stands and this gives null. */
export function checkEntitlement(
    context: SubscriptionContext
): Promise<StoreAnswer | null> {
    return askStore(context, () => context.purchases.getEntitlement()).catch(
        () => null
    );
}

/** Asks the store, signs in, and renews the server's claim. Never rejects. */
export async function syncSubscription(
    context: SubscriptionContext
): Promise<void> {
    await tellServer(context, await checkEntitlement(context));
}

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

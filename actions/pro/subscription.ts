import type { Context } from "@/actions/context";
import { updateSettings } from "@/database/repositories/settings";
import type { Receipt } from "@/domain/pro/receipt";
import { StoreError } from "@/domain/pro/StoreError";
import { createQueue } from "@/domain/work/queue";
import type { StoreAnswer } from "@/services/pro/purchases";
import {
    cacheEntitlement,
    readCachedEntitlement,
    recoverEntitlement,
} from "./entitlementCache";
import { forgetReceipt, keepReceipt, readLastReceipt } from "./lastReceipt";

export type SubscriptionContext = Context<
    "secrets" | "clock" | "purchases" | "account"
>;

/** A slow check must not land after a purchase and undo it. */
const inTurn = createQueue();

export function askStore(
    context: SubscriptionContext,
    ask: () => Promise<StoreAnswer>
): Promise<StoreAnswer> {
    return inTurn(async () => {
        await recoverEntitlement(context).catch(() => {});
        const answer = await ask();
        await cacheEntitlement(context, answer);
        if (answer.receipt) await keepReceipt(context.secrets, answer.receipt);
        return answer;
    });
}

/**
 * Has the server check the receipt. Normally the store decides who has Pro, and the
 * server only adds the expiry date. When the store may not be asked
 * (`inPlaceOfStore`), the server decides, provided that it knows the purchase.
 */
async function askServer(
    context: SubscriptionContext,
    receipt: Receipt,
    { inPlaceOfStore = false } = {}
) {
    const { account, secrets } = context;
    const before = await readCachedEntitlement(secrets);
    const verdict = await account.verifyPurchase(receipt);
    await inTurn(async () => {
        const cached = await readCachedEntitlement(secrets);
        const decides =
            inPlaceOfStore &&
            verdict.expiresAt !== null &&
            cached?.checkedAt === before?.checkedAt;
        const isBelieved = decides || cached?.isPro === verdict.isPro;
        if (isBelieved) await cacheEntitlement(context, verdict);
        if (!isBelieved || !verdict.isPro) await forgetReceipt(secrets);
    });
}

/**
 * Signs in and sends the server the receipt. It never rejects, because nothing on
 * the phone needs the server and each launch tries again.
 */
export async function tellServer(
    context: SubscriptionContext,
    answer: StoreAnswer | "notAllowed" | "unreachable"
): Promise<void> {
    const { db, account, secrets } = context;
    try {
        await updateSettings(db, { userId: await account.signIn() });
        if (answer === "unreachable") return;
        const inPlaceOfStore = answer === "notAllowed";
        const fresh = inPlaceOfStore ? null : answer.receipt;
        const receipt = fresh ?? (await readLastReceipt(secrets));
        if (receipt) await askServer(context, receipt, { inPlaceOfStore });
    } catch {}
}

/**
 * Asks the store. If it gives no answer, the cached one is kept and the reason is
 * returned.
 */
function tryStore(context: SubscriptionContext) {
    return askStore(context, () => context.purchases.getEntitlement()).catch(
        (error: unknown) =>
            error instanceof StoreError && error.reason === "notAllowed"
                ? error.reason
                : ("unreachable" as const)
    );
}

/** Asks the store, and the server only for what the store cannot say. Never rejects. */
export async function checkEntitlement(
    context: SubscriptionContext
): Promise<void> {
    const answer = await tryStore(context);
    if (answer === "unreachable") return;
    const cached = await readCachedEntitlement(context.secrets);
    if (cached?.isPro && (answer === "notAllowed" || !cached.expiresAt))
        await tellServer(context, answer);
}

/** Asks the store, signs in, and renews the server's claim. Never rejects. */
export async function syncSubscription(
    context: SubscriptionContext
): Promise<void> {
    await tellServer(context, await tryStore(context));
}

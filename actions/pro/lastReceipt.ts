// Play forgets a purchase when it ends, and Screen Time can shut the app out of
// Apple's store. With the last receipt, the server can still ask about both.
import { type Receipt, receiptSchema } from "@/domain/pro/receipt";
import type { Secrets } from "@/services/secrets/secrets";

const RECEIPT_SECRET = "entitlement.receipt";

export async function readLastReceipt(
    secrets: Secrets
): Promise<Receipt | null> {
    const text = await secrets.get(RECEIPT_SECRET);
    return text ? receiptSchema.parse(JSON.parse(text)) : null;
}

/**
 * Apple's receipt is several kilobytes. If the keychain refuses it, the purchase
 * still succeeds.
 */
export function keepReceipt(secrets: Secrets, receipt: Receipt): Promise<void> {
    return secrets.set(RECEIPT_SECRET, JSON.stringify(receipt)).catch(() => {});
}

export function forgetReceipt(secrets: Secrets): Promise<void> {
    return secrets.remove(RECEIPT_SECRET);
}

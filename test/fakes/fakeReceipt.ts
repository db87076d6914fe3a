import type { Receipt } from "@/domain/pro/receipt";

/** A receipt that only the emulators' stand-in store honours. */
export function fakeReceipt(purchaseId: string, expiresAt: string): Receipt {
    return { platform: "ios", token: `fake ${purchaseId} ${expiresAt}` };
}

export function readFakeToken(token: string) {
    const [mark, purchaseId, expiresAt] = token.split(" ");
    return mark === "fake" && purchaseId && expiresAt
        ? { purchaseId, expiresAt: new Date(expiresAt) }
        : null;
}

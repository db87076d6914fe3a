import { NOT_OURS, type Store } from "@/functions/src/pro/store";
import { readFakeToken } from "@/test/fakes/fakeReceipt";

/** Honours the receipts that the fake purchases service hands out. */
export const standInStore: Store = async (token, now) => {
    const purchase = readFakeToken(token);
    if (!purchase) return NOT_OURS;
    return purchase.expiresAt > now
        ? { isPro: true, ...purchase }
        : { isPro: false, expiresAt: purchase.expiresAt };
};

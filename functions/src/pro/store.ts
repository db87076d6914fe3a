import type { StorePlatform } from "@/domain/pro/receipt";

export type Verdict =
    | { isPro: true; expiresAt: Date; purchaseId: string }
    /**
     * `expiresAt` is when Pro ended, or null if the receipt is not for one of our
     * products.
     */
    | { isPro: false; expiresAt: Date | null };

export const NOT_OURS: Verdict = { isPro: false, expiresAt: null };

/** Asks a store about a receipt's token. Rejects when it cannot tell. */
export type Store = (token: string, now: Date) => Promise<Verdict>;

export type Stores = Record<StorePlatform, Store>;

/** Of several subscriptions: a live one first, then the one that ends last. */
export function bestOf(verdicts: Verdict[]): Verdict {
    const [best] = [...verdicts].sort(
        (a, b) =>
            Number(b.isPro) - Number(a.isPro) ||
            Number(b.expiresAt) - Number(a.expiresAt)
    );
    return best ?? NOT_OURS;
}

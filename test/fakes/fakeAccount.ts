import type { Receipt } from "@/domain/pro/receipt";
import type { Account } from "@/services/account/account";
import { readFakeToken } from "./fakeReceipt";

export function fakeAccount() {
    const account = {
        uid: "first-uid",
        isReachable: true,
        isDeleted: false,
        verified: [] as { uid: string; receipt: Receipt }[],
        async signIn(): Promise<string> {
            if (!account.isReachable) throw new Error("Firebase is down");
            return account.uid;
        },
        async verifyPurchase(receipt: Receipt) {
            account.verified.push({ uid: await account.signIn(), receipt });
            const expiresAt = readFakeToken(receipt.token)?.expiresAt;
            return {
                isPro: !!expiresAt,
                expiresAt: expiresAt?.toISOString() ?? null,
            };
        },
        delete: async (): Promise<void> => void (account.isDeleted = true),
    };
    return account satisfies Account;
}

import type { Entitlement } from "@/domain/pro/entitlement";
import type { Receipt } from "@/domain/pro/receipt";

/** The anonymous account, by which the server counts use and knows who is Pro. */
export interface Account {
    /**
     * Gives the uid once there is a valid token. The uid can change at any
     * time. While the token is fresh this makes no request.
     */
    signIn(): Promise<string>;
    /** Has the server check a receipt, and puts its answer into the token. */
    verifyPurchase(receipt: Receipt): Promise<Entitlement>;
    /**
     * Does not wait for the network. If the account cannot be deleted now, it
     * is deleted before the next sign-in, and never used again.
     */
    delete(): Promise<void>;
}

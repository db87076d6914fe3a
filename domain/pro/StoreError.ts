import { Refusal } from "@/domain/errors/Refusal";

/** Every way in which the store ends without an answer, and what the user is told. */
export const STORE_FAILURES = {
    cancelled: "That was cancelled, and you weren't charged.",
    pending:
        "Your payment is waiting for approval. Pro starts as soon as it goes through.",
    unreachable:
        "The store can't be reached. Check your connection and try again.",
    notAllowed:
        "This phone can't make purchases right now. Check your store account and try again.",
    failed: "The store couldn't finish that. If you were charged, tap Restore.",
} as const;

export type StoreFailure = keyof typeof STORE_FAILURES;

export class StoreError extends Refusal {
    override name = "StoreError";
    readonly reason: StoreFailure;

    constructor(reason: StoreFailure) {
        super(STORE_FAILURES[reason]);
        this.reason = reason;
    }
}

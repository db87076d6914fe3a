import type { Entitlement } from "@/domain/pro/entitlement";
import type { Plan, PlanId } from "@/domain/pro/plan";
import type { Receipt } from "@/domain/pro/receipt";

/** An active subscription comes with the receipt that proves it to the server. */
export type StoreAnswer = Entitlement & { receipt: Receipt | null };

/** The app store's billing. Every call rejects only with a `StoreError`. */
export interface Purchases {
    /** Never empty. */
    getOfferings(): Promise<Plan[]>;
    /** Resolves only once the plan is paid for. */
    purchase(planId: PlanId): Promise<StoreAnswer>;
    /** May ask for the store's password, so call it only from a button. */
    restore(): Promise<StoreAnswer>;
    getEntitlement(): Promise<StoreAnswer>;
}

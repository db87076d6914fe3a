import { MS_PER_DAY } from "@/domain/dates/localDate";
import type { Plan } from "@/domain/pro/plan";
import { StoreError, type StoreFailure } from "@/domain/pro/StoreError";
import type { Clock } from "@/services/clock/clock";
import type { Purchases, StoreAnswer } from "@/services/pro/purchases";
import { fakeReceipt } from "./fakeReceipt";

/** What the fake store knows, and how it behaves. It never renews by itself. */
export type FakeStore = {
    paidUntil: string | null;
    /** How a purchase ends. "unreachable" also fails every other call. */
    answer: "paid" | StoreFailure;
};

const PLANS: Plan[] = [
    { id: "yearly", price: "$39.99", amount: 39.99 },
    { id: "monthly", price: "$5.99", amount: 5.99 },
];

const PLAN_DAYS = { yearly: 365, monthly: 30 };

export function fakePurchases(
    clock: Clock,
    store: FakeStore = { paidUntil: null, answer: "paid" }
): Purchases & { store: FakeStore } {
    function reach() {
        if (store.answer === "unreachable") throw new StoreError("unreachable");
    }

    async function getEntitlement(): Promise<StoreAnswer> {
        reach();
        const expiresAt = store.paidUntil;
        return expiresAt && new Date(expiresAt) > clock.now()
            ? {
                  isPro: true,
                  expiresAt,
                  receipt: fakeReceipt(expiresAt, expiresAt),
              }
            : { isPro: false, expiresAt, receipt: null };
    }

    return {
        store,
        getEntitlement,
        restore: getEntitlement,
        async getOfferings() {
            reach();
            return PLANS;
        },
        async purchase(planId) {
            if (store.answer !== "paid") throw new StoreError(store.answer);
            const end = clock.now().getTime() + PLAN_DAYS[planId] * MS_PER_DAY;
            store.paidUntil = new Date(end).toISOString();
            return getEntitlement();
        },
    };
}

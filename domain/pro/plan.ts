export const PLAN_IDS = ["yearly", "monthly"] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export const PLAN_WORDS = {
    yearly: { name: "Yearly", billing: "Billed once a year", period: "year" },
    monthly: {
        name: "Monthly",
        billing: "Billed every month",
        period: "month",
    },
} as const;

export type Plan = {
    id: PlanId;
    /** As the store writes it, in the user's currency. */
    price: string;
    /** The same price as a number, only for comparing the plans. */
    amount: number | null;
};

/** The whole per cent that a year saves on twelve months, never rounded up. */
export function yearlySaving(plans: readonly Plan[]): number | null {
    const amountOf = (id: PlanId) => plans.find(plan => plan.id === id)?.amount;
    const yearly = amountOf("yearly");
    const monthly = amountOf("monthly");
    if (!yearly || !monthly) return null;
    const saving = Math.floor(100 - (100 * yearly) / (12 * monthly));
    return saving > 0 ? saving : null;
}

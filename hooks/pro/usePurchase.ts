import { useState } from "react";
import { buyPlan, type PurchaseOutcome } from "@/actions/pro/purchase";
import type { PlanId } from "@/domain/pro/plan";
import { useAction } from "@/hooks/actions/useAction";
import { useRenewAccess } from "./useAccess";

export function usePurchase() {
    const renewAccess = useRenewAccess();
    const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
    const { run, isRunning, problem } = useAction(buyPlan, {
        inline: true,
        failure: "That didn't finish. If you were charged, tap Restore.",
        onDone(result) {
            setOutcome(result);
            renewAccess();
        },
    });

    function buy(planId: PlanId) {
        setOutcome(null);
        run(planId);
    }

    return { buy, isBuying: isRunning || outcome === "paid", outcome, problem };
}

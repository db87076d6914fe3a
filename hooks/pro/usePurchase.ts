import { useEffect, useState } from "react";
import { buyPlan, type PurchaseOutcome } from "@/actions/pro/purchase";
import { checkEntitlement } from "@/actions/pro/subscription";
import type { PlanId } from "@/domain/pro/plan";
import { useAction } from "@/hooks/actions/useAction";
import { useActionContext } from "@/hooks/contexts";
import { useRenewAccess } from "./useAccess";

const PENDING_CHECK_MS = 3000;

export function usePurchase() {
    const context = useActionContext();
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

    useEffect(() => {
        if (outcome !== "pending") return;
        const timer = setInterval(
            () => void checkEntitlement(context),
            PENDING_CHECK_MS
        );
        return () => clearInterval(timer);
    }, [context, outcome]);

    function buy(planId: PlanId) {
        setOutcome(null);
        run(planId);
    }

    return { buy, isBuying: isRunning || outcome === "paid", outcome, problem };
}

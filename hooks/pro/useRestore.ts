import { restorePurchases } from "@/actions/pro/purchase";
import { useAction } from "@/hooks/actions/useAction";
import { toast } from "@/hooks/toast/toast";
import { useRenewAccess } from "./useAccess";

export function useRestore() {
    const renewAccess = useRenewAccess();
    return useAction(restorePurchases, {
        failure: "Pro couldn't be restored. Please try again.",
        onDone(isPro) {
            renewAccess();
            if (isPro) toast("Pro is on");
            else
                toast("This store account has no subscription to restore.", {
                    tone: "problem",
                });
        },
    });
}

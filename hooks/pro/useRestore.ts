import { restorePurchases } from "@/actions/pro/purchase";
import { toast } from "@/hooks/app/toast";
import { useAction } from "@/hooks/app/useAction";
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

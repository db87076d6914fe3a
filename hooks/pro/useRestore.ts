import { restorePurchases } from "../../actions/pro/syncSubscription";
import { toast } from "../app/toast";
import { useAction } from "../app/useAction";

export function useRestore() {
    return useAction(restorePurchases, {
        failure: "Pro couldn't be restored. Please try again.",
        onDone: isPro =>
            toast(
                isPro
                    ? "Pro is on."
                    : "This store account has no subscription to restore."
            ),
    });
}

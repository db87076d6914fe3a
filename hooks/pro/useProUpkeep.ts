import { useEffect } from "react";
import { checkPendingPayment } from "@/actions/pro/purchase";
import { checkEntitlement, syncSubscription } from "@/actions/pro/subscription";
import { awaitsStore } from "@/domain/pro/access";
import { useActionContext } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";
import { useIsForeground, useOnAppState } from "@/hooks/phone/useForeground";
import { useAccess, useRenewAccess } from "./useAccess";
import { useIsPaymentPending } from "./useIsPaymentPending";

const PENDING_CHECK_MS = 3000;

/**
 * Checks the user's access to Pro at launch, on each return to the app and as time
 * passes.
 */
export function useProUpkeep() {
    const context = useActionContext();
    const renewAccess = useRenewAccess();
    const isOverdue = awaitsStore(useAccess());
    const isPaymentPending = useIsPaymentPending();
    const isForeground = useIsForeground();
    const minute = useNow();

    useEffect(() => void syncSubscription(context), [context]);
    useOnAppState("active", () => void checkEntitlement(context));

    useEffect(() => {
        // The keychain is shut while the phone is locked.
        if (!isForeground) return;
        renewAccess();
        if (isOverdue) void checkEntitlement(context);
    }, [context, isForeground, isOverdue, minute, renewAccess]);

    useEffect(() => {
        if (!isPaymentPending || !isForeground) return;
        const timer = setInterval(
            () => void checkPendingPayment(context),
            PENDING_CHECK_MS
        );
        return () => clearInterval(timer);
    }, [context, isForeground, isPaymentPending]);
}

import {
    isPaymentPending,
    paymentPendingSince,
} from "@/actions/pro/pendingPayment";
import { useServices, useToday } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";

export function useIsPaymentPending(): boolean {
    const { clock } = useServices();
    const { data } = useRecords({
        key: ["isPaymentPending", useToday()],
        from: [paymentPendingSince],
        keepPrevious: true,
        read: db => isPaymentPending({ db, clock }),
    });
    return data === true;
}

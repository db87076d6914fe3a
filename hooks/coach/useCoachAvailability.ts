import { readConversationsLeft } from "@/actions/coach/dailyLimit";
import { quotaUsed } from "@/database/schema/internal";
import { useToday } from "@/hooks/contexts";
import { useIsOnline } from "@/hooks/phone/useIsOnline";
import { useAccess } from "@/hooks/pro/useAccess";
import { useRecords } from "@/hooks/records/useRecords";

export type CoachAvailability = {
    state: "ready" | "offline" | "limit";
    /** Undefined for someone with no daily limit, and until it has been read. */
    conversationsLeft: number | undefined;
};

export function useCoachAvailability(): CoachAvailability {
    const today = useToday();
    const isOnline = useIsOnline();
    const isUnlimited = useAccess().can("unlimitedCoach");
    const { data } = useRecords({
        key: ["conversationsLeft", today],
        from: [quotaUsed],
        read: db => readConversationsLeft(db, today),
        enabled: !isUnlimited,
    });

    const conversationsLeft = isUnlimited ? undefined : data;
    const whenOnline = conversationsLeft === 0 ? "limit" : "ready";
    return { state: isOnline ? whenOnline : "offline", conversationsLeft };
}

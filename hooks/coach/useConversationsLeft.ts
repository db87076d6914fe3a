import { readConversationsLeft } from "@/actions/coach/dailyLimit";
import { quotaUsed } from "@/database/schema/internal";
import { useToday } from "@/hooks/contexts";
import { useAccess } from "@/hooks/pro/useAccess";
import { useRecords } from "@/hooks/records/useRecords";

/** Today's free conversations, read on the phone. Undefined where there is no limit, and until they are counted. */
export function useConversationsLeft(): number | undefined {
    const today = useToday();
    const isUnlimited = useAccess().can("unlimitedCoach");
    const { data } = useRecords({
        key: ["conversationsLeft", today],
        from: [quotaUsed],
        read: db => readConversationsLeft(db, today),
        enabled: !isUnlimited,
    });
    return isUnlimited ? undefined : data;
}

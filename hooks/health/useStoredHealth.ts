import {
    countHealthDays,
    listHealthDays,
} from "@/database/repositories/healthDaily";
import { healthDaily } from "@/database/schema/records";
import { lastDays } from "@/domain/dates/localDate";
import { useToday } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";

/** How much has been read, and the last week of it. */
export function useStoredHealth() {
    const today = useToday();
    return useRecords({
        key: ["storedHealth", today],
        from: [healthDaily],
        read: async db => ({
            counts: await countHealthDays(db),
            lastWeek: await listHealthDays(db, lastDays(7, today)),
        }),
    });
}

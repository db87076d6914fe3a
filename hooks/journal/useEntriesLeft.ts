import { readQuotaUsed } from "@/database/repositories/quota";
import { quotaUsed } from "@/database/schema/internal";
import { weekOf } from "@/domain/dates/localDate";
import { entriesLeftAfter } from "@/domain/journal/journalQuota";
import { useToday } from "@/hooks/contexts";
import { useAccess } from "@/hooks/pro/useAccess";
import { useRecords } from "@/hooks/records/useRecords";

/** This week's free entries. Null where there is no limit, and until they are counted. */
export function useEntriesLeft(): number | null {
    const monday = weekOf(useToday()).from;
    const isUnlimited = useAccess().can("unlimitedJournal");
    const { data: used } = useRecords({
        key: ["journalQuota", monday],
        from: [quotaUsed],
        read: db => readQuotaUsed(db, "journalEntries", monday),
        enabled: !isUnlimited,
    });
    return isUnlimited || used === undefined ? null : entriesLeftAfter(used);
}

import { listFeelingUses } from "@/database/repositories/feelings";
import { moodEntries } from "@/database/schema/records";
import { ownFeelingsAmong } from "@/domain/feelings/feelingChoice";
import { useRecords } from "@/hooks/records/useRecords";

/** The user's own words on the `latest` check-ins, or on all of them, most used first. */
export function useOwnFeelings(latest?: number) {
    return useRecords({
        key: ["ownFeelings", latest],
        from: [moodEntries],
        read: async db => ownFeelingsAmong(await listFeelingUses(db, latest)),
    });
}

import { listFeelingUses } from "@/database/repositories/feelings";
import { moodEntries } from "@/database/schema/records";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";
import { useRecords } from "@/hooks/records/useRecords";

/** How many check-ins have each feeling, most first. Undefined until it is read. */
export function useFeelingUses() {
    return useRecords({
        key: ["patterns", "feelingUses"],
        from: [moodEntries],
        read: db => listFeelingUses(db),
        enabled: useIsVisible(),
    }).data;
}

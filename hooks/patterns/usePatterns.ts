import { lookForPatterns } from "@/actions/patterns/lookForPatterns";
import { PATTERN_TABLES } from "@/actions/patterns/readPatternRecords";
import { useServices } from "@/hooks/contexts";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";
import { useRecords } from "@/hooks/records/useRecords";

/**
 * The patterns in all of the user's check-ins. They are worked out only for a
 * screen that is in sight, and then not again until a record changes.
 */
export function usePatterns({ enabled = true } = {}) {
    const { clock } = useServices();
    const isVisible = useIsVisible();
    return useRecords({
        key: ["patterns"],
        from: PATTERN_TABLES,
        read: db => lookForPatterns({ db, clock }),
        enabled: enabled && isVisible,
    });
}

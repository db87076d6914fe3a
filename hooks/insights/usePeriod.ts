import { readPeriod } from "@/actions/insights/readPeriod";
import { activityTags, moodEntries } from "@/database/schema/records";
import type { PeriodLength } from "@/domain/insights/period";
import { useToday } from "@/hooks/contexts";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";
import { useRecords } from "@/hooks/records/useRecords";

export function usePeriod(length: PeriodLength | undefined) {
    const today = useToday();
    return useRecords({
        key: ["period", today, length],
        from: [moodEntries, activityTags],
        read: db => readPeriod(db, today, length),
        renews: useIsVisible(),
        keepPrevious: true,
    });
}

import { readFeelings } from "@/actions/insights/readFeelings";
import { readLongView } from "@/actions/insights/readLongView";
import { moodEntries } from "@/database/schema/records";
import type { PeriodLength } from "@/domain/insights/periodLength";
import { useToday } from "@/hooks/contexts";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";
import { useRecords } from "@/hooks/records/useRecords";

/** The rhythms and years of all the check-ins, worked out only for a screen that is in sight. */
export function useLongView({ enabled = true } = {}) {
    const today = useToday();
    return useRecords({
        key: ["longView", today],
        from: [moodEntries],
        read: db => readLongView(db, today),
        enabled: useIsVisible() && enabled,
        keepPrevious: true,
    });
}

export function useFeelingsIn(length: PeriodLength, { enabled = true } = {}) {
    const today = useToday();
    return useRecords({
        key: ["feelingsIn", today, length],
        from: [moodEntries],
        read: db => readFeelings(db, today, length),
        enabled: useIsVisible() && enabled,
        keepPrevious: true,
    });
}

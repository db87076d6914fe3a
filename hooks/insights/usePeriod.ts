import { useMemo } from "react";
import { readRecentRecords } from "../../database/repositories/insights";
import { activityTags, moodEntries } from "../../database/schema/records";
import {
    openingLength,
    type PeriodLength,
    recentRange,
    summarisePeriod,
} from "../../domain/insights/period";
import { useToday } from "../app/contexts";
import { useIsVisible } from "../app/useIsVisible";
import { useRecords } from "../records/useRecords";

/** The last `length` days, or whichever length suits the journal best. */
export function usePeriod(length: PeriodLength | undefined) {
    const today = useToday();
    const {
        data: recent,
        isError,
        isStale,
        refetch,
    } = useRecords({
        key: ["recentRecords", today],
        from: [moodEntries, activityTags],
        read: db => readRecentRecords(db, recentRange(today)),
        enabled: useIsVisible(),
        keepPrevious: true,
    });
    const data = useMemo(
        () =>
            recent &&
            summarisePeriod(
                recent,
                length ?? openingLength(recent.checkIns, today),
                today
            ),
        [recent, length, today]
    );
    return { data, isError, isStale, refetch };
}

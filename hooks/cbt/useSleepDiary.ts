import { useIsFocused } from "@react-navigation/native";
import {
    listNewestNights,
    listNights,
} from "@/database/repositories/sleepNights";
import { sleepNights } from "@/database/schema/records";
import { RECENT_DAYS } from "@/domain/cbt/sleep/diary";
import { lastMorningAt } from "@/domain/cbt/sleep/night";
import { type DateRange, lastDays } from "@/domain/dates/localDate";
import { useNow } from "@/hooks/dates/useNow";
import { usePagedRecords, useRecords } from "@/hooks/records/useRecords";

/** The mornings for which a night can be added, up to last night's. */
export function useRecentMornings(): DateRange {
    return lastDays(RECENT_DAYS, lastMorningAt(useNow()));
}

/** Oldest first. */
export function useSleepDiary(mornings: DateRange) {
    return useRecords({
        key: ["sleepDiary", mornings],
        from: [sleepNights],
        read: db => listNights(db, mornings),
        enabled: useIsFocused(),
        keepPrevious: true,
    });
}

/** Newest first. */
export function useAllNights() {
    return usePagedRecords({
        key: ["allNights"],
        from: [sleepNights],
        read: listNewestNights,
        enabled: useIsFocused(),
    });
}

import { useIsFocused } from "@react-navigation/native";
import { readSleepWindow } from "@/actions/cbt/readThisWeek";
import { listNights } from "@/database/repositories/cbtProgress";
import { cbtProgress } from "@/database/schema/records";
import { RECENT_DAYS } from "@/domain/cbt/sleep/diary";
import { lastDays } from "@/domain/dates/localDate";
import { useToday } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";

/** The nights of the last so many days, oldest first. */
export function useSleepDiary(days = RECENT_DAYS) {
    const range = lastDays(days, useToday());
    return useRecords({
        key: ["sleepDiary", range],
        from: [cbtProgress],
        read: db => listNights(db, range),
        enabled: useIsFocused(),
        keepPrevious: true,
    });
}

export function useSleepWindow() {
    return useRecords({
        key: ["sleepWindow"],
        from: [cbtProgress],
        read: readSleepWindow,
        enabled: useIsFocused(),
    }).data;
}

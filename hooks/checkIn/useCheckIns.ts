import {
    listCheckIns,
    listDayMoods,
} from "@/database/repositories/moodEntries";
import { moodEntries } from "@/database/schema/records";
import type { DateRange, LocalDate } from "@/domain/dates/localDate";
import { useRecords } from "@/hooks/records/useRecords";

/** One day's check-ins, newest first. */
export function useCheckInsOn(date: LocalDate) {
    return useRecords({
        key: ["checkIns", date],
        from: [moodEntries],
        read: db => listCheckIns(db, { from: date, to: date }),
    });
}

/** The average mood of each day in the range that has a check-in. */
export function useDayMoods(range: DateRange) {
    return useRecords({
        key: ["dayMoods", range],
        from: [moodEntries],
        read: db => listDayMoods(db, range),
    });
}

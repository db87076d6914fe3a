import {
    listCheckInDates,
    listCheckIns,
    listDayMoods,
} from "../../database/repositories/moodEntries";
import { moodEntries } from "../../database/schema/records";
import { lastDays } from "../../domain/dates/localDate";
import { streakOn } from "../../domain/streak/streak";
import { useToday } from "../app/contexts";
import { useRecords } from "../records/useRecords";

/** All that Home shows, in one read so that its parts never disagree. */
export function useHome() {
    const today = useToday();
    return useRecords({
        key: ["home", today],
        from: [moodEntries],
        keepPrevious: true,
        async read(db) {
            const [checkIns, week, dates] = await Promise.all([
                listCheckIns(db, lastDays(1, today)),
                listDayMoods(db, lastDays(7, today)),
                listCheckInDates(db),
            ]);
            return {
                today,
                checkIns,
                week,
                streak: streakOn(dates, today),
                isNew: dates.length === 0,
            };
        },
    });
}

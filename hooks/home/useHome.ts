import {
    listCheckInDates,
    listCheckIns,
    listDayMoods,
} from "@/database/repositories/moodEntries";
import { moodEntries } from "@/database/schema/records";
import { lastDays } from "@/domain/dates/localDate";
import { streakOn } from "@/domain/streak/streak";
import { useToday } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";
import { useNewReport } from "@/hooks/reports/useNewReport";
import { useIsHardMoment } from "./useIsHardMoment";

/** One read, so that its parts never disagree. */
function useTodayAndStreak() {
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

export function useHome() {
    const mayBeHardMoment = useIsHardMoment();
    const hasNewReport = useNewReport() !== null;
    const { data, isError, isPending, refetch } = useTodayAndStreak();
    return {
        data: isError ? undefined : data,
        isError,
        isPending,
        refetch,
        hasNewReport,
        isHardMoment: !isPending && mayBeHardMoment,
    };
}

import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import {
    DAY_SOURCES,
    listOtherRecords,
} from "@/database/repositories/dayRecords";
import { readCheckInSpan } from "@/database/repositories/moodEntries";
import { moodEntries } from "@/database/schema/records";
import { eachDay, type LocalDate } from "@/domain/dates/localDate";
import {
    type Period,
    periodTitle,
    rangeOf,
    stepBy,
} from "@/domain/history/period";
import { moodsByDate } from "@/domain/mood/moodScale";
import { useDayMoods } from "@/hooks/checkIn/useCheckIns";
import { useServices, useToday } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";

/** The chosen day, and the week, month or year around it. */
export function useHistory(initial?: LocalDate) {
    const today = useToday();
    const { locale } = useServices();
    // A link to one day opens on its week, which leaves more room for that day's
    // records.
    const [period, setPeriod] = useState<Period>(initial ? "week" : "month");
    const [date, setDate] = useState(initial ?? today);
    const { data: span } = useRecords({
        key: ["checkInSpan"],
        from: [moodEntries],
        read: readCheckInSpan,
    });

    const latest = span && span.to > today ? span.to : today;
    const range = rangeOf(period, date, locale.firstWeekday());
    const moods = useDayMoods(range);
    const moodOn = moodsByDate(moods.data ?? []);
    const blankDays =
        moods.data && period !== "year"
            ? eachDay(range).filter(day => day <= today && !moodOn.has(day))
            : [];
    const { data: withOtherRecords } = useRecords({
        key: ["daysWithOtherRecords", blankDays],
        from: DAY_SOURCES,
        enabled: useIsFocused() && blankDays.length > 0,
        read: async db =>
            (await listOtherRecords(db, blankDays)).map(
                row => row.record.localDate
            ),
    });
    const hasNext = range.to < latest;

    return {
        period,
        setPeriod,
        date,
        setDate,
        range,
        moods,
        withOtherRecords,
        title: periodTitle(period, range, today),
        /** From the first check-in to the last day that can be shown. */
        bounds: { from: span?.from ?? today, to: latest },
        hasNext,
        turn(steps: -1 | 1) {
            if (steps < 0 || hasNext)
                setDate(stepBy(period, date, steps, latest));
        },
    };
}

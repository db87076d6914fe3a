import { useState } from "react";
import { readCheckInSpan } from "@/database/repositories/moodEntries";
import { moodEntries } from "@/database/schema/records";
import type { LocalDate } from "@/domain/dates/localDate";
import {
    type Period,
    periodTitle,
    rangeOf,
    stepBy,
} from "@/domain/history/period";
import { useDayMoods } from "@/hooks/checkIn/useCheckIns";
import { useServices, useToday } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";

/** The chosen day, and the week, month or year around it. */
export function useHistory(initial?: LocalDate) {
    const today = useToday();
    const { locale } = useServices();
    const [period, setPeriod] = useState<Period>("month");
    const [date, setDate] = useState(initial ?? today);
    const { data: span } = useRecords({
        key: ["checkInSpan"],
        from: [moodEntries],
        read: readCheckInSpan,
    });

    const latest = span && span.to > today ? span.to : today;
    const range = rangeOf(period, date, locale.firstWeekday());
    const moods = useDayMoods(range);
    const hasNext = range.to < latest;

    return {
        period,
        setPeriod,
        date,
        setDate,
        range,
        moods,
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

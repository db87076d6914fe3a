import { useMemo } from "react";
import { formatTime } from "@/domain/dates/format";
import type { ClockTime } from "@/domain/dates/localDate";
import { useServices } from "@/hooks/contexts";

/** Writes a time as the phone does: "21:04" or "9:04 pm". */
export function useTimeFormat(): (time: ClockTime) => string {
    const { locale } = useServices();
    return useMemo(() => {
        const uses24Hours = locale.uses24Hours();
        return time => formatTime(time, uses24Hours);
    }, [locale]);
}

import { useEffect, useState } from "react";
import { saveNight } from "@/actions/cbt/saveNight";
import { RECENT_DAYS } from "@/domain/cbt/sleep/diary";
import type { DiaryNight } from "@/domain/cbt/sleep/night";
import { addDays, daysBetween, type LocalDate } from "@/domain/dates/localDate";
import { clamp } from "@/domain/statistics/clamp";
import { useToday } from "@/hooks/contexts";
import { useLeaveGuard } from "@/hooks/navigation/useLeaveGuard";
import { toast } from "@/hooks/toast/toast";
import { useAutosaved } from "./useAutosaved";

/** One night of the diary at a time. Changes outlive the page, saved or not. */
export function useNightEditor(stored: DiaryNight[] = []) {
    const today = useToday();
    // Last night, until one is turned to or changed: then midnight leaves it be.
    const [chosen, setChosen] = useState<LocalDate | null>(null);
    const age = clamp(daysBetween(chosen ?? today, today), 0, RECENT_DAYS - 1);
    const morning = addDays(today, -age);

    const {
        value: changed,
        change,
        isUnsaved,
        retry,
    } = useAutosaved<DiaryNight[]>([], async (context, nights) => {
        for (const night of nights) await saveNight(context, night);
    });
    // The notice is above the form, which may have scrolled it out of sight.
    useEffect(() => {
        if (isUnsaved) toast("This night wasn't saved", { tone: "problem" });
    }, [isUnsaved]);

    return {
        age,
        shown: [...changed, ...stored].find(
            each => each.morning === morning
        ) ?? { morning, night: {} },
        isUnsaved,
        retry,
        guard: useLeaveGuard(isUnsaved),
        turnTo: (nextAge: number) => setChosen(addDays(today, -nextAge)),
        change(night: DiaryNight) {
            setChosen(night.morning);
            change(others => [
                night,
                ...others.filter(each => each.morning !== night.morning),
            ]);
        },
    };
}

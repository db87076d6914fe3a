import { useEffect, useState } from "react";
import { saveNight } from "@/actions/cbt/saveNight";
import { blankNight, type Night } from "@/domain/cbt/sleep/night";
import {
    addDays,
    type DateRange,
    daysBetween,
    type LocalDate,
} from "@/domain/dates/localDate";
import { clamp } from "@/domain/statistics/clamp";
import { useDraft } from "@/hooks/records/useDraft";
import { toast } from "@/hooks/toast/toast";

/**
 * Edits one night of the diary at a time. Changes are kept when the user turns to
 * another night, even if they could not be saved.
 */
export function useNightEditor({ from, to }: DateRange, stored: Night[] = []) {
    // The latest night is shown until the user turns to a night or changes one.
    // That night then stays, even when a new morning comes.
    const [chosen, setChosen] = useState<LocalDate | null>(null);
    const age = clamp(daysBetween(chosen ?? to, to), 0, daysBetween(from, to));
    const morning = addDays(to, -age);

    const {
        value: changed,
        change,
        hasFailed: isUnsaved,
        retry,
        guard,
    } = useDraft<Night[]>({
        initial: [],
        async keepIn(context, nights) {
            for (const night of nights) await saveNight(context, night);
        },
    });
    // The notice is above the form, which may have scrolled it out of sight.
    useEffect(() => {
        if (isUnsaved) toast("This night wasn't saved", { tone: "problem" });
    }, [isUnsaved]);

    return {
        age,
        shown:
            [...changed, ...stored].find(each => each.localDate === morning) ??
            blankNight(morning),
        isUnsaved,
        retry,
        guard,
        turnTo: (nextAge: number) => setChosen(addDays(to, -nextAge)),
        change(night: Night) {
            setChosen(night.localDate);
            change(others => [
                night,
                ...others.filter(each => each.localDate !== night.localDate),
            ]);
        },
    };
}

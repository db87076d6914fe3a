import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { readPeriod } from "@/actions/insights/readPeriod";
import type { Queries } from "@/database/database";
import { moodEntries } from "@/database/schema/records";
import type { LocalDate } from "@/domain/dates/localDate";
import {
    BASIC_PERIOD,
    type PeriodLength,
} from "@/domain/insights/periodLength";
import { useToday } from "@/hooks/contexts";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";
import { usePatterns } from "@/hooks/patterns/usePatterns";
import { useAccess } from "@/hooks/pro/useAccess";
import { useProGate } from "@/hooks/pro/useProGate";
import { useRecords } from "@/hooks/records/useRecords";

export const periodRead = (today: LocalDate, length?: PeriodLength) => ({
    key: ["period", today, length],
    from: [moodEntries],
    read: (db: Queries) => readPeriod(db, today, length),
});

function usePeriod(length: PeriodLength | undefined) {
    return useRecords({
        ...periodRead(useToday(), length),
        renews: useIsVisible(),
        keepPrevious: true,
    });
}

/** True once a whole frame has passed with this content on screen. */
function useHasBeenDrawn(content: object | null | undefined): boolean {
    const [drawn, setDrawn] = useState<typeof content>();
    useEffect(() => {
        // The first callback comes before the frame, the second after it.
        let frame = requestAnimationFrame(() => {
            frame = requestAnimationFrame(() => setDrawn(content));
        });
        return () => cancelAnimationFrame(frame);
    }, [content]);
    return Boolean(content) && drawn === content;
}

export function useInsights() {
    const navigation = useNavigation();
    const reports = useProGate("reports");
    const isUnlocked = useAccess().can("insights");
    const [length, setLength] = useState<PeriodLength>();
    const chosenLength = isUnlocked ? length : BASIC_PERIOD;
    const period = usePeriod(chosenLength);
    const isVisible = useIsVisible();
    // Patterns, rhythms and feelings can read every check-in, so they wait until the
    // chart has been drawn.
    const hasChart = useHasBeenDrawn(
        isVisible && !period.isStale ? period.data : undefined
    );
    const patterns = usePatterns({ enabled: hasChart });

    return {
        isUnlocked,
        chosenLength,
        period,
        hasChart,
        patterns,
        chooseLength(next: PeriodLength) {
            // The length is remembered without Pro too, so that it is shown after a
            // purchase.
            setLength(next);
            if (!isUnlocked && next !== BASIC_PERIOD)
                navigation.navigate("Paywall", { reason: "insights" });
        },
        areReportsLocked: reports.isLocked,
        openReports: () =>
            reports.pass(() => navigation.navigate("WeeklyReports")),
    };
}

import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { BASIC_PERIOD, type PeriodLength } from "@/domain/insights/period";
import { useWidth } from "@/hooks/layout/useWidth";
import { usePatterns } from "@/hooks/patterns/usePatterns";
import { useAccess } from "@/hooks/pro/useAccess";
import { useProGate } from "@/hooks/pro/useProGate";
import { useHasBeenDrawn } from "./useHasBeenDrawn";
import { usePeriod } from "./usePeriod";

export function useInsights() {
    const navigation = useNavigation();
    const reports = useProGate("reports");
    const isUnlocked = useAccess().can("insights");
    const [length, setLength] = useState<PeriodLength>();
    const period = usePeriod(isUnlocked ? length : BASIC_PERIOD);
    // Finding patterns reads every check-in, so it waits until the chart has been
    // drawn. The chart is blank until it knows its width.
    const plot = useWidth();
    const isPending =
        period.isStale ||
        (Boolean(period.data?.loggedDays) && plot.width === 0);
    const hasChart = useHasBeenDrawn(isPending ? undefined : period.data);
    const patterns = usePatterns({ enabled: hasChart });

    return {
        isUnlocked,
        period,
        plot,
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

import { WeekdayBars } from "@/components/common/charts/WeekdayBars";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import type { PeriodSummary } from "@/domain/insights/period";
import { BASIC_PERIOD } from "@/domain/insights/periodLength";
import { MixCard } from "./MixCard";

/** What the free view blurs: charts of the user's own week, with nothing that takes focus. */
export function LockedCharts({ period }: { period: PeriodSummary }) {
    return (
        <>
            <MixCard period={period} />
            <TitledCard title="Weekdays">
                <WeekdayBars
                    days={period.chart.points.slice(-BASIC_PERIOD)}
                    showsAverages
                />
            </TitledCard>
        </>
    );
}

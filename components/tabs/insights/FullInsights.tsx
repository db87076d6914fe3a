import type { PeriodSummary } from "@/domain/insights/period";
import type { PatternReport } from "@/domain/patterns/report/patternReport";
import { Findings } from "./patterns/Findings";
import { LongView } from "./period/LongView";

type Props = {
    period: PeriodSummary;
    report: PatternReport;
    hasChart: boolean;
};

/** Everything below the chart, for users with Pro. */
export function FullInsights({ period, report, hasChart }: Props) {
    return (
        <>
            <Findings report={report} />
            <LongView period={period} hasChart={hasChart} />
        </>
    );
}

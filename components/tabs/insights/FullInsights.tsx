import { SectionTitle } from "@/components/common/text/SectionTitle";
import type { PeriodSummary } from "@/domain/insights/period";
import type { PatternReport } from "@/domain/patterns/report/patternReport";
import { Findings } from "./patterns/Findings";
import { MixAndRhythm } from "./period/MixAndRhythm";

type Props = { period: PeriodSummary; report: PatternReport };

/** Everything below the chart, for users with Pro. */
export function FullInsights({ period, report }: Props) {
    return (
        <>
            <Findings report={report} />
            {period.loggedDays > 0 && (
                <>
                    <SectionTitle title={`Your last ${period.length} days`} />
                    <MixAndRhythm period={period} />
                </>
            )}
        </>
    );
}

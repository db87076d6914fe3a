import { SectionTitle } from "@/components/common/text/SectionTitle";
import type { PeriodSummary } from "@/domain/insights/period";
import type { PatternReport } from "@/domain/patterns/report/patternReport";
import { Correlations } from "./patterns/Correlations";
import { Headlines } from "./patterns/Headlines";
import { MixAndRhythm } from "./period/MixAndRhythm";
import { TagAveragesCard } from "./period/TagAveragesCard";

type Props = { period: PeriodSummary; report: PatternReport };

/** Everything below the chart, for users with Pro. */
export function FullInsights({ period, report }: Props) {
    return (
        <>
            <Headlines report={report} />
            {period.loggedDays > 0 && (
                <>
                    <SectionTitle title={`Your last ${period.length} days`} />
                    <MixAndRhythm period={period} />
                    <TagAveragesCard period={period} />
                </>
            )}
            <Correlations patterns={report.patterns} />
        </>
    );
}

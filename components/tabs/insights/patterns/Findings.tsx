import {
    hasAnswers,
    type PatternReport,
} from "@/domain/patterns/report/patternReport";
import { useIsFootRead } from "@/hooks/patterns/useIsFootRead";
import { EverythingRows } from "./EverythingRows";
import { FindingsCard } from "./FindingsCard";
import { OutlookCard } from "./OutlookCard";
import { SoFarCard } from "./SoFarCard";
import { WatchedCard } from "./WatchedCard";

type Props = { report: PatternReport };

/** What goes with the user's mood or, until something does, what is true so far. */
export function Findings({ report }: Props) {
    // Read here, so that a pattern's page opens whole and at once.
    useIsFootRead();
    return (
        <>
            {hasAnswers(report) ? (
                <FindingsCard report={report} />
            ) : (
                <>
                    <OutlookCard report={report} />
                    <SoFarCard report={report} />
                    <WatchedCard report={report} />
                </>
            )}
            <EverythingRows patterns={report.patterns} />
        </>
    );
}

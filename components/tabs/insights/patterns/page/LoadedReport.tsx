import type { ReactNode } from "react";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { LockedPage } from "@/components/pro/LockedPage";
import type { PatternReport } from "@/domain/patterns/report/patternReport";
import { describeLocked } from "@/domain/patterns/report/searchWording";
import { usePatterns } from "@/hooks/patterns/usePatterns";
import { useAccess } from "@/hooks/pro/useAccess";

type Props = { title?: string; children: (report: PatternReport) => ReactNode };

/** Draws a screen of patterns, unless Pro has lapsed while it was open. */
export function LoadedReport({ title, children }: Props) {
    const query = usePatterns();
    const isUnlocked = useAccess().can("insights");
    return (
        <LoadedPage title={title} query={query}>
            {report =>
                isUnlocked ? (
                    children(report)
                ) : (
                    <LockedPage
                        pageTitle={title}
                        reason="insights"
                        {...describeLocked(report)}
                    />
                )
            }
        </LoadedPage>
    );
}

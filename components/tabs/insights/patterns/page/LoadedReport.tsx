import type { ReactNode } from "react";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { LockedPage } from "@/components/pro/LockedPage";
import type { PatternReport } from "@/domain/patterns/report/patternReport";
import { describeLocked } from "@/domain/patterns/report/searchWording";
import { usePatterns } from "@/hooks/patterns/usePatterns";
import { useAccess } from "@/hooks/pro/useAccess";

type Props = {
    title?: string;
    /** The screen has reads of its own that are still under way. */
    waits?: boolean;
    children: (report: PatternReport) => ReactNode;
};

/** Draws a screen of patterns, unless Pro has lapsed while it was open. */
export function LoadedReport({ title, waits, children }: Props) {
    const { data, isError } = usePatterns();
    const isUnlocked = useAccess().can("insights");
    return (
        <LoadedPage
            title={title}
            query={{ data: waits ? undefined : data, isError }}
        >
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

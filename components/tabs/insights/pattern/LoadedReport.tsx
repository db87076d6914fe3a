import type { ReactNode } from "react";
import type { PatternReport } from "../../../../domain/insights/patternReport";
import { describeLocked } from "../../../../domain/insights/searchWording";
import { usePatterns } from "../../../../hooks/insights/usePatterns";
import { useAccess } from "../../../../hooks/pro/useAccess";
import { PageHeader } from "../../../common/header/PageHeader";
import { Screen } from "../../../common/screen/Screen";
import { LoadedPage } from "../../../common/states/LoadedPage";
import { CalmShortcuts } from "../../../crisis/CalmShortcuts";
import { ProPrompt } from "../../../pro/ProPrompt";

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
                    <Screen header={<PageHeader title={title} />}>
                        <ProPrompt
                            reason="insights"
                            {...describeLocked(report)}
                        />
                        <CalmShortcuts />
                    </Screen>
                )
            }
        </LoadedPage>
    );
}

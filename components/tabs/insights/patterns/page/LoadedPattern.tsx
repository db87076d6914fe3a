import type { ReactNode } from "react";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import type { DailyTable } from "@/domain/patterns/dailyTable";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { LoadedReport } from "./LoadedReport";

type Props = {
    id: string;
    waits?: boolean;
    children: (pattern: Pattern, table: DailyTable) => ReactNode;
};

/** Draws a pattern's screen once it is found. Its records may have gone since. */
export function LoadedPattern({ id, waits, children }: Props) {
    return (
        <LoadedReport waits={waits}>
            {({ patterns, table }) => {
                const pattern = patterns.find(
                    ({ subject }) => subject.id === id
                );
                return pattern ? (
                    children(pattern, table)
                ) : (
                    <Screen header={<PageHeader />}>
                        <EmptyState
                            title="Nothing to compare"
                            message="The records behind this pattern have been removed."
                        />
                    </Screen>
                );
            }}
        </LoadedReport>
    );
}

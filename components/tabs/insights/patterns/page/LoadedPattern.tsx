import type { ReactNode } from "react";
import type { DailyTable } from "@/domain/patterns/dailyTable";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { LoadedReport } from "./LoadedReport";
import { MissingPattern } from "./MissingPattern";

type Props = {
    id: string;
    waits?: boolean;
    children: (pattern: Pattern, table: DailyTable) => ReactNode;
};

/** Draws a pattern's screen once it is found. */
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
                    <MissingPattern id={id} />
                );
            }}
        </LoadedReport>
    );
}

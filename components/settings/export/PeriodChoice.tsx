import { useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { DatesSheet } from "@/components/common/picker/DatesSheet";
import { SegmentedControl } from "@/components/common/segmented/SegmentedControl";
import { formatSpan } from "@/domain/dates/format";
import type { DateRange } from "@/domain/dates/localDate";
import { type ExportPeriod, RECENT_DAYS } from "@/hooks/export/useExport";

type Props = {
    period: ExportPeriod;
    range: DateRange | null;
    /** What those dates hold, in words. */
    counts: string;
    onChangePeriod: (period: ExportPeriod) => void;
    onChangeDates: (range: DateRange) => void;
};

const PERIODS = [
    { value: "all", label: "All time" },
    { value: "recent", label: `${RECENT_DAYS} days` },
    { value: "chosen", label: "Choose dates" },
] as const;

export function PeriodChoice({
    period,
    range,
    counts,
    onChangePeriod,
    onChangeDates,
}: Props) {
    const [isChoosing, setIsChoosing] = useState(false);

    function choose(next: ExportPeriod) {
        onChangePeriod(next);
        setIsChoosing(next === "chosen");
    }

    return (
        <>
            <SegmentedControl
                label="Dates"
                options={PERIODS}
                value={period}
                onChange={choose}
            />
            {range && period === "chosen" && (
                <Button
                    label={formatSpan(range)}
                    icon="calendar-edit"
                    tone="secondary"
                    small
                    onPress={() => setIsChoosing(true)}
                />
            )}
            {range && isChoosing && (
                <DatesSheet
                    range={range}
                    counts={counts}
                    onChange={onChangeDates}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}

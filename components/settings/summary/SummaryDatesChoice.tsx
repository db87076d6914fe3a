import { useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { DatesSheet } from "@/components/common/picker/DatesSheet";
import { SegmentedControl } from "@/components/common/segmented/SegmentedControl";
import { formatSpan } from "@/domain/dates/format";
import { type DateRange, dayCountOf } from "@/domain/dates/localDate";
import { countOf } from "@/domain/text/wording";
import { useToday } from "@/hooks/contexts";
import type { SummaryDates } from "@/hooks/summary/useSummary";

type Props = {
    dates: SummaryDates;
    range: DateRange;
    onChange: (dates: SummaryDates) => void;
};

const OPTIONS = [
    { value: 14, label: "2 weeks" },
    { value: 28, label: "4 weeks" },
    { value: null, label: "Choose", spokenLabel: "Choose dates" },
];

export function SummaryDatesChoice({ dates, range, onChange }: Props) {
    const today = useToday();
    // The wheels turn this, so the records are read only once the sheet closes.
    const [turned, setTurned] = useState<DateRange | null>(null);
    const days = typeof dates === "number" ? dates : null;

    const upToToday = ({ from, to }: DateRange) => ({
        from: from < today ? from : today,
        to: to < today ? to : today,
    });

    function close(chosen: DateRange) {
        if (chosen.from <= chosen.to) onChange(upToToday(chosen));
        setTurned(null);
    }

    return (
        <>
            <SegmentedControl
                label="Dates"
                options={OPTIONS}
                value={days}
                onChange={next => (next ? onChange(next) : setTurned(range))}
            />
            {days === null && (
                <Button
                    label={formatSpan(range)}
                    icon="calendar-edit"
                    tone="secondary"
                    small
                    onPress={() => setTurned(range)}
                />
            )}
            {turned && (
                <DatesSheet
                    range={turned}
                    counts={
                        countOf(dayCountOf(upToToday(turned)), "day") +
                        (turned.to > today ? ", up to today" : "")
                    }
                    onChange={setTurned}
                    onClose={() => close(turned)}
                />
            )}
        </>
    );
}

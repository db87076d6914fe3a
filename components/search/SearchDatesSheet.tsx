import { useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { Sheet } from "@/components/common/overlay/Sheet";
import { DatesSheet } from "@/components/common/picker/DatesSheet";
import {
    addMonths,
    type DateRange,
    monthOf,
    yearOf,
} from "@/domain/dates/localDate";
import {
    describeDates,
    describeDaysFound,
    type Found,
} from "@/domain/search/foundWording";
import { useToday } from "@/hooks/contexts";

type Props = {
    dates: DateRange | null;
    found: Found | null;
    onChange: (dates: DateRange | null) => void;
    onClose: () => void;
};

const MONTHS_AGO = [0, 1, 2, 3, 4, 5];
const YEARS_AGO = [0, 1, 2];

/** A recent month or year takes one tap, and wheels give any other dates. */
export function SearchDatesSheet({ dates, found, onChange, onClose }: Props) {
    const today = useToday();
    const [onWheels, setOnWheels] = useState<DateRange | null>(null);

    function turnWheels(range: DateRange) {
        setOnWheels(range);
        if (range.from <= range.to) onChange(range);
    }

    if (onWheels)
        return (
            <DatesSheet
                range={onWheels}
                counts={
                    found
                        ? describeDaysFound(found, today)
                        : "Nothing matches on these days."
                }
                onChange={turnWheels}
                onClose={onClose}
            />
        );

    const choices = [
        null,
        ...YEARS_AGO.map(years => yearOf(addMonths(today, -12 * years))),
        ...MONTHS_AGO.map(months => monthOf(addMonths(today, -months))),
    ];
    return (
        <Sheet title="Dates" onClose={onClose}>
            <ChipGroup single label="Dates">
                {choices.map((range, index) => (
                    <Chip
                        single
                        key={index}
                        label={range ? describeDates(range, today) : "Any time"}
                        selected={
                            range?.from === dates?.from &&
                            range?.to === dates?.to
                        }
                        onPress={() => {
                            onChange(range);
                            onClose();
                        }}
                    />
                ))}
            </ChipGroup>
            <Button
                label="Choose other dates"
                tone="quiet"
                small
                onPress={() =>
                    turnWheels(dates ?? { ...monthOf(today), to: today })
                }
            />
        </Sheet>
    );
}

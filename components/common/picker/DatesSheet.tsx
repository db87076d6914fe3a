import { Button } from "@/components/common/buttons/Button";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import type { DateRange } from "@/domain/dates/localDate";
import { DateWheels } from "./DateWheels";

type Props = {
    range: DateRange;
    counts: string;
    onChange: (range: DateRange) => void;
    onClose: () => void;
};

export function DatesSheet({ range, counts, onChange, onClose }: Props) {
    const isBackwards = range.from > range.to;

    return (
        <Sheet
            title="Choose dates"
            onClose={onClose}
            footer={
                <Button label="Done" disabled={isBackwards} onPress={onClose} />
            }
        >
            {isBackwards ? (
                <Problem message="The first day is after the last." />
            ) : (
                <Text variant="small" soft>
                    {counts}
                </Text>
            )}
            <Text variant="strong">From</Text>
            <DateWheels
                label="From"
                value={range.from}
                onChange={from => onChange({ ...range, from })}
            />
            <Text variant="strong">To</Text>
            <DateWheels
                label="To"
                value={range.to}
                onChange={to => onChange({ ...range, to })}
            />
        </Sheet>
    );
}

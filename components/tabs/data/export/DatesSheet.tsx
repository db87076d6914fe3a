import type { DateRange } from "../../../../domain/dates/localDate";
import { Button } from "../../../common/buttons/Button";
import { Sheet } from "../../../common/overlay/Sheet";
import { DateWheels } from "../../../common/picker/DateWheels";
import { Text } from "../../../common/text/Text";

type Props = {
    range: DateRange;
    counts: string;
    onChange: (range: DateRange) => void;
    onClose: () => void;
};

/** One end pushes the other along, so the range is never back to front. */
export function DatesSheet({ range, counts, onChange, onClose }: Props) {
    const { from, to } = range;

    return (
        <Sheet title="Choose dates" onClose={onClose}>
            <Text variant="strong">From</Text>
            <DateWheels
                label="From"
                value={from}
                onChange={day =>
                    onChange({ from: day, to: day > to ? day : to })
                }
            />
            <Text variant="strong">To</Text>
            <DateWheels
                label="To"
                value={to}
                onChange={day =>
                    onChange({ from: day < from ? day : from, to: day })
                }
            />
            <Text variant="small" soft center>
                {counts}
            </Text>
            <Button label="Done" onPress={onClose} />
        </Sheet>
    );
}

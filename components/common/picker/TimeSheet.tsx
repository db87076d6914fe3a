import { useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { Sheet } from "@/components/common/overlay/Sheet";
import type { ClockTime } from "@/domain/dates/localDate";
import { TimeWheels } from "./TimeWheels";

type Props = {
    title: string;
    initial: ClockTime;
    onChoose: (time: ClockTime) => void;
    onRemove?: () => void;
    onClose: () => void;
};

export function TimeSheet({
    title,
    initial,
    onChoose,
    onRemove,
    onClose,
}: Props) {
    const [time, setTime] = useState(initial);

    function finish() {
        onChoose(time);
        onClose();
    }

    return (
        <Sheet title={title} onClose={onClose}>
            <TimeWheels value={time} onChange={setTime} />
            <Button label="Done" onPress={finish} />
            {onRemove && (
                <Button
                    label="Remove this time"
                    tone="quiet"
                    small
                    onPress={() => {
                        onRemove();
                        onClose();
                    }}
                />
            )}
        </Sheet>
    );
}

import { useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { DatePicker } from "@/components/common/calendar/DatePicker";
import { Sheet } from "@/components/common/overlay/Sheet";
import { TimeWheels } from "@/components/common/picker/TimeWheels";
import { Problem } from "@/components/common/text/Problem";
import { isStillToCome, type Moment } from "@/domain/checkIn/checkInForm";
import { toClockTime } from "@/domain/dates/localDate";
import { useNow } from "@/hooks/dates/useNow";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";

type Props = {
    initial: Moment;
    onChoose: (moment: Moment) => void;
    onClose: () => void;
};

export function MomentSheet({ initial, onChoose, onClose }: Props) {
    const now = useNow();
    const [localDate, setDate] = useState(initial.localDate);
    const [localTime, setTime] = useState(initial.localTime);
    const hasMoved =
        localDate !== initial.localDate || localTime !== initial.localTime;
    const isTooLate = hasMoved && isStillToCome({ localDate, localTime }, now);

    // On the smallest phones the calendar alone would fill the sheet.
    const isTimeFirst = useIsNarrow();
    const days = <DatePicker value={localDate} onChange={setDate} />;

    function finish() {
        onChoose({ localDate, localTime });
        onClose();
    }

    return (
        <Sheet
            title="When was this?"
            footer={
                <>
                    <Problem
                        center
                        message={
                            isTooLate ? "That time hasn't come yet." : null
                        }
                    />
                    <Button
                        label="Done"
                        disabled={isTooLate}
                        onPress={finish}
                    />
                </>
            }
            onClose={onClose}
        >
            {!isTimeFirst && days}
            {localTime === null ? (
                <TextButton
                    icon="clock-outline"
                    label="Add a time"
                    onPress={() => setTime(toClockTime(now))}
                />
            ) : (
                <TimeWheels value={localTime} onChange={setTime} reach={1} />
            )}
            {isTimeFirst && days}
        </Sheet>
    );
}

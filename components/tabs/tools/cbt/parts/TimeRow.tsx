import { useState } from "react";
import { TimeSheet } from "@/components/common/picker/TimeSheet";
import type { ClockTime } from "@/domain/dates/localDate";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";
import { ValueRow } from "./ValueRow";

type Props = {
    label: string;
    value: ClockTime | undefined;
    /** Where the wheels start while there is no value. */
    suggested: ClockTime;
    color: string;
    onChange: (time: ClockTime) => void;
};

export function TimeRow({ label, value, suggested, color, onChange }: Props) {
    const [isOpen, setIsOpen] = useState(false);
    const format = useTimeFormat();
    return (
        <>
            <ValueRow
                label={label}
                value={value && format(value)}
                color={color}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <TimeSheet
                    title={label}
                    initial={value ?? suggested}
                    onChoose={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

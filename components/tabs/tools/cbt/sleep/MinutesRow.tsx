import { useState } from "react";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Text } from "@/components/common/text/Text";
import { ValueRow } from "@/components/tabs/tools/cbt/parts/ValueRow";
import { formatMinutes } from "@/domain/dates/minutes";

type Props = {
    label: string;
    value: number | null;
    color: string;
    onChange: (minutes: number) => void;
};

const ESTIMATES = [
    0, 5, 10, 15, 20, 30, 45, 60, 75, 90, 120, 150, 180, 240, 300, 360, 420,
    480,
];

export function MinutesRow({ label, value, color, onChange }: Props) {
    const [isOpen, setIsOpen] = useState(false);

    function choose(minutes: number) {
        onChange(minutes);
        setIsOpen(false);
    }

    return (
        <>
            <ValueRow
                label={label}
                value={value === null ? undefined : formatMinutes(value)}
                color={color}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={label} onClose={() => setIsOpen(false)}>
                    <Text soft>The nearest guess will do.</Text>
                    <ChipGroup single label={label}>
                        {ESTIMATES.map(minutes => (
                            <Chip
                                key={minutes}
                                single
                                label={formatMinutes(minutes)}
                                color={color}
                                selected={minutes === value}
                                onPress={() => choose(minutes)}
                            />
                        ))}
                    </ChipGroup>
                </Sheet>
            )}
        </>
    );
}

import type { StyleProp, ViewStyle } from "react-native";
import { SegmentedControl } from "@/components/common/segmented/SegmentedControl";
import {
    BASIC_PERIOD,
    PERIOD_LENGTHS,
    PERIOD_NAMES,
    type PeriodLength,
} from "@/domain/insights/periodLength";
import { useAccess } from "@/hooks/pro/useAccess";

type Props = {
    value: PeriodLength;
    onChange: (length: PeriodLength) => void;
    style?: StyleProp<ViewStyle>;
};

export function PeriodChoice(props: Props) {
    const isUnlocked = useAccess().can("insights");
    return (
        <SegmentedControl
            label="Period"
            options={PERIOD_LENGTHS.map(value => ({
                value,
                label: PERIOD_NAMES[value].short,
                spokenLabel: PERIOD_NAMES[value].spoken,
                icon:
                    isUnlocked || value === BASIC_PERIOD
                        ? undefined
                        : "lock-outline",
            }))}
            {...props}
        />
    );
}

import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { Text } from "@/components/common/text/Text";
import { Caution } from "@/components/tabs/tools/cbt/parts/Caution";
import {
    SLEEP_WARNINGS,
    SLEEPINESS_LABELS,
    VERY_SLEEPY,
} from "@/data/cbt/sleepWording";
import { type Sleepiness, SLEEPINESS } from "@/domain/entities/sleepNight";

type Props = {
    value: Sleepiness | null;
    color: string;
    onChange: (value: Sleepiness) => void;
};

const QUESTION = "How sleepy were you the day before?";

export function SleepinessQuestion({ value, color, onChange }: Props) {
    return (
        <>
            <Text variant="strong">{QUESTION}</Text>
            <ChipGroup single label={QUESTION}>
                {SLEEPINESS.map(level => (
                    <Chip
                        key={level}
                        single
                        label={SLEEPINESS_LABELS[level]}
                        color={color}
                        selected={level === value}
                        onPress={() => onChange(level)}
                    />
                ))}
            </ChipGroup>
            {value === "very-sleepy" && <Caution message={VERY_SLEEPY} />}
            {value === "dozed-off" && (
                <Caution message={SLEEP_WARNINGS[value]} />
            )}
        </>
    );
}

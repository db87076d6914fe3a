import { SegmentedControl } from "@/components/common/segmented/SegmentedControl";
import { Text } from "@/components/common/text/Text";
import { BREATHING_WORDS } from "@/data/tools/breathingWords";
import type { BreathingChoice } from "@/database/repositories/toolSessions";
import { BREATHING_KINDS, SESSION_MINUTES } from "@/domain/tools/breathing";

type Props = {
    choice: BreathingChoice;
    onChoose: (changes: Partial<BreathingChoice>) => void;
};

const KINDS = BREATHING_KINDS.map(value => ({
    value,
    label: BREATHING_WORDS[value].name,
}));
const LENGTHS = SESSION_MINUTES.map(value => ({
    value,
    label: `${value} min`,
}));

export function BreathingChoices({ choice, onChoose }: Props) {
    return (
        <>
            <Text center>{BREATHING_WORDS[choice.kind].about}</Text>
            <SegmentedControl
                label="Rhythm"
                options={KINDS}
                value={choice.kind}
                onChange={kind => onChoose({ kind })}
            />
            <SegmentedControl
                label="Length"
                options={LENGTHS}
                value={choice.minutes}
                onChange={minutes => onChoose({ minutes })}
            />
        </>
    );
}

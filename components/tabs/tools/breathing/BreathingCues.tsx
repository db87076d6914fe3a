import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/common/chip/Chip";
import { spacing } from "@/constants/layout";
import type { BreathingChoice } from "@/database/repositories/toolSessions";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { BREATHING_COLORS } from "./breathingColors";

type Props = {
    choice: BreathingChoice;
    onChoose: (changes: Partial<BreathingChoice>) => void;
};

const CUES = [
    { name: "hasTones", label: "Tones", icon: "music-note" },
    { name: "hasRain", label: "Rain", icon: "weather-rainy" },
    { name: "vibrates", label: "Vibration", icon: "vibrate" },
] as const;

/** What to hear and feel with closed eyes. */
export function BreathingCues({ choice, onChoose }: Props) {
    const hasIcons = !useIsNarrow();
    return (
        <View role="group" aria-label="With closed eyes" style={styles.cues}>
            {CUES.map(({ name, label, icon }) => (
                <Chip
                    key={name}
                    label={label}
                    icon={hasIcons ? icon : undefined}
                    color={BREATHING_COLORS[choice.kind]}
                    selected={choice[name]}
                    onPress={() => onChoose({ [name]: !choice[name] })}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    cues: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        gap: spacing.sm,
    },
});

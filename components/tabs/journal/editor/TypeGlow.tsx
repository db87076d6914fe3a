import { LinearGradient } from "expo-linear-gradient";
import { type Control, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { tint } from "../../../../constants/colors";
import { journalTypes } from "../../../../constants/journalTypes";
import type { JournalForm } from "../../../../domain/journal/journalForm";

type Props = { control: Control<JournalForm> };

/** Washes the top of the editor in the chosen type's colour. */
export function TypeGlow({ control }: Props) {
    const { color } = journalTypes[useWatch({ control, name: "type" })];
    return (
        <LinearGradient
            colors={[tint(color, 0.16), tint(color, 0)]}
            style={styles.glow}
        />
    );
}

const styles = StyleSheet.create({
    glow: { height: 280 },
});

import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import { ProgressBar } from "./ProgressBar";

type Props = { label: string; fraction: number; onStop?: () => void };

/** A progress bar that replaces a button while the button's work goes on. */
export function WorkInProgress({ label, fraction, onStop }: Props) {
    useAnnounce(label);
    return (
        <View style={styles.working}>
            <View style={styles.progress}>
                <Text variant="smallStrong" maxScale={1.6}>
                    {label}…
                </Text>
                <ProgressBar label={label} fraction={fraction} />
            </View>
            {onStop && <TextButton label="Stop" onPress={onStop} />}
        </View>
    );
}

const styles = StyleSheet.create({
    working: {
        minHeight: sizes.button,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.card,
        paddingHorizontal: spacing.card,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
    progress: { flex: 1, gap: 6, paddingVertical: spacing.gap },
});

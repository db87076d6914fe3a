import { StyleSheet, View } from "react-native";
import { sizes } from "../../../constants/layout";
import { useAnnounce } from "../../../hooks/app/useAnnounce";
import { TextButton } from "../../common/buttons/TextButton";
import { ProgressBar } from "../../common/progress/ProgressBar";
import { Text } from "../../common/text/Text";

type Props = { label: string; fraction: number; onCancel: () => void };

export function WorkStatus({ label, fraction, onCancel }: Props) {
    useAnnounce(label);
    return (
        <View style={styles.status}>
            <View style={styles.line}>
                <Text variant="strong" maxScale={1.6} style={styles.label}>
                    {label}…
                </Text>
                <TextButton label="Cancel" onPress={onCancel} />
            </View>
            <ProgressBar label={label} fraction={fraction} />
        </View>
    );
}

const styles = StyleSheet.create({
    status: { minHeight: sizes.button },
    line: { flexDirection: "row", alignItems: "center" },
    label: { flex: 1 },
});

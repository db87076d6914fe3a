import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/common/chip/Chip";
import { Text } from "@/components/common/text/Text";
import { MoodPicker } from "@/components/tabs/home/checkIn/MoodPicker";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { MoodChoice } from "@/domain/import/diary";

type Props = {
    name: string;
    detail: string;
    chosen?: MoodChoice | null;
    onChoose: (choice: MoodChoice | null) => void;
};

export function MoodMatch({ name, detail, chosen, onChoose }: Props) {
    const isSkipped = chosen === "skip";
    return (
        <View style={styles.match}>
            <View style={styles.heading}>
                <View style={styles.words}>
                    <Text variant="button" numberOfLines={3}>
                        {name}
                    </Text>
                    <Text variant="small" soft>
                        {detail}
                    </Text>
                </View>
                <Chip
                    label={isSkipped ? "Skipped" : "Skip"}
                    spokenLabel={`Skip ${name}`}
                    color={colors.textSoft}
                    selected={isSkipped}
                    onPress={() => onChoose(isSkipped ? null : "skip")}
                />
            </View>
            <MoodPicker
                small
                label={name}
                chosen={chosen && !isSkipped ? [chosen] : []}
                onPress={onChoose}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    match: { gap: spacing.sm, paddingVertical: spacing.gap },
    heading: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        gap: spacing.sm,
    },
    words: { flexGrow: 1, flexShrink: 1 },
});

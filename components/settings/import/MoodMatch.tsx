import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { MoodPicker } from "@/components/tabs/home/checkIn/MoodPicker";
import { spacing } from "@/constants/layout";
import type { Mood } from "@/domain/entities/moodEntry";

type Props = {
    name: string;
    detail: string;
    chosen?: Mood;
    onChoose: (mood: Mood) => void;
};

export function MoodMatch({ name, detail, chosen, onChoose }: Props) {
    return (
        <View style={styles.match}>
            <View style={styles.words}>
                <Text variant="button" numberOfLines={3} style={styles.name}>
                    {name}
                </Text>
                <Text variant="small" soft>
                    {detail}
                </Text>
            </View>
            <MoodPicker
                small
                label={name}
                chosen={[chosen]}
                onPress={onChoose}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    match: { gap: spacing.sm, paddingVertical: spacing.gap },
    words: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: spacing.gap,
    },
    name: { flexShrink: 1 },
});

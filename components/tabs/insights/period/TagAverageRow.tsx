import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Touchable } from "@/components/common/buttons/Touchable";
import { TagNames } from "@/components/common/text/TagNames";
import { Text } from "@/components/common/text/Text";
import { colors, moodColors } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import { isRepeated, type TagAverage } from "@/domain/insights/period";
import { describeMood, formatMood, moodShown } from "@/domain/mood/formatMood";
import { scoreOf } from "@/domain/entities/moodEntry";
import { countOf } from "@/domain/text/wording";

type Props = TagAverage;

export function TagAverageRow({ tag, average, days }: Props) {
    const navigation = useNavigation();
    const mood = moodShown(average);
    const dayCount = countOf(days, "day");
    const fill = {
        width: `${(100 * average) / scoreOf("great")}%`,
        backgroundColor: isRepeated({ days })
            ? moodColors[mood]
            : colors.notChosen,
    } as const;
    return (
        <Touchable
            label={`${dayCount} with ${tag.name}: ${describeMood(average)}`}
            onPress={() => navigation.navigate("Pattern", { id: tag.id })}
            style={styles.row}
        >
            <MoodFace mood={mood} size={28} />
            <View style={styles.measure}>
                <View style={styles.words}>
                    <Text variant="smallMedium" style={styles.name}>
                        <TagNames tags={[tag]} />
                        <Text variant="small" soft>{` · ${dayCount}`}</Text>
                    </Text>
                    <Text variant="smallStrong">{formatMood(average)}</Text>
                </View>
                <View style={styles.bar}>
                    <View style={[styles.bar, fill]} />
                </View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
        paddingVertical: spacing.xs,
    },
    measure: { flex: 1, gap: spacing.xs },
    words: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
    name: { flex: 1, minWidth: 0 },
    bar: {
        height: 5,
        borderRadius: radius.round,
        backgroundColor: colors.raised,
    },
});

import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import {
    directionColorOf,
    iconOf,
} from "@/components/tabs/insights/patterns/patternLook";
import { spacing } from "@/constants/layout";
import { formatMood } from "@/domain/mood/formatMood";
import { moodShown } from "@/domain/mood/moodScale";
import { describeUse, standingOf } from "@/domain/patterns/report/listWording";
import { isInUse, type Pattern } from "@/domain/patterns/report/patternReport";
import { useIsLargeText } from "@/hooks/contexts";

type Props = { pattern: Pattern };

/** A tag, amount or health value with its label, its r, its days and a tag's average mood. */
export function EverythingRow({ pattern }: Props) {
    const { subject, sameDay, lead } = pattern;
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const standing = standingOf(pattern);
    const average = sameDay.meanWith;
    const use = isInUse(pattern) && describeUse(pattern);
    const spoken = [
        subject.name,
        ...standing,
        use,
        average && `average mood ${formatMood(average)}`,
    ];

    return (
        <Touchable
            label={spoken.filter(Boolean).join(", ")}
            onPress={() => navigation.navigate("Pattern", { id: subject.id })}
            style={[styles.row, isLargeText && styles.stacked]}
        >
            {!isLargeText && (
                <Icon name={iconOf(subject)} color={directionColorOf(lead)} />
            )}
            <View style={!isLargeText && styles.words}>
                <Text variant="medium">{subject.name}</Text>
                {standing.map(line => (
                    <Text key={line} variant="caption" soft>
                        {line}
                    </Text>
                ))}
            </View>
            {use && (
                <View style={isLargeText ? styles.inLine : styles.figures}>
                    {average ? (
                        <View style={styles.inLine}>
                            <MoodFace mood={moodShown(average)} size={22} />
                            <Text variant="strong">{formatMood(average)}</Text>
                        </View>
                    ) : null}
                    <Text variant="caption" soft>
                        {isLargeText && average ? `· ${use}` : use}
                    </Text>
                </View>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        columnGap: spacing.gap,
        paddingHorizontal: spacing.card,
        paddingVertical: 10,
    },
    stacked: { flexDirection: "column", alignItems: "stretch" },
    words: { flex: 1 },
    figures: { alignItems: "flex-end" },
    inLine: { flexDirection: "row", alignItems: "center", gap: 6 },
});

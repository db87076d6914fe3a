import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { TagNames } from "@/components/common/text/TagNames";
import { Text } from "@/components/common/text/Text";
import { moodColors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { formatDate } from "@/domain/dates/format";
import { describeMoodAndFeelings } from "@/domain/feelings/feelingWording";
import type { Sample } from "@/domain/import/summary";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";

type Props = { sample: Sample };

/** One check-in as it was read, so that a misread shows before it is saved. */
export function SampleCheckIn({ sample }: Props) {
    const { localDate, localTime, mood, tags, note } = sample;
    const formatTime = useTimeFormat();
    const when = [
        formatDate(localDate, "medium"),
        localTime && formatTime(localTime),
    ];
    return (
        <View accessible style={styles.sample}>
            <MoodFace mood={mood} size={40} />
            <View style={styles.words}>
                <View style={styles.heading}>
                    <Text
                        variant="strong"
                        color={moodColors[mood]}
                        style={styles.shrinks}
                    >
                        {describeMoodAndFeelings(sample)}
                    </Text>
                    <Text variant="small" soft style={styles.shrinks}>
                        {when.filter(Boolean).join(" · ")}
                    </Text>
                </View>
                {tags.length > 0 && (
                    <Text variant="smallMedium" soft numberOfLines={1}>
                        <TagNames tags={tags} />
                    </Text>
                )}
                {note ? (
                    <Text variant="small" numberOfLines={2}>
                        {note.replace(/\s+/g, " ")}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    sample: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.gap,
    },
    words: { flex: 1 },
    heading: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
    shrinks: { flexShrink: 1 },
});

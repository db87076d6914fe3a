import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { MixBar } from "@/components/common/charts/MixBar";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { formatMood, moodShown } from "@/domain/mood/formatMood";
import { describeCounts } from "@/domain/mood/moodMix";
import {
    type DayGroup,
    describeGroup,
} from "@/domain/patterns/report/evidence";

type Props = { groups: DayGroup[]; small?: boolean };

/** The moods with and without, one bar each. */
export function DayGroups({ groups, small }: Props) {
    return (
        <View style={styles.groups}>
            {groups.map(group => (
                <View
                    key={group.label}
                    accessible
                    role="img"
                    aria-label={`${describeGroup(group)} ${describeCounts(group.mix)}`}
                    style={styles.group}
                >
                    <View style={styles.words}>
                        <Text
                            variant={small ? "small" : "body"}
                            style={styles.label}
                        >
                            {group.label}
                        </Text>
                        {group.average !== null && (
                            <>
                                <MoodFace
                                    mood={moodShown(group.average)}
                                    size={small ? 20 : 24}
                                />
                                <Text
                                    variant={small ? "smallStrong" : "strong"}
                                >
                                    {formatMood(group.average)}
                                </Text>
                            </>
                        )}
                    </View>
                    <MixBar mix={group.mix} height={small ? 10 : 22} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    groups: { gap: spacing.sm },
    group: { gap: spacing.xs },
    words: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    label: { flex: 1 },
});

import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import type { GoalWeek, TaggedGoal } from "@/domain/goals/goalWeeks";
import { describeWeek } from "@/domain/goals/goalWording";
import { useTextScale } from "@/hooks/contexts";
import { GoalDays } from "./GoalDays";
import { goalLook } from "./goalLook";

type Props = TaggedGoal & {
    week: GoalWeek;
    title: string;
    onPress: () => void;
};

/** With less room than this for the words, the days take a line of their own. */
const WORDS_WIDTH = 130;

/** One finished week of a goal, on its page or in a weekly report. */
export function GoalWeekRow({ week, title, onPress, ...tagged }: Props) {
    const textScale = useTextScale();
    const isKept = week.outcome === "kept";
    const result = describeWeek(tagged.goal, week);
    const detail = isKept ? `Kept · ${result}` : result;
    return (
        <Touchable
            label={`${title}, ${detail}`}
            onPress={onPress}
            style={styles.row}
        >
            <View
                style={[styles.words, { flexBasis: WORDS_WIDTH * textScale }]}
            >
                <Text variant="strong">{title}</Text>
                <View style={styles.result}>
                    {isKept && <Icon {...goalLook(tagged).kept} size={16} />}
                    <Text variant="small" soft style={styles.shrinks}>
                        {detail}
                    </Text>
                </View>
            </View>
            {week.outcome !== "paused" && (
                <GoalDays small {...tagged} week={week} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.gap,
    },
    words: { flexGrow: 1, flexShrink: 1 },
    result: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    shrinks: { flexShrink: 1 },
});

import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Pill } from "@/components/common/chip/Pill";
import { Text } from "@/components/common/text/Text";
import { programmeColors } from "@/constants/programmeColors";
import { spacing } from "@/constants/layout";
import { ratingsIn } from "@/domain/cbt/exerciseRecords";
import { remarkOn, titleOf } from "@/domain/cbt/exerciseWording";
import { formatRelativeDay, keepDatesWhole } from "@/domain/dates/format";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { useToday } from "@/hooks/contexts";

type Props = { attempt: CbtProgress };

/** A past thought or worry, with its rating before and after. */
export function ExerciseRow({ attempt }: Props) {
    const navigation = useNavigation();
    const day = formatRelativeDay(attempt.localDate, useToday());
    const title = titleOf(attempt);
    const detail = [keepDatesWhole(day), remarkOn(attempt)]
        .filter(Boolean)
        .join(" · ");
    const { before, after } = ratingsIn(attempt);
    const isRerated = before !== null && after !== null;
    const spokenRatings = isRerated ? `, from ${before} to ${after}` : "";

    return (
        <Touchable
            label={`${title}, ${detail}${spokenRatings}`}
            onPress={() =>
                navigation.navigate("PastExercise", { attemptId: attempt.id })
            }
            style={styles.row}
        >
            <Text variant="medium">{title}</Text>
            <View style={styles.foot}>
                <Text variant="small" soft style={styles.shrinks}>
                    {detail}
                </Text>
                {isRerated && (
                    <Pill
                        label={`${before} → ${after}`}
                        color={programmeColors.tools}
                    />
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        gap: spacing.xs,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.gap,
    },
    foot: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: spacing.xs,
    },
    shrinks: { flexShrink: 1 },
});

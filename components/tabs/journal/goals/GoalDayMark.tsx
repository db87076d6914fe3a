import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon/Icon";
import { colors } from "@/constants/colors";
import { radius } from "@/constants/layout";
import type { TaggedGoal, GoalDayState } from "@/domain/goals/goalWeeks";
import { goalLook } from "./goalLook";

type Props = TaggedGoal & {
    state: GoalDayState;
    size: number;
    isToday?: boolean;
};

/** One day of a goal. Each state has its own shape, and none is a warning. */
export function GoalDayMark({ state, size, isToday, ...tagged }: Props) {
    const { color, dayIcon } = goalLook(tagged);
    return (
        <View
            style={[
                styles.mark,
                { width: size, height: size },
                state === "with"
                    ? { backgroundColor: color, borderColor: color }
                    : styles[state],
                isToday && styles.today,
            ]}
        >
            {state === "with" && (
                <Icon
                    name={dayIcon}
                    size={size * 0.6}
                    color={colors.onAccent}
                />
            )}
            {state === "without" && (
                <Icon name="minus" size={size * 0.5} color={colors.textSoft} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    mark: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
        borderWidth: 1.5,
    },
    without: { backgroundColor: colors.line, borderColor: colors.line },
    unknown: { borderColor: colors.notChosen, borderStyle: "dashed" },
    blank: { borderColor: colors.line },
    today: { borderColor: colors.text, borderWidth: 2 },
});

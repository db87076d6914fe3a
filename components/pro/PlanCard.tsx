import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Pill } from "@/components/common/chip/Pill";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { type Plan, PLAN_WORDS } from "@/domain/pro/plan";

type Props = {
    plan: Plan;
    /** Per cent, against paying monthly. */
    saving: number | null;
    selected: boolean;
    disabled: boolean;
    onPress: () => void;
};

export function PlanCard({ plan, saving, selected, ...touch }: Props) {
    const { name, billing } = PLAN_WORDS[plan.id];
    const offer = saving === null ? null : `Save ${saving}%`;
    return (
        <Touchable
            label={[name, plan.price, billing, offer]
                .filter(Boolean)
                .join(", ")}
            role="radio"
            aria-checked={selected}
            style={[styles.card, selected && styles.selected]}
            {...touch}
        >
            <Icon
                name={selected ? "radiobox-marked" : "radiobox-blank"}
                color={selected ? colors.moon : colors.textSoft}
            />
            <View style={[styles.line, styles.words]}>
                <View style={styles.plan}>
                    <View style={styles.line}>
                        <Text variant="strong">{name}</Text>
                        {offer && <Pill label={offer} color={colors.moon} />}
                    </View>
                    <Text variant="caption" soft>
                        {billing}
                    </Text>
                </View>
                <Text variant="button">{plan.price}</Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        minHeight: 64,
        flexDirection: "row",
        alignItems: "center",
        gap: 10,
        paddingHorizontal: 14,
        paddingVertical: spacing.sm,
        borderRadius: radius.card,
        borderWidth: 2,
        borderColor: colors.card,
        backgroundColor: colors.card,
    },
    selected: { borderColor: colors.moon },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: spacing.sm,
    },
    words: { flex: 1, justifyContent: "space-between" },
    plan: { flexShrink: 1 },
});

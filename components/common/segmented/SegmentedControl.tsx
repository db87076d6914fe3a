import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { radius, sizes, spacing } from "@/constants/layout";
import { useTextRoom } from "@/hooks/layout/useTextRoom";

type Props<Value> = {
    label: string;
    options: readonly {
        value: Value;
        label: string;
        spokenLabel?: string;
        icon?: IconName;
    }[];
    value: Value;
    onChange: (value: Value) => void;
    style?: StyleProp<ViewStyle>;
};

/** With large text a row holds this many, and more go in two rows. */
const MOST_IN_TIGHT_ROW = 3;

export function SegmentedControl<Value>({
    label,
    options,
    value,
    onChange,
    style,
}: Props<Value>) {
    const isGrid =
        useTextRoom() < sizes.smallPhone && options.length > MOST_IN_TIGHT_ROW;
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.track, isGrid && styles.grid, style]}
        >
            {options.map(option => {
                const isChosen = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        label={option.spokenLabel ?? option.label}
                        role="radio"
                        aria-checked={isChosen}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.target,
                            option.label.includes(" ") && styles.wraps,
                            isGrid &&
                                (options.length > 4
                                    ? styles.third
                                    : styles.half),
                        ]}
                    >
                        <View
                            style={[styles.segment, isChosen && styles.chosen]}
                        >
                            <Text
                                variant={
                                    isChosen ? "smallStrong" : "smallMedium"
                                }
                                soft={!isChosen}
                                center
                                maxScale={1.5}
                                style={styles.wraps}
                            >
                                {option.label}
                            </Text>
                            {option.icon && (
                                <Icon
                                    name={option.icon}
                                    size={14}
                                    color={colors.textSoft}
                                />
                            )}
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: "row",
        paddingHorizontal: spacing.xs,
        borderRadius: radius.control,
        backgroundColor: colors.card,
    },
    grid: { flexWrap: "wrap" },
    half: { flexBasis: "50%" },
    third: { flexBasis: "33%" },
    wraps: { flexShrink: 1 },
    target: {
        flexGrow: 1,
        minHeight: sizes.touch,
        minWidth: sizes.touch,
        paddingVertical: spacing.xs,
    },
    segment: {
        flexDirection: "row",
        gap: spacing.xs,
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: 6,
        borderRadius: 10,
    },
    chosen: { backgroundColor: colors.line },
});

import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { EqualColumns } from "@/components/common/card/EqualColumns";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { FELT_AFTER, type FeltAfter } from "@/domain/entities/toolSession";
import { useIsLargeText } from "@/hooks/contexts";
import { FELT_LOOKS } from "./feltLooks";

type Props = { value: FeltAfter | null; onChange: (felt: FeltAfter) => void };

export function FeltAfterChoice({ value, onChange }: Props) {
    const isLargeText = useIsLargeText();
    return (
        <View
            role="radiogroup"
            aria-label="How you feel now"
            style={styles.group}
        >
            <EqualColumns>
                {FELT_AFTER.map(felt => {
                    const { label, icon, color } = FELT_LOOKS[felt];
                    const isChosen = felt === value;
                    return (
                        <Touchable
                            key={felt}
                            label={label}
                            role="radio"
                            aria-checked={isChosen}
                            onPress={() => onChange(felt)}
                            style={[
                                styles.answer,
                                isChosen && { backgroundColor: color },
                            ]}
                        >
                            {!isLargeText && (
                                <Icon
                                    name={icon}
                                    color={isChosen ? colors.onAccent : color}
                                />
                            )}
                            <Text
                                variant="strong"
                                center
                                color={isChosen ? colors.onAccent : colors.text}
                            >
                                {label}
                            </Text>
                        </Touchable>
                    );
                })}
            </EqualColumns>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { alignSelf: "stretch" },
    answer: {
        alignItems: "center",
        gap: spacing.xs,
        paddingVertical: spacing.gap,
        borderRadius: radius.card,
        backgroundColor: colors.raised,
    },
});

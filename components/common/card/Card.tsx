import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode } & (
    | { onPress: () => void; label: string }
    | { onPress?: undefined; label?: undefined }
);

export function Card({ style, children, onPress, label }: Props) {
    return onPress ? (
        <Touchable label={label} onPress={onPress} style={[styles.card, style]}>
            {children}
        </Touchable>
    ) : (
        <View style={[styles.card, style]}>{children}</View>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.sm,
        padding: spacing.card,
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
});

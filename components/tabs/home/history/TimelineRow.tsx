import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { radius, spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";

type Props = {
    /** A face or an icon, `MARK_SIZE` across. */
    mark: ReactNode;
    /** Empty for a record that has none. */
    time: string;
    /** What a screen reader says for the card. Empty parts are left out. */
    spoken: (string | null | undefined)[];
    onPress: () => void;
    /** A button that lies over the card's top right corner. */
    corner?: ReactNode;
    children: ReactNode;
};

export const MARK_SIZE = 40;

/** A record's card, beside its mark and time. Large text puts those above it. */
export function TimelineRow({
    mark,
    time,
    spoken,
    onPress,
    corner,
    children,
}: Props) {
    const isLargeText = useIsLargeText();
    return (
        <View style={isLargeText ? styles.stack : styles.row}>
            <View style={isLargeText ? styles.whenAbove : styles.whenBeside}>
                {mark}
                {time !== "" && (
                    <Text variant="caption" soft center aria-hidden>
                        {time}
                    </Text>
                )}
            </View>
            <View style={!isLargeText && styles.fills}>
                <Card
                    label={spoken.filter(Boolean).join(". ")}
                    onPress={onPress}
                    style={styles.card}
                >
                    {children}
                </Card>
                {corner && <View style={styles.corner}>{corner}</View>}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.sm },
    stack: { gap: spacing.xs },
    whenBeside: { width: 54, alignItems: "center", gap: 2, paddingTop: 2 },
    whenAbove: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    fills: { flex: 1 },
    card: {
        gap: 1,
        paddingHorizontal: 14,
        paddingVertical: spacing.gap,
        borderRadius: radius.button,
    },
    corner: { position: "absolute", top: 0, right: 0 },
});

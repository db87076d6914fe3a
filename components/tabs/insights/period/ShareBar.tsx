import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { colors, tint } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";

type Props = {
    name: ReactNode;
    /** Says in words what the bar shows. */
    count: string;
    /** From 0 to 1. */
    share: number;
    /** If given, only this much of the whole bar is in full colour. */
    solidShare?: number;
    color?: string;
};

/** A name and a count of days, over a bar. */
export function ShareBar({
    name,
    count,
    share,
    solidShare = share,
    color = colors.sky,
}: Props) {
    const fill = (part: number, backgroundColor: string) => (
        <View
            style={[
                styles.bar,
                styles.fill,
                { width: `${100 * part}%`, backgroundColor },
            ]}
        />
    );
    return (
        <View style={styles.share}>
            <View style={styles.words}>
                <Text variant="smallStrong" style={styles.shrinks}>
                    {name}
                </Text>
                <Text variant="small" soft style={styles.shrinks}>
                    {count}
                </Text>
            </View>
            <View aria-hidden style={styles.bar}>
                {fill(share, tint(color, 0.4))}
                {fill(solidShare, color)}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    share: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
    words: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
    shrinks: { flexShrink: 1, minWidth: 0 },
    bar: {
        height: 10,
        borderRadius: radius.round,
        backgroundColor: colors.raised,
    },
    fill: { position: "absolute" },
});

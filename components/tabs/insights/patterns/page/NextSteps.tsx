import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/layout";

type Props = { /** Each a `NextStepTile`, or nothing. */ children?: ReactNode };

/** What the user can do about a pattern, at the foot of its page. */
export function NextSteps({ children }: Props) {
    return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
    tiles: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: spacing.gap,
        marginTop: "auto",
    },
});

import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { sizes, spacing } from "@/constants/layout";
import type { VisitorId } from "@/domain/entities/visitor";
import { useTextRoom } from "@/hooks/layout/useTextRoom";

type Props = {
    ids: readonly VisitorId[];
    children: (id: VisitorId) => ReactNode;
};

/** What a tile needs at the normal text size, with its share of the gutters. */
const COLUMN = 100;

export function VisitorGrid({ ids, children }: Props) {
    const columns = Math.min(
        3,
        Math.max(1, Math.floor(useTextRoom() / COLUMN))
    );
    const room =
        Math.min(useWindowDimensions().width, sizes.column) -
        2 * spacing.gutter;
    const width = Math.floor((room + spacing.sm) / columns) - spacing.sm;
    return (
        <View style={styles.grid}>
            {ids.map(id => (
                <View key={id} style={{ width }}>
                    {children(id)}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});

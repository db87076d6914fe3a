import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CalmShortcuts, TILES_WIDTH } from "@/components/crisis/CalmShortcuts";
import { sizes, spacing } from "@/constants/layout";
import { useTextScale } from "@/hooks/contexts";
import { StreakCard, type StreakProps } from "./StreakCard";

/** At the normal text size. */
const LEAST_STREAK_WIDTH = 148;

/** The streak, with Breathe and Crisis help beside it or, where they don't fit, below it. */
export function StreakRow({
    hasShortcuts,
    ...streak
}: StreakProps & { hasShortcuts: boolean }) {
    const width =
        Math.min(useWindowDimensions().width, sizes.column) -
        2 * spacing.gutter;
    const besideTiles = width - TILES_WIDTH - spacing.sm;
    const hasRoom = besideTiles >= LEAST_STREAK_WIDTH * useTextScale();
    const isOneRow = hasShortcuts && hasRoom;
    return (
        <View style={isOneRow ? styles.row : styles.stack}>
            <StreakCard {...streak} width={isOneRow ? besideTiles : width} />
            {hasShortcuts && <CalmShortcuts asTiles={isOneRow} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.sm },
    stack: { gap: spacing.gap },
});

import { StyleSheet, View } from "react-native";
import { spacing } from "../../../constants/layout";
import { formatCount } from "../../../domain/text/wording";
import { useIsLargeText } from "../../../hooks/app/contexts";
import { Text } from "../text/Text";
import { Card } from "./Card";

type Props = { figures: { count: number; one: string; many?: string }[] };

/** A few counts side by side, or one under another when text is large. */
export function FigureTiles({ figures }: Props) {
    const isLargeText = useIsLargeText();
    return (
        <View style={[styles.tiles, !isLargeText && styles.row]}>
            {figures.map(({ count, one, many = `${one}s` }) => (
                <Card key={one} style={!isLargeText && styles.tile}>
                    <View accessible>
                        <Text variant="figure" center>
                            {formatCount(count)}
                        </Text>
                        <Text variant="caption" soft center>
                            {count === 1 ? one : many}
                        </Text>
                    </View>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { gap: spacing.gap },
    row: { flexDirection: "row" },
    tile: { flex: 1, paddingHorizontal: spacing.xs },
});

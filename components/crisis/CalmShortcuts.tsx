import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { ClearOfToasts } from "@/components/common/toast/ClearOfToasts";
import { colors } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import { useTextRoom } from "@/hooks/layout/useTextRoom";

const SHORTCUTS = [
    {
        route: "Breathing",
        label: "Breathe",
        icon: "weather-windy",
        color: colors.sky,
    },
    {
        route: "Crisis",
        label: "Crisis help",
        icon: "lifebuoy",
        color: colors.rose,
    },
] as const;

const TILE_WIDTH = 78;

export const TILES_WIDTH = 2 * TILE_WIDTH + spacing.sm;

type Props = {
    /** Two small tiles, `TILES_WIDTH` wide together, that stand beside something else. */
    asTiles?: boolean;
};

/** Breathing and the crisis card, one tap away. Always one row, so that a footer can hold it. */
export function CalmShortcuts({ asTiles }: Props) {
    const navigation = useNavigation();
    const hasIcons = useTextRoom() >= sizes.smallPhone || asTiles;
    return (
        <ClearOfToasts style={[styles.pair, asTiles && styles.tiles]}>
            {SHORTCUTS.map(({ route, label, icon, color }) => (
                <Card
                    key={route}
                    label={label}
                    onPress={() => navigation.navigate(route)}
                    style={asTiles ? styles.tile : styles.shortcut}
                >
                    {hasIcons && <Icon name={icon} color={color} />}
                    <Text
                        variant={asTiles ? "captionStrong" : "strong"}
                        color={hasIcons ? colors.text : color}
                        maxScale={asTiles ? 1.15 : 1.4}
                        center
                    >
                        {label}
                    </Text>
                </Card>
            ))}
        </ClearOfToasts>
    );
}

const styles = StyleSheet.create({
    pair: { alignSelf: "stretch", flexDirection: "row", gap: spacing.gap },
    tiles: { gap: spacing.sm },
    tile: {
        width: TILE_WIDTH,
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        padding: 0,
    },
    shortcut: {
        flexGrow: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        minHeight: 52,
        padding: spacing.sm,
        borderRadius: radius.button,
    },
});

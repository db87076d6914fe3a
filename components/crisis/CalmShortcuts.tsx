import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/colors";
import { radius, spacing } from "../../constants/layout";
import { useIsLargeText } from "../../hooks/app/contexts";
import { Card } from "../common/card/Card";
import { Icon } from "../common/icon/Icon";
import { Text } from "../common/text/Text";

const SHORTCUTS = [
    {
        route: "Breathing",
        label: "Breathe",
        icon: "weather-windy",
        color: colors.sky,
    },
    {
        route: "Crisis",
        label: "Get help now",
        icon: "lifebuoy",
        color: colors.rose,
    },
] as const;

/** Breathing and the crisis card, one tap away. */
export function CalmShortcuts() {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    return (
        <View style={[styles.pair, !isLargeText && styles.sideBySide]}>
            {SHORTCUTS.map(({ route, label, icon, color }) => (
                <Card
                    key={route}
                    label={label}
                    onPress={() => navigation.navigate(route)}
                    style={styles.shortcut}
                >
                    <Icon name={icon} color={color} />
                    <Text variant="strong">{label}</Text>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { alignSelf: "stretch", gap: spacing.gap },
    sideBySide: { flexDirection: "row", flexWrap: "wrap" },
    shortcut: {
        flexGrow: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        padding: 14,
        paddingHorizontal: spacing.gap,
        borderRadius: radius.button,
    },
});

import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { radius, sizes, spacing } from "@/constants/layout";
import type { TabRoutes } from "@/navigation/routes";

const ICONS: Record<keyof TabRoutes, IconName> = {
    Home: "home-variant",
    Coach: "chat-processing",
    Journal: "book-open-blank-variant",
    Tools: "spa",
    Insights: "chart-timeline-variant-shimmer",
};

type TabProps = Pick<BottomTabBarProps, "navigation"> & {
    name: keyof TabRoutes;
    isCurrent: boolean;
};

const Tab = memo(function Tab({ name, isCurrent, navigation }: TabProps) {
    const color = isCurrent ? colors.mint : colors.textSoft;
    return (
        <Touchable
            label={name}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
        >
            <Icon name={ICONS[name]} size={26} color={color} />
            <Text variant="caption" color={color} maxScale={1.3}>
                {name}
            </Text>
        </Touchable>
    );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    return (
        <View
            accessibilityRole={Platform.OS === "ios" ? "tabbar" : "tablist"}
            style={[styles.bar, { paddingBottom: insets.bottom }]}
        >
            {state.routes.map(({ key, name }, index) => (
                <Tab
                    key={key}
                    name={name as keyof TabRoutes}
                    isCurrent={index === state.index}
                    navigation={navigation}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        alignSelf: "center",
        width: "100%",
        maxWidth: sizes.column,
        flexDirection: "row",
        paddingHorizontal: spacing.sm,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    tab: {
        flex: 1,
        alignItems: "center",
        gap: 2,
        paddingVertical: spacing.gap,
    },
});

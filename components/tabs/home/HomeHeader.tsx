import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { formatDate } from "@/domain/dates/format";
import { toLocalDate } from "@/domain/dates/localDate";
import { greetingAt } from "@/domain/home/homeWords";
import { useNow } from "@/hooks/dates/useNow";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";

/** Any narrower, and "Good afternoon" would take two lines as a title. */
const WIDTH_FOR_TITLE = 384;

export function HomeHeader() {
    const navigation = useNavigation();
    const isNarrow = useIsNarrow();
    const greetingVariant =
        useWindowDimensions().width < WIDTH_FOR_TITLE ? "headline" : "title";
    const now = useNow();

    return (
        <View style={styles.header}>
            <View style={styles.words}>
                <Text variant="small" soft maxScale={isNarrow ? 1 : 1.2}>
                    {formatDate(toLocalDate(now), "long")}
                </Text>
                <Text
                    variant={isNarrow ? "heading" : greetingVariant}
                    role="heading"
                    maxScale={1}
                >
                    {greetingAt(now.getHours())}
                </Text>
            </View>
            <IconButton
                filled
                icon="calendar-month"
                label="History"
                onPress={() => navigation.navigate("History")}
            />
            <IconButton
                filled
                icon="cog"
                label="Settings"
                onPress={() => navigation.navigate("Settings")}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.gutter,
    },
    words: { flex: 1 },
});

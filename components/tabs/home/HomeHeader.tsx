import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../../constants/layout";
import { formatDate } from "../../../domain/dates/format";
import { toLocalDate } from "../../../domain/dates/localDate";
import { greetingAt } from "../../../domain/home/homeWords";
import { useNow } from "../../../hooks/app/useNow";
import { IconButton } from "../../common/buttons/IconButton";
import { Text } from "../../common/text/Text";

const NARROW = 360;

export function HomeHeader() {
    const navigation = useNavigation();
    const { width } = useWindowDimensions();
    const now = useNow();

    return (
        <View style={styles.header}>
            <View style={styles.words}>
                <Text variant="small" soft maxScale={1.2}>
                    {formatDate(toLocalDate(now), "long")}
                </Text>
                <Text
                    variant={width < NARROW ? "heading" : "title"}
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

import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors, tint } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";

/** The way to the visitors. It turns gold on the day that one comes. */
export function PondSign({ hasNews }: { hasNews: boolean }) {
    const navigation = useNavigation();
    const label = hasNews ? "Meet your visitor" : "Your pond";
    const ink = hasNews ? colors.onAccent : colors.text;
    return (
        <Touchable
            label={label}
            onPress={() => navigation.navigate("Pond")}
            style={styles.target}
        >
            <View style={[styles.sign, hasNews && styles.news]}>
                <Text variant="captionStrong" color={ink} maxScale={1.2}>
                    {label}
                </Text>
                <Icon name="chevron-right" size={16} color={ink} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: {
        height: sizes.touch,
        justifyContent: "flex-end",
        paddingBottom: 6,
    },
    sign: {
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: spacing.gap,
        paddingRight: 6,
        paddingVertical: spacing.xs,
        borderRadius: radius.round,
        backgroundColor: tint(colors.raised, 0.92),
    },
    news: { backgroundColor: colors.moon },
});

import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { sizes, spacing } from "@/constants/layout";

type Props = {
    /** What a screen reader calls the screen. */
    heading: string;
    title: string;
    /** What a tap does. A screen reader says it after the title. */
    action: string;
    onPress: () => void;
};

/** A header's title that opens a choice. */
export function TitleButton({ heading, title, action, onPress }: Props) {
    return (
        <View role="heading" aria-label={heading} style={styles.shrinks}>
            <Touchable
                label={`${title}. ${action}`}
                onPress={onPress}
                style={styles.title}
            >
                <Text
                    variant="button"
                    center
                    maxScale={1.3}
                    style={styles.shrinks}
                >
                    {title}
                </Text>
                <Icon name="chevron-down" size={20} />
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    shrinks: { flexShrink: 1 },
    title: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
    },
});

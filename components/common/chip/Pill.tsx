import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { colors, tint } from "@/constants/colors";
import { radius } from "@/constants/layout";

type Props = { label: string; color?: string };

/** A small coloured label that cannot be tapped. */
export function Pill({ label, color = colors.mint }: Props) {
    return (
        <View style={[styles.pill, { backgroundColor: tint(color) }]}>
            <Text variant="captionStrong" color={color} maxScale={1.6}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        maxWidth: "100%",
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: radius.small,
    },
});

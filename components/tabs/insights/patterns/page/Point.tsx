import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import type { IconName } from "@/constants/icons";
import { spacing } from "@/constants/layout";
import { useTextStyle } from "@/hooks/layout/useTextStyle";

type Props = { icon: IconName; color: string; text: string; detail?: string };

/** One reason for or against a pattern, with its icon. */
export function Point({ icon, color, text, detail }: Props) {
    const { lineHeight } = useTextStyle("body");
    return (
        <View style={styles.point}>
            <View style={[styles.mark, { height: lineHeight }]}>
                <Icon name={icon} size={20} color={color} />
            </View>
            <View style={styles.words}>
                <Text>{text}</Text>
                {detail ? (
                    <Text variant="small" soft>
                        {detail}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    point: { flexDirection: "row", gap: spacing.sm },
    mark: { justifyContent: "center" },
    words: { flex: 1 },
});

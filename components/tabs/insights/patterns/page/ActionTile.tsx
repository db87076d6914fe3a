import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { useIsLargeText } from "@/hooks/contexts";

type Props = {
    icon: IconName;
    color: string;
    title: string;
    detail: string;
    onPress: () => void;
};

/** One thing to do about a pattern. Two share a line of `PatternFoot`. */
export function ActionTile({ icon, color, title, detail, onPress }: Props) {
    const isLargeText = useIsLargeText();
    return (
        <Card
            label={`${title}, ${detail}`}
            onPress={onPress}
            style={[styles.tile, isLargeText && styles.wide]}
        >
            <Icon name={icon} size={26} color={color} />
            <View style={styles.words}>
                <Text variant="strong">{title}</Text>
                <Text variant="caption" soft>
                    {detail}
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, flexBasis: "40%", backgroundColor: colors.raised },
    wide: { flexBasis: "100%" },
    words: { gap: 2 },
});

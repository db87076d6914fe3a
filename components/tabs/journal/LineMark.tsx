import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon/Icon";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { useTextStyle } from "@/hooks/layout/useTextStyle";

type Props = { icon: IconName; color?: string };

/** An icon that sits level with the first line of the text beside it. */
export function LineMark({ icon, color = colors.moon }: Props) {
    const { lineHeight } = useTextStyle("body");
    return (
        <View style={[styles.mark, { height: lineHeight }]}>
            <Icon name={icon} color={color} />
        </View>
    );
}

const styles = StyleSheet.create({ mark: { justifyContent: "center" } });

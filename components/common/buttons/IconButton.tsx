import { StyleSheet } from "react-native";
import { Icon } from "@/components/common/icon/Icon";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { radius, sizes } from "@/constants/layout";
import { Touchable } from "./Touchable";

type Props = {
    icon: IconName;
    label: string;
    onPress: () => void;
    /** Draws a raised circle behind the icon. */
    filled?: boolean;
    color?: string;
    size?: number;
    disabled?: boolean;
    repeats?: boolean;
};

export function IconButton({
    icon,
    filled,
    color,
    size = 24,
    ...touch
}: Props) {
    return (
        <Touchable style={[styles.button, filled && styles.filled]} {...touch}>
            <Icon
                name={icon}
                size={size}
                color={touch.disabled ? colors.line : color}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touch,
        height: sizes.touch,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
    },
    filled: { backgroundColor: colors.raised },
});

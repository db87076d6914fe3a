import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import type { Glyph } from "@/constants/icons";
import { isIconName } from "./glyphs";

type Props = { name: Glyph; size?: number; color?: string };

/** An icon or an emoji. It is decoration only: the control around it carries the name. */
export function Icon({ name, size = 22, color = colors.text }: Props) {
    const box = { width: size, height: size, flexShrink: 0 };
    if (isIconName(name))
        return (
            <MaterialDesignIcons
                name={name}
                size={size}
                color={color}
                style={[box, { lineHeight: size }]}
                aria-hidden
            />
        );

    // An emoji is wider and taller than its font size, and would be clipped by the box.
    const room = 1.5 * size;
    return (
        <View aria-hidden style={[box, styles.centred]}>
            <Text
                center
                style={{
                    width: room,
                    height: room,
                    lineHeight: room,
                    fontSize: 0.9 * size,
                }}
            >
                {name}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    centred: { alignItems: "center", justifyContent: "center" },
});

import { StyleSheet, View } from "react-native";
import { colors } from "@/constants/colors";
import type { Glyph } from "@/constants/icons";
import { radius, sizes } from "@/constants/layout";
import { Icon } from "./Icon";

type Props = { name: Glyph; color?: string; size?: number };

export function IconDisc({
    name,
    color = colors.mint,
    size = sizes.touch,
}: Props) {
    return (
        <View style={[styles.disc, { width: size, height: size }]}>
            <Icon name={name} color={color} size={size / 2} />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
        backgroundColor: colors.raised,
    },
});

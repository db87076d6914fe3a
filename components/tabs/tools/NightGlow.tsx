import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { colors, tint } from "@/constants/colors";

type Props = { color?: string };

/** The backdrop of a tool: its colour, fading down into the night. */
export function NightGlow({ color = colors.sky }: Props) {
    return (
        <LinearGradient
            colors={[tint(color, 0.2), tint(color, 0)]}
            locations={[0, 0.7]}
            style={StyleSheet.absoluteFill}
        />
    );
}

import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { BlurTargetView, BlurView } from "expo-blur";
import { LinearGradient } from "expo-linear-gradient";
import { colors, tint } from "@/constants/colors";
import { spacing } from "@/constants/layout";

type Props = { /** Nothing that takes focus. */ children: ReactNode };

const CLEAR = tint(colors.background, 0);

/** Fills its parent with content that can be neither read, heard nor touched. */
export function Blurred({ children }: Props) {
    const content = useRef<View>(null);
    return (
        <View aria-hidden style={styles.backdrop}>
            <BlurTargetView ref={content} style={styles.content}>
                {children}
            </BlurTargetView>
            <BlurView
                blurTarget={content}
                blurMethod="dimezisBlurView"
                tint="dark"
                intensity={45}
                style={StyleSheet.absoluteFill}
            />
            <LinearGradient
                colors={[colors.background, CLEAR, CLEAR, colors.background]}
                locations={[0, 0.08, 0.6, 1]}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    backdrop: {
        ...StyleSheet.absoluteFill,
        marginHorizontal: -spacing.gutter,
        overflow: "hidden",
        pointerEvents: "none",
    },
    content: {
        flex: 1,
        // Shifts the first title out of view, so that the blur shows a chart.
        marginTop: -72,
        gap: spacing.gap,
        paddingHorizontal: spacing.gutter,
    },
});

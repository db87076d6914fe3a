import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/layout";

type Props = { children: (size: number) => ReactNode };

/** Takes the height that is left, and tells its child the largest circle that fits. */
export function CircleRoom({ children }: Props) {
    const [size, setSize] = useState(0);
    return (
        <View
            style={styles.room}
            onLayout={({ nativeEvent: { layout } }) =>
                // Even, so that the ring's two halves meet on a whole point.
                setSize(
                    2 * Math.floor(Math.min(layout.width, layout.height) / 2)
                )
            }
        >
            <View style={[StyleSheet.absoluteFill, styles.centre]}>
                {size > 0 && children(size)}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    room: { flexGrow: 1, minHeight: 120, margin: spacing.xs },
    centre: { alignItems: "center", justifyContent: "center" },
});

import { type FC, memo, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import type { SvgProps } from "react-native-svg";
import { radius } from "@/constants/layout";

type Props = {
    drawing: FC<SvgProps>;
    rounded?: boolean;
    /** Grows taller with the words beside it. */
    fills?: boolean;
};

/** One of the drawings in `assets/covers/`, as wide as its card. */
export const CoverDrawing = memo(function CoverDrawing({
    drawing: Drawing,
    rounded,
    fills,
}: Props) {
    // A cover is some sixty shapes, so the words around it are shown first.
    const isDrawn = useDeferredValue(true, false);
    return (
        <View
            aria-hidden
            style={[
                fills ? StyleSheet.absoluteFill : styles.cover,
                rounded && styles.rounded,
            ]}
        >
            {isDrawn && (
                <Drawing
                    width="100%"
                    height="100%"
                    preserveAspectRatio="xMidYMid slice"
                />
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    cover: { width: "100%", aspectRatio: 2, overflow: "hidden" },
    rounded: { borderRadius: radius.card },
});

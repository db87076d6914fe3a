import { type FC, memo } from "react";
import { StyleSheet, View } from "react-native";
import type { SvgProps } from "react-native-svg";
import { DrawnLater } from "@/components/common/states/DrawnLater";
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
    return (
        <View
            aria-hidden
            style={[
                fills ? StyleSheet.absoluteFill : styles.cover,
                rounded && styles.rounded,
            ]}
        >
            <DrawnLater>
                <Drawing
                    width="100%"
                    height="100%"
                    preserveAspectRatio="xMidYMid slice"
                />
            </DrawnLater>
        </View>
    );
});

const styles = StyleSheet.create({
    cover: { width: "100%", aspectRatio: 2, overflow: "hidden" },
    rounded: { borderRadius: radius.card },
});

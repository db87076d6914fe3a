import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";

/** Drawings are laid out this many units wide, and stretched to their card. */
export const WIDTH = 300;

export type Point = { x: number; y: number };

type Props = {
    height: number;
    /** SVG elements. */
    shapes: ReactNode;
    /** Whatever is `Placed` over them. */
    children: ReactNode;
};

export function Canvas({ height, shapes, children }: Props) {
    return (
        <View style={{ aspectRatio: WIDTH / height }}>
            <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${WIDTH} ${height}`}
                style={StyleSheet.absoluteFill}
            >
                {shapes}
            </Svg>
            {/* A square, so that a percentage is the same length across and down. */}
            <View style={styles.square}>{children}</View>
        </View>
    );
}

type PlacedProps = Point & {
    width?: number;
    /** Which part of the content is at the point's height. */
    by?: "top" | "middle" | "bottom";
    children: ReactNode;
};

/** Taller than anything that is placed. */
const ROOM = 120;
const ANCHORS = {
    top: { rise: 0, justifyContent: "flex-start" },
    middle: { rise: ROOM / 2, justifyContent: "center" },
    bottom: { rise: ROOM, justifyContent: "flex-end" },
} as const;

const share = (units: number) => `${(100 * units) / WIDTH}%` as const;

/** Centres its content on a point of the canvas. */
export function Placed({ x, y, width = 80, by, children }: PlacedProps) {
    const { rise, justifyContent } = ANCHORS[by ?? "middle"];
    const place = {
        left: share(x - width / 2),
        top: share(y - rise),
        width: share(width),
        height: share(ROOM),
        justifyContent,
    };
    return <View style={[styles.placed, place]}>{children}</View>;
}

const styles = StyleSheet.create({
    square: { position: "absolute", width: "100%", aspectRatio: 1 },
    placed: { position: "absolute", alignItems: "center" },
});

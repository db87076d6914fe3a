import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { MoodFace } from "@/components/common/art/MoodFace";
import { DrawnLater } from "@/components/common/states/DrawnLater";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { MOODS, scoreOf } from "@/domain/entities/moodEntry";
import { useTextStyle } from "@/hooks/layout/useTextStyle";
import {
    ALL_FACES,
    FACE_SIZE,
    type FaceRange,
    PLOT_HEIGHT,
    plotScale,
} from "./plotScale";

type Props = {
    /** 0 until it is known. The plot keeps its height meanwhile. */
    width: number;
    faces?: FaceRange;
    ticks: { share: number; label: string }[];
    /** SVG elements, placed with `plotScale`. */
    children: ReactNode;
};

const TICK_WIDTH = 72;

/** The faces up the side, and labels along the foot. */
export function MoodPlot({ width, faces = ALL_FACES, ticks, children }: Props) {
    const { lineHeight } = useTextStyle("caption", 1.2);
    const { x, y } = plotScale(width, faces);
    const moods = MOODS.filter(
        mood => scoreOf(mood) >= faces.low && scoreOf(mood) <= faces.high
    );
    const frame = { height: PLOT_HEIGHT + lineHeight };
    if (width === 0) return <View style={frame} />;

    return (
        <View aria-hidden style={frame}>
            <Svg width={width} height={PLOT_HEIGHT} style={styles.layer}>
                <Path
                    d={moods
                        .map(mood => `M${x(0)} ${y(scoreOf(mood))}H${x(1)}`)
                        .join("")}
                    stroke={colors.line}
                    strokeDasharray={[2, 5]}
                />
                {children}
            </Svg>
            <DrawnLater>
                {moods.map(mood => (
                    <View
                        key={mood}
                        style={[
                            styles.layer,
                            { top: y(scoreOf(mood)) - FACE_SIZE / 2 },
                        ]}
                    >
                        <MoodFace mood={mood} size={FACE_SIZE} />
                    </View>
                ))}
            </DrawnLater>
            {ticks.map(({ share, label }) => (
                <Text
                    key={share}
                    variant="caption"
                    soft
                    center
                    maxScale={1.2}
                    style={[styles.tick, { left: x(share) - TICK_WIDTH / 2 }]}
                >
                    {label}
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: "absolute" },
    tick: { position: "absolute", bottom: 0, width: TICK_WIDTH },
});

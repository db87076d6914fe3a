import { View } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import { paperColors } from "@/constants/paper";
import { fonts } from "@/constants/typography";
import { drawPlot, type Plot } from "@/domain/summary/moodPlot";
import { useWidth } from "@/hooks/layout/useWidth";

const HEIGHT = 116;

/** The sentence under it says what it shows. */
export function PaperPlot({ plot }: { plot: Plot }) {
    const { width, onLayout } = useWidth();
    const { levels, grid, line, dots, ticks } = drawPlot(plot, width, HEIGHT);
    return (
        <View aria-hidden onLayout={onLayout} style={{ height: HEIGHT }}>
            {width > 0 && (
                <Svg width={width} height={HEIGHT}>
                    <Path d={grid} stroke={paperColors.rule} />
                    <G
                        fill={paperColors.softInk}
                        fontFamily={fonts.regular}
                        fontSize={10}
                    >
                        {levels.map(({ label, y }) => (
                            <Text key={label} y={y + 3}>
                                {label}
                            </Text>
                        ))}
                        {ticks.map(({ label, x, y, anchor }) => (
                            <Text key={x} x={x} y={y} textAnchor={anchor}>
                                {label}
                            </Text>
                        ))}
                    </G>
                    <G fill={paperColors.line}>
                        <Path
                            d={line}
                            fill="none"
                            stroke={paperColors.line}
                            strokeWidth={1.5}
                            strokeLinejoin="round"
                        />
                        {dots.map(({ x, y }) => (
                            <Circle key={x} cx={x} cy={y} r={2} />
                        ))}
                    </G>
                </Svg>
            )}
        </View>
    );
}

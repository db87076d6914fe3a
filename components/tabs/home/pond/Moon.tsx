import { memo } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import { colors } from "@/constants/colors";
import { litShare } from "@/domain/pond/moon";

type Props = {
    /** From `moonPhase`. */
    phase: number;
    isSouthern: boolean;
    /** With its halo. */
    size: number;
};

const RADIUS = 28;
const CRATER = "#E8C874";
const NIGHT_SIDE = "#2F4573";

export const Moon = memo(function Moon({ phase, isSouthern, size }: Props) {
    const lit = litShare(phase);
    const isLitOnRight = phase < 0.5 !== isSouthern;
    // Down the left rim, and back up the edge between day and night.
    const rim = RADIUS + 0.4;
    const edge = rim * Math.abs(1 - 2 * lit);
    const night = `M0 ${-rim}A${rim} ${rim} 0 0 0 0 ${rim}A${edge} ${rim} 0 0 ${lit > 0.5 ? 1 : 0} 0 ${-rim}z`;

    return (
        <Svg width={size} height={size} viewBox="-54 -54 108 108" aria-hidden>
            <Circle r={54} fill={colors.moon} opacity={0.02 + 0.04 * lit} />
            <Circle r={40} fill={colors.moon} opacity={0.03 + 0.07 * lit} />
            <Circle r={RADIUS} fill={colors.moon} />
            <G fill={CRATER} transform={isSouthern ? "rotate(180)" : undefined}>
                <Circle cx={-9} cy={-7} r={5} />
                <Circle cx={9} cy={9} r={3.5} />
                <Circle cx={8} cy={-11} r={2.2} />
            </G>
            {lit < 0.99 && (
                <Path
                    d={night}
                    fill={NIGHT_SIDE}
                    opacity={0.95}
                    transform={isLitOnRight ? undefined : "scale(-1 1)"}
                />
            )}
        </Svg>
    );
});

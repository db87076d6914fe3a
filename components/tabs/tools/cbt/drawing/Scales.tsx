import { Circle, G, Path } from "react-native-svg";
import { Frog } from "@/components/common/art/Frog";
import { colors } from "@/constants/colors";
import type { DrawingOf } from "@/domain/cbt/content/drawing";
import { Canvas, Placed } from "./Canvas";
import { Columns, Disc, Key, useWordsFit } from "./marks";

const PIVOT = { x: 150, y: 56 };
const ARM = 84;
/** From the beam down to a pan. */
const STRING = 84;
/** How far the left end sinks. */
const DIPS = { left: 20, neither: 0, right: -20 };

/** Two things weighed against each other, with the frog on top. */
export function Scales({ marks, heavier }: DrawingOf<"scales">) {
    const dip = DIPS[heavier];
    const pans = marks.map((mark, index) => {
        const side = index === 0 ? -1 : 1;
        return { mark, x: PIVOT.x + side * ARM, y: PIVOT.y - side * dip };
    });
    const shapes = (
        <>
            <Path
                d={`M146 ${PIVOT.y}h8l3 110q18 2 18 12h-50q0-10 18-12z`}
                fill={colors.line}
            />
            {pans.map(({ mark, x, y }) => (
                <G key={mark.label} transform={`translate(${x} ${y})`}>
                    <Path
                        d={`M-46 ${STRING}L0 0L46 ${STRING}`}
                        fill="none"
                        stroke={colors.notChosen}
                        strokeWidth={1.5}
                    />
                    <Path
                        d={`M-50 ${STRING}h100q-8 16-50 16t-50-16z`}
                        fill={colors[mark.tone]}
                        opacity={0.55}
                    />
                </G>
            ))}
            <Path
                d={`M${pans.map(({ x, y }) => `${x} ${y}`).join("L")}`}
                stroke={colors.notChosen}
                strokeWidth={6}
                strokeLinecap="round"
            />
            <Circle cx={PIVOT.x} cy={PIVOT.y} r={7} fill={colors.moon} />
        </>
    );

    return (
        <>
            <Canvas height={180} shapes={shapes}>
                <Placed x={PIVOT.x} y={PIVOT.y - 5} by="bottom">
                    <Frog pose={dip === 0 ? "calm" : "okay"} size={38} />
                </Placed>
                {pans.map(({ mark, x, y }) => (
                    <Placed key={mark.label} x={x} y={y + STRING} by="bottom">
                        <Disc mark={mark} size={42 + 0.35 * (y - PIVOT.y)} />
                    </Placed>
                ))}
            </Canvas>
            {useWordsFit() ? <Columns marks={marks} /> : <Key marks={marks} />}
        </>
    );
}

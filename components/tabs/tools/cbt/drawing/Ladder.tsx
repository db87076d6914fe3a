import { Fragment } from "react";
import { Ellipse, Path } from "react-native-svg";
import { Frog } from "@/components/common/art/Frog";
import { colors } from "@/constants/colors";
import type { DrawingOf } from "@/domain/cbt/content/drawing";
import { Canvas, Placed, WIDTH } from "./Canvas";
import { Disc, Key, useWordsFit, Words } from "./marks";

const HEIGHT = 280;
const GROUND = HEIGHT - 8;
const HALF_RUNG = 25;

/** Steps that are taken one at a time, with the frog at the foot. */
export function Ladder({ marks }: DrawingOf<"ladder">) {
    const wordsFit = useWordsFit();
    const foot = wordsFit ? 76 : 150;
    const middleAt = (y: number) => foot + 0.06 * (GROUND - y);
    const rungs = marks.map((mark, index) => {
        const y = GROUND - 8 - ((index + 0.5) * (GROUND - 12)) / marks.length;
        return { mark, x: middleAt(y), y };
    });
    const rails = [-HALF_RUNG, HALF_RUNG].map(
        side => `M${foot + side} ${GROUND}L${middleAt(4) + side} 4`
    );
    const bars = rungs.map(
        ({ x, y }) => `M${x - HALF_RUNG} ${y}h${2 * HALF_RUNG}`
    );
    const shapes = (
        <>
            <Ellipse
                cx={foot - 16}
                cy={GROUND}
                rx={60}
                ry={8}
                fill={colors.water}
            />
            <Path
                d={[...rails, ...bars].join("")}
                stroke={colors.notChosen}
                strokeWidth={5}
                strokeLinecap="round"
            />
        </>
    );

    return (
        <>
            <Canvas height={HEIGHT} shapes={shapes}>
                <Placed x={foot - 52} y={GROUND + 2} by="bottom">
                    <Frog pose="good" size={40} />
                </Placed>
                {rungs.map(({ mark, x, y }) => {
                    const width = WIDTH - x - HALF_RUNG - 12;
                    return (
                        <Fragment key={mark.label}>
                            <Placed x={x} y={y}>
                                <Disc mark={mark} size={32} />
                            </Placed>
                            {wordsFit && (
                                <Placed
                                    x={WIDTH - width / 2}
                                    y={y}
                                    width={width}
                                >
                                    <Words mark={mark} />
                                </Placed>
                            )}
                        </Fragment>
                    );
                })}
            </Canvas>
            {!wordsFit && <Key marks={marks} />}
        </>
    );
}

import { Fragment } from "react";
import { Frog } from "@/components/common/art/Frog";
import type { DrawingOf } from "@/domain/cbt/content/drawing";
import { Arrow } from "./Arrow";
import { Canvas, Placed } from "./Canvas";
import { Disc, Key, useWordsFit, Words } from "./marks";

const STOPS = [
    { x: 150, y: 28, width: 140 },
    { x: 252, y: 122, width: 104 },
    { x: 150, y: 216, width: 200 },
    { x: 48, y: 122, width: 104 },
];

const ARROWS = [
    { from: { x: 186, y: 28 }, via: { x: 240, y: 38 }, to: { x: 250, y: 86 } },
    {
        from: { x: 238, y: 201 },
        via: { x: 220, y: 220 },
        to: { x: 187, y: 218 },
    },
    { from: { x: 114, y: 218 }, via: { x: 80, y: 220 }, to: { x: 63, y: 203 } },
    { from: { x: 50, y: 88 }, via: { x: 60, y: 38 }, to: { x: 113, y: 28 } },
];

/** Four things that each set off the next, with the frog caught in the middle. */
export function Loop({ marks }: DrawingOf<"loop">) {
    const wordsFit = useWordsFit();
    return (
        <>
            <Canvas
                height={wordsFit ? 266 : 246}
                shapes={ARROWS.map((arrow, index) => (
                    <Arrow key={index} {...arrow} />
                ))}
            >
                <Placed x={150} y={134}>
                    <Frog pose="low" size={58} />
                </Placed>
                {STOPS.map((stop, index) => {
                    const mark = marks[index];
                    return (
                        mark && (
                            <Fragment key={mark.label}>
                                <Placed {...stop}>
                                    <Disc mark={mark} />
                                </Placed>
                                {wordsFit && (
                                    <Placed {...stop} y={stop.y + 28} by="top">
                                        <Words center mark={mark} />
                                    </Placed>
                                )}
                            </Fragment>
                        )
                    );
                })}
            </Canvas>
            {!wordsFit && <Key marks={marks} />}
        </>
    );
}

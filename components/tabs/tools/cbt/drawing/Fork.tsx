import type { DrawingOf } from "@/domain/cbt/content/drawing";
import { Arrow } from "./Arrow";
import { Canvas, Placed, WIDTH } from "./Canvas";
import { Columns, Disc, Key, useWordsFit, Words } from "./marks";

const MIDDLE = WIDTH / 2;

/** One thing that can go two or three ways. */
export function Fork({ start, marks }: DrawingOf<"fork">) {
    const wordsFit = useWordsFit();
    const branches = marks.map((mark, index) => ({
        mark,
        x: ((index + 0.5) * WIDTH) / marks.length,
    }));
    const arrows = branches.map(({ x }) => {
        const side = Math.sign(x - MIDDLE);
        return (
            <Arrow
                key={x}
                from={{ x: MIDDLE + 34 * side, y: side === 0 ? 62 : 32 }}
                via={{ x, y: side === 0 ? 70 : 38 }}
                to={{ x, y: 88 }}
            />
        );
    });

    return (
        <>
            <Words center mark={start} />
            <Canvas height={150} shapes={arrows}>
                <Placed x={MIDDLE} y={28}>
                    <Disc mark={start} />
                </Placed>
                {branches.map(({ mark, x }) => (
                    <Placed key={x} x={x} y={124}>
                        <Disc mark={mark} />
                    </Placed>
                ))}
            </Canvas>
            {wordsFit ? <Columns marks={marks} /> : <Key marks={marks} />}
        </>
    );
}

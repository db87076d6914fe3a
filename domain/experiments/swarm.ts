export type Point = { x: number; y: number };

const REACH = 4;

/** The places of a honeycomb around a point, nearest first, one step apart and five rows high. */
const NEARBY: Point[] = [-2, -1, 0, 1, 2]
    .flatMap(row =>
        Array.from({ length: 2 * REACH + 1 }, (_, column) => ({
            x: column - REACH + (row % 2) / 2,
            y: (row * Math.sqrt(3)) / 2,
        }))
    )
    .sort((a, b) => Math.hypot(1.2 * a.x, a.y) - Math.hypot(1.2 * b.x, b.y));

/** Places a dot near each position along a line, keeping the dots `step` apart while there is room. */
export function swarm(positions: readonly number[], step: number): Point[] {
    const dots: Point[] = [];
    const isFree = ({ x, y }: Point) =>
        dots.every(dot => Math.hypot(dot.x - x, dot.y - y) > 0.99 * step);
    for (const position of positions) {
        const places = NEARBY.map(({ x, y }) => ({
            x: position + x * step,
            y: y * step,
        }));
        dots.push(places.find(isFree) ?? { x: position, y: 0 });
    }
    return dots;
}

import type { TrendPoint } from "@/domain/insights/trend";

/** The line is not drawn across a gap of more points than this. */
const LONGEST_BRIDGE = 7;

type Place = (point: TrendPoint) => { x: number; y: number };

/**
 * SVG paths: `line` joins neighbouring points, `bridges` cross skipped ones, and
 * `area` fills from the line down to the height `floor`.
 */
export function trendPaths(
    trend: readonly TrendPoint[],
    place: Place,
    floor: number
) {
    const at = (point: TrendPoint) => {
        const { x, y } = place(point);
        return `${x} ${y}`;
    };
    // Level at a peak or a dip, so that the curve never swings past a day.
    const slopes = trend.map((point, position) => {
        const before = trend[position - 1] ?? point;
        const after = trend[position + 1] ?? point;
        const rise =
            (point.level - before.level) / (point.index - before.index);
        const next = (after.level - point.level) / (after.index - point.index);
        return rise * next > 0 ? (2 * rise * next) / (rise + next) : 0;
    });
    const handle = (
        position: number,
        { index, level }: TrendPoint,
        steps: number
    ) =>
        at({
            index: index + steps,
            level: level + steps * (slopes[position] ?? 0),
        });

    let line = "";
    let bridges = "";
    let area = "";
    trend.forEach((end, position) => {
        const start = trend[position - 1];
        if (!start) return;
        const steps = end.index - start.index;
        const curve = `C${handle(position - 1, start, steps / 3)} ${handle(position, end, -steps / 3)} ${at(end)}`;
        if (steps > 1) {
            if (steps <= LONGEST_BRIDGE) bridges += `M${at(start)}${curve}`;
            return;
        }
        line += `M${at(start)}${curve}`;
        const opens = trend[position - 2]?.index !== start.index - 1;
        const closes = trend[position + 1]?.index !== end.index + 1;
        if (opens) area += `M${place(start).x} ${floor}L${at(start)}`;
        area += closes ? `${curve}V${floor}Z` : curve;
    });
    return { line, bridges, area };
}

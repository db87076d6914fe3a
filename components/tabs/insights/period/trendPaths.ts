import type { TrendPoint } from "@/domain/insights/trend";

/** The line is not drawn across a gap of more days than this. */
const LONGEST_BRIDGE = 7;

type Place = (point: TrendPoint) => { x: number; y: number };

/** SVG paths: `line` joins neighbouring days, `bridges` cross skipped ones. */
export function trendPaths(trend: readonly TrendPoint[], place: Place) {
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
        days: number
    ) =>
        at({
            index: index + days,
            level: level + days * (slopes[position] ?? 0),
        });

    let line = "";
    let bridges = "";
    trend.forEach((end, position) => {
        const start = trend[position - 1];
        if (!start) return;
        const days = end.index - start.index;
        const curve = `M${at(start)}C${handle(position - 1, start, days / 3)} ${handle(position, end, -days / 3)} ${at(end)}`;
        if (days === 1) line += curve;
        else if (days <= LONGEST_BRIDGE) bridges += curve;
    });
    return { line, bridges };
}

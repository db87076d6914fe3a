import { MOODS, scoreOf } from "@/domain/entities/moodEntry";
import { type Chart, ticksOf } from "@/domain/insights/chartPoints";
import { capitalise } from "@/domain/text/wording";

/** Room for the moods' names, for the dates, and for a dot at the edge. */
const INSET = { left: 40, bottom: 22, edge: 6 };
/** More dots than this would hide the line. */
const MOST_DOTS = 62;
const [LOWEST, HIGHEST] = [scoreOf("awful"), scoreOf("great")];

export type Plot = Chart;

type Point = { x: number; y: number };

/** Where everything goes in a drawing of this size. The line breaks where there is no check-in. */
export function drawPlot(plot: Plot, width: number, height: number) {
    const [left, right] = [INSET.left + INSET.edge, width - INSET.edge];
    const last = plot.points.length - 1;
    const xAt = (share: number) =>
        left + (right - left) * (last === 0 ? 0.5 : share);
    const yAt = (score: number) =>
        INSET.edge +
        ((HIGHEST - score) / (HIGHEST - LOWEST)) *
            (height - INSET.bottom - INSET.edge);

    const runs: Point[][] = [[]];
    plot.points.forEach(({ average }, index) => {
        if (average === null) runs.push([]);
        else runs.at(-1)!.push({ x: xAt(index / last), y: yAt(average) });
    });
    const levels = MOODS.map(mood => ({
        label: capitalise(mood),
        y: yAt(scoreOf(mood)),
    }));
    const at = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

    return {
        levels,
        grid: levels.map(({ y }) => `M${INSET.left} ${y}H${width}`).join(""),
        line: runs
            .filter(run => run.length > 1)
            .map(run => `M${run.map(at).join("L")}`)
            .join(""),
        dots: runs.filter(run => last < MOST_DOTS || run.length === 1).flat(),
        ticks: ticksOf(plot).map(({ share, label }) => ({
            label,
            x: xAt(share),
            y: height - 3,
            anchor: anchorAt(share),
        })),
    };
}

function anchorAt(share: number): "start" | "middle" | "end" {
    if (share < 0.05) return "start";
    return share > 0.95 ? "end" : "middle";
}

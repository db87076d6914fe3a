import { formatDate, formatDay, formatWeek } from "@/domain/dates/format";
import {
    addDays,
    type DateRange,
    dayCountOf,
    type LocalDate,
    monthOf,
    weekOf,
} from "@/domain/dates/localDate";
import { countLeading } from "@/domain/lists/countLeading";
import { mean } from "@/domain/statistics/mean";
import { averagesOf, type LoggedDay } from "./dayGroup";

/** What one point of the chart stands for. */
export type ChartStep = "day" | "week" | "month";

/** `average` is null for a day without a check-in. */
export type DayAverage = { date: LocalDate; average: number | null };

/** It runs from `date` to `to`, and `days` of those have a check-in. */
export type ChartPoint = DayAverage & { to: LocalDate; days: number };

export type Chart = { step: ChartStep; points: ChartPoint[] };

const MOST_DAYS = 90;
const MOST_DAYS_IN_WEEKS = 2 * 365;
const MOST_TICKS = 5;

const LAST_DAY_OF: Record<ChartStep, (date: LocalDate) => LocalDate> = {
    day: date => date,
    week: date => weekOf(date).to,
    month: date => monthOf(date).to,
};

function stepFor(range: DateRange): ChartStep {
    const length = dayCountOf(range);
    if (length <= MOST_DAYS) return "day";
    return length <= MOST_DAYS_IN_WEEKS ? "week" : "month";
}

/** `days` are those of the range that have a check-in, oldest first. */
export function chartOf(days: readonly LoggedDay[], range: DateRange): Chart {
    const step = stepFor(range);
    const points: ChartPoint[] = [];
    let start = 0;
    for (let date = range.from; date <= range.to;) {
        const stepEnd = LAST_DAY_OF[step](date);
        const to = stepEnd < range.to ? stepEnd : range.to;
        const end = countLeading(days, day => day.localDate <= to);
        const average = mean(averagesOf(days.slice(start, end)));
        points.push({ date, to, average, days: end - start });
        start = end;
        date = addDays(to, 1);
    }
    return { step, points };
}

export function nameOfPoint(
    { date, to }: ChartPoint,
    step: ChartStep,
    today: LocalDate
): string {
    if (step === "month") return formatDate(date, "monthYear");
    return date === to
        ? formatDay(date, today)
        : formatWeek({ from: date, to }, today);
}

/** Labels for the chart's foot. `share` runs from 0 to 1. */
export function ticksOf({ step, points }: Chart) {
    const last = points.length - 1;
    const ticksAt = (
        indexes: number[],
        style: Parameters<typeof formatDate>[1]
    ) =>
        points.flatMap(({ date }, index) =>
            indexes.includes(index)
                ? { share: index / last, label: formatDate(date, style) }
                : []
        );
    if (step === "month") {
        // Each year is named under its middle.
        const julys = points.flatMap(({ date }, index) =>
            date.slice(5, 7) === "07" ? index : []
        );
        const stride = Math.ceil(julys.length / MOST_TICKS);
        return ticksAt(
            julys.reverse().filter((_, place) => place % stride === 0),
            "year"
        );
    }
    if (step === "week")
        return ticksAt(
            [0.1, 0.5, 0.9].map(share => Math.round(share * last)),
            "monthYearShort"
        );
    return points.length === 7
        ? ticksAt([...points.keys()], "weekdayShort")
        : ticksAt([0, Math.floor(last / 2), last], "short");
}

import { addDays, type DateRange, dayCountOf } from "@/domain/dates/localDate";
import { chartOf } from "@/domain/insights/chartPoints";
import { averagesOf, type LoggedDay } from "@/domain/insights/dayGroup";
import {
    describeCommonestDay,
    describeMix,
} from "@/domain/insights/periodWording";
import { formatMood } from "@/domain/mood/formatMood";
import { moodMixOf } from "@/domain/mood/moodMix";
import { mean } from "@/domain/statistics/mean";
import { type Part, partOf } from "@/domain/summary/offer";

const FEWEST_DAYS_IN_A_HALF = 4;

const averageOf = (days: readonly LoggedDay[]) =>
    formatMood(mean(averagesOf(days)) ?? 0);

function describeHalves(days: readonly LoggedDay[], range: DateRange) {
    const middle = addDays(range.from, Math.floor(dayCountOf(range) / 2));
    const first = days.filter(day => day.localDate < middle);
    const second = days.slice(first.length);
    return Math.min(first.length, second.length) < FEWEST_DAYS_IN_A_HALF
        ? ""
        : ` (first half ${averageOf(first)}, second half ${averageOf(second)})`;
}

/** `days` are oldest first. */
export function moodPart(days: readonly LoggedDay[], range: DateRange): Part {
    const part = { key: "mood", label: "Mood" };
    if (days.length === 0)
        return partOf({
            ...part,
            detail: "Says that there are no check-ins",
            section: { opening: "No check-ins on these dates." },
        });
    const period = {
        mix: moodMixOf(averagesOf(days)),
        loggedDays: days.length,
    };
    const plot = chartOf(days, range);
    return partOf({
        ...part,
        detail: "The chart and its averages",
        section: {
            title: `Mood: ${describeCommonestDay(period).toLowerCase()}`,
            plot,
            opening: `${describeMix(period)} Average ${averageOf(days)}${describeHalves(days, range)}.`,
            note: `Each point is a ${plot.step}'s average, from 1 (awful) to 5 (great). A gap has no check-in.`,
        },
    });
}

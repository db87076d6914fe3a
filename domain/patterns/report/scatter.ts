import { type Finding, testedOf } from "@/domain/patterns/finding";
import { clamp } from "@/domain/statistics/clamp";
import { mean } from "@/domain/statistics/mean";
import type { PairedDay } from "./evidence";
import { wordingOf } from "./numberWording";
import type { NumberSubject } from "./subject";

const MAX_TICK_GAPS = 4;
/** More dots than this would hide one another. */
const MOST_DOTS = 730;

/** A number against mood. `share` is the way along the axis, from 0 to 1. */
export function scatterOf(
    subject: NumberSubject,
    finding: Finding,
    allDays: readonly PairedDay[]
) {
    const { unit, formatTick } = wordingOf(subject);
    const tested = testedOf(finding);
    const days = allDays.slice(-MOST_DOTS);
    const values = days.map(({ value }) => value);
    const least = Math.min(...values);
    const most = Math.max(...values);

    const step = unit * roundStep((most - least) / unit / MAX_TICK_GAPS);
    const start = step * Math.floor(least / step);
    const gaps = Math.max(1, Math.ceil((most - start) / step));
    const shareOf = (value: number) => (value - start) / (gaps * step);

    const which =
        days.length < allDays.length
            ? `one of the latest ${days.length} days`
            : "a day";
    const across = finding.lag
        ? `, against your ${subject.phrase} the day before`
        : "";
    return {
        dots: days.map(({ value, mood }) => ({ share: shareOf(value), mood })),
        ticks: Array.from({ length: gaps + 1 }, (_, tick) => ({
            share: tick / gaps,
            label: formatTick(start + tick * step),
        })),
        line: tested
            ? endsOfLine(days, tested.effect, [least, most]).map(
                  ({ value, mood }) => ({ share: shareOf(value), mood })
              )
            : null,
        sentence: `Each dot is ${which}${across}.`,
    };
}

/** The smallest of 1, 2, 5, 10, 20… that is at least this large. */
function roundStep(size: number): number {
    if (size > 5) return 10 * roundStep(size / 10);
    return [1, 2].find(step => step >= size) ?? 5;
}

/** The effect as a line through the average day, stopped at the scale's ends. */
function endsOfLine(days: readonly PairedDay[], slope: number, ends: number[]) {
    const usualValue = mean(days.map(({ value }) => value)) ?? 0;
    const usualMood = mean(days.map(({ mood }) => mood)) ?? 0;
    return ends.map(end => {
        const mood = clamp(usualMood + slope * (end - usualValue), 1, 5);
        return { value: usualValue + (mood - usualMood) / slope, mood };
    });
}

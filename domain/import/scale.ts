import { type Mood, MOODS } from "@/domain/entities/moodEntry";
import { sumOf } from "@/domain/lists/sumOf";
import { moodNearest } from "@/domain/mood/moodScale";
import type { Scale, WrittenMood } from "./diary";
import { fold } from "./text";
import { readMeasure } from "./values/numbers";

type Counted = Pick<WrittenMood, "name" | "count" | "value">;

const scaleOf = (worst: number, best: number): Scale => ({ worst, best });

export const ONE_TO_FIVE = scaleOf(1, 5);
export const ONE_TO_TEN = scaleOf(1, 10);

/** The first that holds a diary's numbers is proposed. */
const USUAL_SCALES = [
    ONE_TO_FIVE,
    ...[1, 4, 5].map(best => scaleOf(0, best)),
    ONE_TO_TEN,
    ...[10, 100].map(best => scaleOf(0, best)),
    ...[1, 2, 3, 4, 5, 10, 50, 100].map(best => scaleOf(-best, best)),
];

/** Proposed only when many numbers run from exactly one end to the other. */
const RARE_SCALES = [
    scaleOf(1, 6),
    scaleOf(0, 6),
    scaleOf(1, 7),
    scaleOf(0, 20),
];
const MANY_NUMBERS = 20;

const NUMBERS_PER_MISTAKE = 50;

/** One number in fifty may be mistyped, or one in all once there are ten. */
const mistakesAmong = (count: number) =>
    count < 10 ? 0 : Math.ceil(count / NUMBERS_PER_MISTAKE);

const MOST_CHOICES = 5;

const BEST_FIRST =
    /\b[01]\W+(?:is )?(?:best|great|excellent)|\b(?:[5-7]|10)\W+(?:is )?(?:worst|awful|terrible)/;

export const endsOf = ({ worst, best }: Scale) => ({
    low: Math.min(worst, best),
    high: Math.max(worst, best),
});

export const reversed = ({ worst, best }: Scale) => scaleOf(best, worst);

/** "1 to 10", whichever end is best, or "7" if both ends are 7. */
export function describeScale(scale: Scale): string {
    const { low, high } = endsOf(scale);
    return (low === high ? `${low}` : `${low} to ${high}`).replaceAll("-", "−");
}

export function isOnScale(value: number | null, scale: Scale): value is number {
    const { low, high } = endsOf(scale);
    return value !== null && value >= low && value <= high;
}

/** Each mood takes a fifth of the scale: two points of ten, or twenty of a hundred. */
export function moodOnScale(value: number, { worst, best }: Scale): Mood {
    return moodNearest(
        Math.ceil((MOODS.length * (value - worst)) / (best - worst))
    );
}

/** The range in a heading such as "Mood (1-10)" or "Energy out of 5". */
export function scaleInHeading(heading: string): Scale | null {
    const text = fold(heading.slice(0, 200))
        .replaceAll("_", " ")
        .replaceAll("−", "-");
    const [, top] = /(?:\/|out of) ?(\d+)/.exec(text) ?? [];
    const [, low = 1, high = top] =
        /((?:\B-)?\d+) ?(?:[-–~]|\.\.+|to|bis|[aà]) ?\+?(\d+)/.exec(text) ?? [];
    return Number(low) < Number(high)
        ? scaleOf(Number(low), Number(high))
        : null;
}

/** From the lowest to the highest of the numbers. Null if there are none. */
export function rangeOf(moods: readonly Counted[]): Scale | null {
    const values = moods
        .flatMap(({ value }) => value ?? [])
        .sort((a, b) => a - b);
    const [low] = values;
    return low === undefined ? null : scaleOf(low, values.at(-1) ?? low);
}

/** The scale that a heading, or a value such as "7/10", states. */
function statedScale(
    numbers: readonly Counted[],
    heading: string
): Scale | null {
    const top = numbers.map(({ name }) => readMeasure(name)?.top).find(Boolean);
    const stated =
        scaleInHeading(heading) ?? (top && top > 1 ? scaleOf(1, top) : null);
    const hasZero = numbers.some(({ value }) => value === 0);
    return stated?.worst === 1 && hasZero ? scaleOf(0, stated.best) : stated;
}

/** The scale that most likely gave these numbers, which run over `range`. */
function likeliestScale(numbers: readonly Counted[], range: Scale): Scale {
    const countAbove = (top: number) =>
        sumOf(numbers, ({ value, count }) => (Number(value) > top ? count : 0));
    const total = countAbove(-Infinity);
    // A rare number above a scale may be a mistake, but one below it is a very bad day.
    const holds = ({ worst, best }: Scale) =>
        worst <= range.worst &&
        countAbove(best) <= mistakesAmong(total) &&
        // In a short diary a lone 77 is a mistake, but a lone 7 is one good day.
        countAbove(best) - countAbove(ONE_TO_TEN.best) <=
            total / NUMBERS_PER_MISTAKE;
    const isFilled = ({ worst, best }: Scale) =>
        total >= MANY_NUMBERS &&
        worst === range.worst &&
        best === range.best &&
        !holds(scaleOf(worst, best - 1));
    return RARE_SCALES.find(isFilled) ?? USUAL_SCALES.find(holds) ?? range;
}

/** Null if the moods hold no numbers that make a scale. */
export function proposeScale(
    moods: readonly Counted[],
    heading = ""
): Scale | null {
    const numbers = moods.filter(({ value }) => value !== null);
    const range = rangeOf(numbers);
    if (!range) return null;
    const scale =
        statedScale(numbers, heading) ?? likeliestScale(numbers, range);
    if (scale.worst === scale.best) return null;
    return BEST_FIRST.test(fold(heading)) ? reversed(scale) : scale;
}

/** What the user can choose from, each with its highest number as the best. */
export function scaleChoices(
    moods: readonly Counted[],
    proposal: Scale
): Scale[] {
    const { low, high } = endsOf(proposal);
    const range = rangeOf(moods) ?? proposal;
    const hasNegatives = low < 0;
    const others = [...USUAL_SCALES, ...RARE_SCALES, range]
        .filter(
            ({ worst, best }) => worst < best && (hasNegatives || worst >= 0)
        )
        .filter(
            ({ worst, best }) =>
                worst <= range.worst && best >= Math.min(range.best, high)
        )
        .sort((a, b) => a.best - b.best || b.worst - a.worst);
    // Starting at 0 or at 1 hardly changes a mood, so each top is offered once.
    return [scaleOf(low, high), ...others]
        .filter(
            (scale, index, all) =>
                all.findIndex(({ best }) => best === scale.best) === index
        )
        .slice(0, MOST_CHOICES)
        .sort((a, b) => a.best - b.best);
}

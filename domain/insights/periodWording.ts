import { formatDate } from "@/domain/dates/format";
import { formatMood, formatSigned } from "@/domain/mood/formatMood";
import { phraseOf } from "@/domain/patterns/report/subject";
import { capitalise, countOf, listOf } from "@/domain/text/wording";
import { isRepeated, type PeriodSummary } from "./period";

/**
 * The change from the period before. If few of that period's days have a check-in,
 * it says how many.
 */
export function describeChange({
    change,
    length,
}: PeriodSummary): string | null {
    if (!change) return null;
    const amount = formatSigned(change.amount);
    const before =
        change.earlierDays < length / 3
            ? countOf(change.earlierDays, "earlier day")
            : `the ${length} before`;
    return amount === formatSigned(0)
        ? `Same as ${before}`
        : `${amount} on ${before}`;
}

export function describeMix({ mix }: PeriodSummary): string {
    const most = Math.max(...mix.map(({ count }) => count));
    const moods = mix
        .filter(({ count }) => count === most)
        .map(({ mood }) => mood);
    const felt = mix.filter(({ count }) => count > 0).length;
    if (felt === 1)
        return `You felt ${listOf(moods)} each time you checked in.`;
    return moods.length === felt
        ? `${capitalise(listOf(moods))} came up equally often.`
        : `You felt ${listOf(moods)} most often.`;
}

export function describeRhythm({ weekdays }: PeriodSummary): string {
    const logged = weekdays.flatMap(({ date, average, days }) =>
        average === null
            ? []
            : {
                  name: formatDate(date, "weekday") + (days > 1 ? "s" : ""),
                  average,
              }
    );
    if (logged.length < 2) return "Your week takes shape here as you check in.";
    const ends = describeEnds(logged, "on");
    return ends ? `${ends}.` : "No one day of the week stands out.";
}

export function describeTagAverages({ tags }: PeriodSummary): string {
    if (tags.length === 0)
        return "Add tags to a check-in to see the mood that comes with each.";
    const ends = describeEnds(
        tags
            .filter(isRepeated)
            .map(({ tag, average }) => ({ name: phraseOf(tag), average })),
        "with"
    );
    return ends ? `${ends}.` : "Your average mood on the days with each tag.";
}

/**
 * Names the items with the highest and lowest averages, unless too many tie once
 * rounded.
 */
function describeEnds(
    items: { name: string; average: number }[],
    preposition: string
): string {
    const averages = items.map(({ average }) => average);
    const describeEnd = (word: string, end: number) => {
        const names = items
            .filter(({ average }) => formatMood(average) === formatMood(end))
            .map(({ name }) => name);
        return names.length <= 2 && names.length < items.length
            ? [`${word} ${preposition} ${listOf(names)}`]
            : [];
    };
    return capitalise(
        [
            ...describeEnd("brightest", Math.max(...averages)),
            ...describeEnd("lowest", Math.min(...averages)),
        ].join(", ")
    );
}

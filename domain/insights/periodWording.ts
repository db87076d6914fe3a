import { formatDate } from "../dates/format";
import { formatMood, formatSigned } from "../mood/formatMood";
import { capitalise, countOf, listOf } from "../text/wording";
import { isRepeated, type Period } from "./period";

export function describeChange(change: number, length: number): string {
    const amount = formatSigned(change);
    return amount === formatSigned(0)
        ? `Same as the ${length} before`
        : `${amount} on the ${length} before`;
}

export function describeMix({ mix }: Period): string {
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

export function describeRhythm({ weekdays, length }: Period): string {
    const ends = extremesOf(
        weekdays.flatMap(({ date, average }) =>
            average === null
                ? []
                : {
                      name:
                          formatDate(date, "weekday") + (length > 7 ? "s" : ""),
                      average,
                  }
        )
    );
    if (ends === "too-few")
        return "Your week takes shape here as you check in.";
    if (ends === "level") return "Your mood was level through the week.";
    return `Brightest on ${ends.highest}, lowest on ${ends.lowest}.`;
}

export function describeTagAverages({ tags }: Period): string {
    if (tags.length === 0)
        return "Add tags to a check-in to see the mood that comes with each.";
    const ends = extremesOf(
        tags
            .filter(isRepeated)
            .map(({ tag, average }) => ({ name: tag.name, average }))
    );
    return typeof ends === "string"
        ? "Your average mood on the days with each tag."
        : `Of the tags you used more than once, ${ends.highest} had the brightest days and ${ends.lowest} the lowest.`;
}

/** Averages that look the same on screen share their place. */
function extremesOf(items: { name: string; average: number }[]) {
    if (items.length < 2) return "too-few";
    const averages = items.map(({ average }) => average);
    const top = formatMood(Math.max(...averages));
    const bottom = formatMood(Math.min(...averages));
    if (top === bottom) return "level";

    const namesAt = (shown: string) =>
        shortList(
            items
                .filter(({ average }) => formatMood(average) === shown)
                .map(({ name }) => name)
        );
    return { highest: namesAt(top), lowest: namesAt(bottom) };
}

/** Up to three names, or two and a count of the rest. */
export function shortList(names: readonly string[]): string {
    return names.length <= 3
        ? listOf(names)
        : listOf([...names.slice(0, 2), countOf(names.length - 2, "other")]);
}

import { formatRelativeDay, formatWeek } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import { datesOf, type Experiment } from "@/domain/entities/experiment";
import { sumOf } from "@/domain/lists/sumOf";
import { formatMood, formatSigned } from "@/domain/mood/formatMood";
import { isGoodDay, tallyOfDays } from "@/domain/mood/goodDays";
import { describeComparison } from "@/domain/patterns/report/comparisonWording";
import { capitalise, countOf } from "@/domain/text/wording";
import type { Habit } from "./offer";
import { PAIRS } from "./plan";
import {
    type Comparison,
    MIN_PAIRS,
    type Pair,
    type Result,
    resultOf,
} from "./verdict";
import { describeToday, wordsFor } from "./wording";

export const averageOn = (pairs: readonly Pair[], side: keyof Pair) =>
    sumOf(pairs, pair => pair[side]) / pairs.length;

function goodDaysOn(pairs: readonly Pair[], side: keyof Pair) {
    const good = pairs.filter(pair => isGoodDay(pair[side]));
    return tallyOfDays(pairs.length, good.length / pairs.length);
}

export const describeAverages = (pairs: readonly Pair[]) =>
    `Your mood averaged ${formatMood(averageOn(pairs, "habit"))}, against ${formatMood(averageOn(pairs, "usual"))}`;

/** Counts good days, unless the count would hide the gap or point against it. */
function describeGap({ pairs, gap }: Comparison): string {
    const these = goodDaysOn(pairs, "habit");
    const others = goodDaysOn(pairs, "usual");
    return gap * (these.count - others.count) > 0
        ? describeComparison({ face: "good", these, others })
        : describeAverages(pairs);
}

export function verdictTitle({ verdict }: Result, tag: Habit): string {
    const days = capitalise(wordsFor(tag).days);
    return {
        brighter: `${days} were brighter`,
        "maybe-brighter": `${days} were maybe brighter`,
        "no-clear-difference": "No clear difference",
        lower: `${days} were lower`,
        "too-few-days": "Too few check-ins to say",
    }[verdict];
}

/** Only "brighter" speaks of a cause, and nothing says that a habit does not work. */
export function verdictMessage(result: Result, tag: Habit): string {
    switch (result.verdict) {
        case "brighter":
            return `${describeGap(result)}. Chance picked the days, so it was probably ${wordsFor(tag).cause}.`;
        case "maybe-brighter":
            return `${describeGap(result)}. But a gap this size could be chance.`;
        case "no-clear-difference":
            return "Experiments often end this way. A modest effect could still be there, so keep the habit if you enjoy it.";
        case "lower":
            return `${describeGap(result)}. It may not have suited these weeks, and now and then chance alone does this.`;
        case "too-few-days":
            return `It takes ${MIN_PAIRS} pairs of days with a check-in on both, and there ${result.pairs.length === 1 ? "was" : "were"} ${result.pairs.length || "none"}. You can try again whenever you like.`;
    }
}

export function describeDone(tag: Habit, doneDays: number): string {
    const { did, days } = wordsFor(tag);
    return doneDays === 0
        ? `No check-in shows that you ${did}`
        : `You ${did} on ${doneDays} of ${PAIRS} ${days}`;
}

export function describePairs({ pairs }: Result): string {
    return `One day of each pair got the habit. ${countOf(pairs.length, "pair")} of ${PAIRS} had a check-in on both days, and only those count.`;
}

export function describeRange({ gap, low, high }: Comparison): string {
    return `It was ${formatSigned(gap)} on the five-point scale. A paired t test puts it between ${formatSigned(low)} and ${formatSigned(high)}, with 90% confidence.`;
}

/** An experiment in a list: how it stands, and when. */
export function summarise(
    experiment: Experiment,
    tag: Habit,
    today: LocalDate
): { outcome: string; when: string } {
    const { plan, moods, since, stoppedOn } = experiment;
    if (moods)
        return {
            outcome: verdictTitle(resultOf(plan, moods), tag),
            when: formatWeek(datesOf(experiment), today),
        };
    if (stoppedOn)
        return {
            outcome: "Stopped, with no verdict",
            when:
                since < stoppedOn
                    ? formatWeek({ from: since, to: stoppedOn }, today)
                    : formatRelativeDay(stoppedOn, today),
        };
    const { title, when } = describeToday(experiment, tag, today);
    return { outcome: title, when };
}

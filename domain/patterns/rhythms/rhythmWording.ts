import { formatDate } from "@/domain/dates/format";
import { addMonths } from "@/domain/dates/localDate";
import { formatMood } from "@/domain/mood/formatMood";
import { countOf, formatCount } from "@/domain/text/wording";
import type { Rhythms } from "./findRhythms";
import type { Evidence, Rhythm } from "./judge";
import { RHYTHM_RULES } from "./rules";
import type { SeasonRhythm } from "./season";
import type { YearRhythm } from "./year";

/** `claim` is null unless the rhythm has passed its test. */
export type RhythmWords = { claim: string | null; detail: string };

type Phrases = {
    needs: string;
    noRhythm: (count: number) => string;
    claim: (isBrighter: boolean) => string;
    /** Follows "31 of 48". */
    agreement: (isBrighter: boolean) => string;
};

const { minWeeks, evening } = RHYTHM_RULES;
const toneOf = (isBrighter: boolean) => (isBrighter ? "brighter" : "harder");

const sizeOf = ({ gap }: Evidence) =>
    `The average difference is ${formatMood(Math.abs(gap))} of a mood point.`;

function wordsFor(rhythm: Rhythm, phrases: Phrases): RhythmWords {
    if (rhythm.status === "needMoreData")
        return { claim: null, detail: `Need more data. ${phrases.needs}` };
    if (rhythm.status === "noClearRhythm")
        return { claim: null, detail: phrases.noRhythm(rhythm.count) };
    const isBrighter = rhythm.gap > 0;
    const share = `${formatCount(rhythm.agree)} of ${formatCount(rhythm.count)}`;
    return {
        claim: phrases.claim(isBrighter),
        detail: `${share} ${phrases.agreement(isBrighter)}. ${sizeOf(rhythm)}`,
    };
}

function describeWeekend(rhythm: Rhythm) {
    return wordsFor(rhythm, {
        needs: `Comparing weekends with weekdays takes ${minWeeks} weeks with both, and you have ${rhythm.count}.`,
        noRhythm: count =>
            `No clear difference between weekends and weekdays, over ${countOf(count, "week")}.`,
        claim: isBrighter => `Your weekends are ${toneOf(isBrighter)}`,
        agreement: isBrighter =>
            `weekends (Saturday and Sunday) were ${toneOf(isBrighter)} than the weekdays around them`,
    });
}

function describeEvening(rhythm: Rhythm) {
    const brighter = (isEvening: boolean) =>
        isEvening ? "evenings" : "mornings";
    return wordsFor(rhythm, {
        needs: `It takes ${evening.minDaysWithBoth} days, in ${minWeeks} different weeks, with a check-in both before noon and after 5 pm.`,
        noRhythm: count =>
            `No clear difference between mornings and evenings, over ${countOf(count, "week")}.`,
        claim: isEvening => `Your ${brighter(isEvening)} are brighter`,
        agreement: isEvening =>
            `weeks had brighter ${brighter(isEvening)} than ${brighter(!isEvening)}`,
    });
}

function describeSeason(rhythm: SeasonRhythm) {
    const months = [0, 2]
        .map(offset => addMonths("2000-01-01", rhythm.firstMonth - 1 + offset))
        .map(date => formatDate(date, "month"))
        .join(" to ");
    return wordsFor(rhythm, {
        needs: "Telling a season from chance takes about two and a half years.",
        noRhythm: () => "No season stands out from one year to the next.",
        claim: isBrighter => `${months} is a ${toneOf(isBrighter)} time`,
        agreement: isBrighter =>
            `years were ${toneOf(isBrighter)} from ${months} than in the months around`,
    });
}

function describeYear(rhythm: YearRhythm) {
    const { lastDay } = rhythm;
    const year = Number(lastDay?.slice(0, 4));
    const [later, earlier] =
        lastDay && lastDay.slice(5, 7) !== "12"
            ? [
                  `The year to ${formatDate(lastDay, "monthYear")}`,
                  "the year before",
              ]
            : [String(year), String(year - 1)];
    return wordsFor(rhythm, {
        needs: "Each January, two full years are compared month by month.",
        noRhythm: () => `${later} was not clearly different from ${earlier}.`,
        claim: isBrighter =>
            `${later} was ${toneOf(isBrighter)} than ${earlier}`,
        agreement: isBrighter =>
            `months were ${toneOf(isBrighter)} than the same month a year earlier`,
    });
}

export function describeRhythms(rhythms: Rhythms) {
    return {
        weekend: describeWeekend(rhythms.weekend),
        evening: describeEvening(rhythms.evening),
        season: describeSeason(rhythms.season),
        year: describeYear(rhythms.year),
    };
}

const REPEATING = ["weekend", "evening", "season"] as const;

/** The rhythms that repeat, in one short sentence: the first that was found, or why there is none. */
export function leadingRhythm(rhythms: Rhythms): string {
    const words = describeRhythms(rhythms);
    const claim = REPEATING.map(name => words[name].claim).find(Boolean);
    const isEarly = REPEATING.every(
        name => rhythms[name].status === "needMoreData"
    );
    return (
        claim ??
        (isEarly ? "Too early to tell a rhythm" : "No clear rhythm so far")
    );
}

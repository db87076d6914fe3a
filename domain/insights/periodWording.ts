import { type Mood, MOODS } from "@/domain/entities/moodEntry";
import { describeChange, formatMood } from "@/domain/mood/formatMood";
import { type MoodMix, totalOf } from "@/domain/mood/moodMix";
import { isHardMood } from "@/domain/mood/moodScale";
import { countOf } from "@/domain/text/wording";
import { compareGroups, doCountsAgree, goodInTen } from "./dayGroup";
import type { PeriodSummary } from "./period";
import { PERIOD_NAMES } from "./periodLength";
import { describeShare } from "./share";
import type { YearsStory } from "./years";

/** What the chart opens with. `basis` gives the days behind it, where `detail` does not. */
export type PeriodAnswer = { title: string; detail: string; basis?: string };

const GOOD_MOODS: Mood[] = ["great", "good"];
const HARD_MOODS = MOODS.filter(isHardMood);

const daysWith = (moods: readonly Mood[], mix: MoodMix) =>
    totalOf(mix.filter(({ mood }) => moods.includes(mood)));

/** A tie goes to the earlier kind, so that hard days are never passed over. */
const KINDS_OF_DAY: { word: string; moods: Mood[] }[] = [
    { word: "hard", moods: HARD_MOODS },
    { word: "good", moods: GOOD_MOODS },
    { word: "okay", moods: ["okay"] },
];

type CountedDays = Pick<PeriodSummary, "mix" | "loggedDays">;

export function describeCommonestDay({ mix, loggedDays }: CountedDays): string {
    const { word, days } = KINDS_OF_DAY.map(({ word, moods }) => ({
        word,
        days: daysWith(moods, mix),
    })).reduce((most, each) => (each.days > most.days ? each : most));
    if (loggedDays === 1) return `One day, and it was ${word}`;
    return `${describeShare({ some: days, all: loggedDays })} ${days === 1 ? "was" : "were"} ${word}`;
}

function describeYears({ title, one, other }: YearsStory): PeriodAnswer {
    if (!doCountsAgree(one, other))
        return { title, detail: compareGroups(one, other) };
    return {
        title,
        detail: `Good on ${countOf(goodInTen(one), "day")} in 10 in ${one.name}, against ${goodInTen(other)} in ${other.name}.`,
        basis: `From ${one.days} days in ${one.name} and ${other.days} in ${other.name}.`,
    };
}

/** For a period with a check-in. Without `showsChange` it tells nothing of earlier days. */
export function describePeriod(
    period: PeriodSummary,
    showsChange: boolean
): PeriodAnswer {
    const { years, average, before, length } = period;
    if (years) return describeYears(years);
    const title = describeCommonestDay(period);
    const detail = `Average ${formatMood(average ?? 0)}`;
    const name = PERIOD_NAMES[length].before;
    if (!showsChange || average === null || !before || !name)
        return { title, detail };
    const isWhole = before.days === length;
    const change = describeChange(average, { ...before, name, isWhole });
    return { title, detail: `${detail} · ${change}` };
}

export function describeMix({ mix, loggedDays }: CountedDays): string {
    const good = describeShare({
        some: daysWith(GOOD_MOODS, mix),
        all: loggedDays,
    });
    return `Great or good on ${good}, low or awful on ${daysWith(HARD_MOODS, mix) || "none"}.`;
}

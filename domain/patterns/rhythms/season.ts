import type { LocalDate } from "@/domain/dates/localDate";
import { groupBy } from "@/domain/lists/groupBy";
import { sumOf } from "@/domain/lists/sumOf";
import { mean, squaresAboutMean } from "@/domain/statistics/mean";
import { chanceOf } from "@/domain/statistics/studentT";
import { judge, type Rhythm } from "./judge";
import { levelOf, type RhythmDay } from "./rhythmDays";
import { RHYTHM_RULES } from "./rules";

const { minDays, minYears, minFreedom, minAgreement } = RHYTHM_RULES.season;

/** The month that each season starts in. Seasons go by their months, which holds in both hemispheres. */
const FIRST_MONTHS = [12, 3, 6, 9] as const;

export type SeasonRhythm = Rhythm & { firstMonth: number };

/** Counts seasons from the year 0, so that December to February is a multiple of four. */
export function seasonNumber(date: LocalDate): number {
    const months = 12 * Number(date.slice(0, 4)) + Number(date.slice(5, 7));
    return Math.floor(months / 3);
}

type Levels = Map<number, number | null>;

/** A season against the one before, the one after, and the opposite season on either side. */
function liftOf(season: number, levels: Levels): number[] {
    const at = (offset: number) => levels.get(season + offset) ?? null;
    const [own, before, after] = [at(0), at(-1), at(1)];
    const opposite = mean([at(-2), at(2)].filter(level => level !== null));
    if (own === null || before === null || after === null || opposite === null)
        return [];
    return [own - (before + after + opposite) / 3];
}

const strengthOf = (rhythm: Rhythm) =>
    rhythm.status === "needMoreData" ? -1 : rhythm.t;

/** The season that stands out most clearly from the rest of the year around it. */
export function seasonRhythm(days: readonly RhythmDay[]): SeasonRhythm {
    const levels: Levels = new Map();
    for (const [season, its] of groupBy(days, day =>
        seasonNumber(day.localDate)
    ))
        levels.set(season, levelOf(its, minDays));
    const seasons = FIRST_MONTHS.map((firstMonth, place) => ({
        firstMonth,
        lifts: [...levels.keys()]
            .filter(season => season % FIRST_MONTHS.length === place)
            .flatMap(season => liftOf(season, levels)),
    }));

    // The noise is how much a season differs from year to year, pooled over all four.
    const freedom = sumOf(seasons, ({ lifts }) =>
        Math.max(0, lifts.length - 1)
    );
    const squares = sumOf(seasons, ({ lifts }) => squaresAboutMean(lifts));
    const results = seasons.map(({ firstMonth, lifts }) => ({
        firstMonth,
        ...judge(lifts, {
            hasEnough: lifts.length >= minYears && freedom >= minFreedom,
            deviation: Math.sqrt(squares / freedom),
            // Four seasons are four chances of a fluke.
            isClear: ({ t, agree, count }) =>
                agree >= minAgreement * count &&
                seasons.length * chanceOf(t, freedom) <= RHYTHM_RULES.maxP,
        }),
    }));
    const clear = results.filter(({ status }) => status === "rhythm");
    return (clear.length > 0 ? clear : results).reduce((best, each) =>
        strengthOf(each) > strengthOf(best) ? each : best
    );
}

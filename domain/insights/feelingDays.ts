import {
    addMonths,
    type DateRange,
    type LocalDate,
    monthOf,
} from "@/domain/dates/localDate";
import { formatDate } from "@/domain/dates/format";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { isStrong } from "@/domain/feelings/intensity";
import { groupBy } from "@/domain/lists/groupBy";
import { firstSpellings } from "@/domain/text/names";
import { PERIOD_NAMES, type PeriodLength } from "./periodLength";

export type FeltCheckIn = Pick<
    MoodEntry,
    "localDate" | "intensity" | "feelings" | "tagIds"
>;

/**
 * A day on which a feeling was named. Other days are left out of every count: they
 * say nothing of what was felt, and imported ones often could not have a feeling.
 */
export type FeelingDay = {
    localDate: LocalDate;
    feelings: string[];
    /** Those on a check-in that has an intensity, which an imported one may not. */
    rated: string[];
    strong: string[];
    tagIds: string[];
};

export type FeelingCount = {
    word: string;
    days: number;
    ratedDays: number;
    strongDays: number;
};

/** Some days, and what they are called. */
export type Stretch = { name: string; days: FeelingDay[] };

export type Feelings = {
    period: Stretch;
    /** The most frequent first. */
    counts: FeelingCount[];
    /** The two stretches that show a change. Null unless both have a feeling. */
    change: { later: Stretch; earlier: Stretch } | null;
};

/** Gives one spelling to words that differ only by letter case, working each out once. */
function oneSpelling() {
    const spell = firstSpellings();
    const known = new Map<string, string>();
    return (word: string) => {
        const spelling = known.get(word) ?? spell(word);
        known.set(word, spelling);
        return spelling;
    };
}

function toFeelingDays(all: readonly FeltCheckIn[]): FeelingDay[] {
    const spell = oneSpelling();
    const wordsOn = (checkIns: readonly FeltCheckIn[]) => [
        ...new Set(checkIns.flatMap(each => each.feelings).map(spell)),
    ];
    return [...groupBy(all, each => each.localDate)]
        .map(([localDate, checkIns]) => ({
            localDate,
            feelings: wordsOn(checkIns),
            rated: wordsOn(checkIns.filter(each => each.intensity !== null)),
            strong: wordsOn(checkIns.filter(each => isStrong(each.intensity))),
            tagIds: [...new Set(checkIns.flatMap(each => each.tagIds))],
        }))
        .filter(day => day.feelings.length > 0);
}

function countFeelings(days: readonly FeelingDay[]): FeelingCount[] {
    const counts = new Map<string, FeelingCount>();
    for (const { feelings, rated, strong } of days)
        for (const word of feelings) {
            const count = counts.get(word) ?? {
                word,
                days: 0,
                ratedDays: 0,
                strongDays: 0,
            };
            count.days++;
            if (rated.includes(word)) count.ratedDays++;
            if (strong.includes(word)) count.strongDays++;
            counts.set(word, count);
        }
    return [...counts.values()].sort(
        (a, b) => b.days - a.days || (a.word < b.word ? -1 : 1)
    );
}

/** All has no period before it, so it is cut in two at the month of its middle day. */
function halvesOf(days: readonly FeelingDay[]) {
    const middle = days[Math.floor(days.length / 2)];
    if (!middle) return null;
    const { from } = monthOf(middle.localDate);
    return {
        from,
        later: `from ${formatDate(from, "monthYear")}`,
        earlier: `up to ${formatDate(addMonths(from, -1), "monthYear")}`,
    };
}

/** `checkIns` are those of the range and of the period before it, oldest first. */
export function summariseFeelings(
    checkIns: readonly FeltCheckIn[],
    length: PeriodLength,
    range: DateRange
): Feelings {
    const known = toFeelingDays(checkIns);
    const days = known.filter(day => day.localDate >= range.from);
    const { during, before } = PERIOD_NAMES[length];
    const cut = before
        ? { from: range.from, later: during, earlier: before }
        : halvesOf(days);
    const change = cut && {
        later: {
            name: cut.later,
            days: known.filter(day => day.localDate >= cut.from),
        },
        earlier: {
            name: cut.earlier,
            days: known.filter(day => day.localDate < cut.from),
        },
    };
    const canCompare = change?.later.days.length && change.earlier.days.length;
    return {
        period: { name: during, days },
        counts: countFeelings(days),
        change: canCompare ? change : null,
    };
}

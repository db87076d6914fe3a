import { yearIn } from "@/domain/dates/localDate";
import { groupBy } from "@/domain/lists/groupBy";
import { shownChange } from "@/domain/mood/formatMood";
import {
    averagesOf,
    type DayGroup,
    endsOf,
    type FilledGroup,
    groupOf,
    type LoggedDay,
    withDays,
} from "./dayGroup";

/** A year with fewer days says more about its season than about the year. */
export const MIN_DAYS_IN_YEAR = 120;
/** The least difference between two years that is told, in mood points. */
const MIN_GAP = 0.2;
const YEARS_FOR_A_COURSE = 3;
/** A rise with dips in it needs this share of all pairs of years to be in order. */
const MIN_PAIRS_IN_ORDER = 0.75;

/** What the years come to, and the two that show it. */
export type YearsStory = {
    title: string;
    one: FilledGroup;
    other: FilledGroup;
};

/** Each calendar year that has a check-in. `days` are oldest first. */
export function yearsOf(days: readonly LoggedDay[]): DayGroup[] {
    return [...groupBy(days, day => yearIn(day.localDate))].map(([year, its]) =>
        groupOf(year, averagesOf(its))
    );
}

/** The share of all pairs of years in which the later one lies in this direction. */
function shareInOrder(years: readonly FilledGroup[], direction: number) {
    const pairs = years.flatMap((year, place) =>
        years.slice(place + 1).map(later => later.average - year.average)
    );
    return pairs.filter(gap => gap * direction > 0).length / pairs.length;
}

const areApart = (one: FilledGroup, other: FilledGroup) =>
    Math.abs(shownChange(one.average, other.average)) > MIN_GAP - 0.01;

/** Null until two years have enough days to be compared. */
export function yearsStoryOf(all: readonly DayGroup[]): YearsStory | null {
    const years = withDays(all, MIN_DAYS_IN_YEAR);
    const [first, last] = [years[0], years.at(-1)];
    if (!first || !last || first === last) return null;
    const overAll = (title: string) => ({ title, one: last, other: first });

    if (years.length >= YEARS_FOR_A_COURSE && areApart(last, first)) {
        const direction = Math.sign(last.average - first.average);
        const inOrder = shareInOrder(years, direction);
        if (direction > 0 && inOrder === 1)
            return overAll("Your mood has risen year by year");
        if (inOrder >= MIN_PAIRS_IN_ORDER)
            return overAll(
                direction > 0
                    ? "Your mood has risen over the years"
                    : "Your later years have been harder"
            );
    }
    const ends = endsOf(years);
    if (!ends || !areApart(ends.highest, ends.lowest))
        return overAll("Your years have been much alike");
    const { highest, lowest } = ends;
    const isTied = years.some(
        year =>
            year !== highest && shownChange(year.average, highest.average) === 0
    );
    return {
        title:
            isTied || years.length < YEARS_FOR_A_COURSE
                ? `${highest.name} was brighter than ${lowest.name}`
                : `${highest.name} was your brightest year`,
        one: highest,
        other: lowest,
    };
}

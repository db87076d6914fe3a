import { type LocalDate, yearOf } from "@/domain/dates/localDate";
import { countLeading } from "@/domain/lists/countLeading";
import type { RhythmDay } from "./rhythmDays";
import { seasonNumber, seasonRhythm } from "./season";
import { daysWithBoth, eveningRhythm, weekendRhythm } from "./weekly";
import { yearRhythm } from "./year";

export type Rhythms = ReturnType<typeof findRhythms>;

/**
 * Tests the four rhythms. Every new look is another chance of a fluke, so the
 * slow ones see only the seasons and the years that have ended by `today`.
 */
export function findRhythms(days: readonly RhythmDay[], today: LocalDate) {
    const daysWhile = (hasEnded: (date: LocalDate) => boolean) =>
        days.slice(
            0,
            countLeading(days, day => hasEnded(day.localDate))
        );
    return {
        weekend: weekendRhythm(days),
        evening: eveningRhythm(daysWithBoth(days)),
        season: seasonRhythm(
            daysWhile(date => seasonNumber(date) < seasonNumber(today))
        ),
        year: yearRhythm(daysWhile(date => date < yearOf(today).from)),
    };
}

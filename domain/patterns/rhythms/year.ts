import type { LocalDate } from "@/domain/dates/localDate";
import { groupBy } from "@/domain/lists/groupBy";
import { judge, type Rhythm } from "./judge";
import { differenceOf, levelOf, type RhythmDay } from "./rhythmDays";
import { RHYTHM_RULES } from "./rules";

const { minDaysInMonth, minMonths, minT, minGap } = RHYTHM_RULES.year;
const MONTHS = 12;
const DAYS_PER_YEAR = 365;

/** `lastDay` ends the later of the two years. It is null if there are no days. */
export type YearRhythm = Rhythm & { lastDay: LocalDate | null };

/**
 * Twelfths of a year, counted back from the last check-in, each minus the same
 * twelfth a year before, so that the seasons cancel.
 */
export function yearRhythm(days: readonly RhythmDay[]): YearRhythm {
    const last = days.at(-1);
    const months = groupBy(days, ({ day }) =>
        Math.floor((((last?.day ?? day) - day) * MONTHS) / DAYS_PER_YEAR)
    );
    const level = (ago: number) => levelOf(months.get(ago), minDaysInMonth);
    const changes = Array.from({ length: MONTHS }, (_, ago) =>
        differenceOf(level(ago), level(ago + MONTHS))
    ).flat();
    return {
        lastDay: last?.localDate ?? null,
        ...judge(changes, {
            hasEnough: changes.length >= minMonths,
            isClear: ({ t, gap }) => t >= minT && Math.abs(gap) >= minGap,
        }),
    };
}

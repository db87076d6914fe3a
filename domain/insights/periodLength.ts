import {
    addDays,
    type DateRange,
    daysBetween,
    lastDays,
    type LocalDate,
} from "@/domain/dates/localDate";

/** In days, or every check-in. */
export const PERIOD_LENGTHS = [7, 30, 90, 365, "all"] as const;
export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

/** The one chart that is free. */
export const BASIC_PERIOD = 7;

type Names = {
    /** On its button. */
    short: string;
    spoken: string;
    /** These two follow "in" or "over". */
    during: string;
    before: string | null;
};

const namesOfDays = (days: number): Names => ({
    short: String(days),
    spoken: `${days} days`,
    during: `the last ${days} days`,
    before: `the ${days} days before`,
});

export const PERIOD_NAMES: Record<PeriodLength, Names> = {
    7: namesOfDays(7),
    30: namesOfDays(30),
    90: namesOfDays(90),
    365: {
        short: "Year",
        spoken: "Year",
        during: "the last year",
        before: "the year before",
    },
    all: {
        short: "All",
        spoken: "All",
        during: "all your check-ins",
        before: null,
    },
};

/** `journal` runs from the first check-in to the last. All is never shorter than a week. */
export function rangeOf(
    length: PeriodLength,
    today: LocalDate,
    journal: DateRange
): DateRange {
    if (length !== "all") return lastDays(length, today);
    return daysBetween(journal.from, journal.to) < BASIC_PERIOD
        ? lastDays(BASIC_PERIOD, journal.to)
        : journal;
}

/** The range with the period before it, which All does not have. */
export function withPeriodBefore(
    range: DateRange,
    length: PeriodLength
): DateRange {
    return length === "all"
        ? range
        : { ...range, from: addDays(range.from, -length) };
}

/**
 * The period that Insights opens on. It is 30 days, or 7 if all the check-ins are
 * that recent, or longer if that is what it takes to show any.
 */
export function openingLength(
    journal: DateRange,
    today: LocalDate
): PeriodLength {
    if (daysBetween(journal.from, today) < 7) return 7;
    const quietDays = daysBetween(journal.to, today);
    if (quietDays < 30) return 30;
    return quietDays < 90 ? 90 : "all";
}

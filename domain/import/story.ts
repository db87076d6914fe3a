import { type DateRange, dayCountOf, yearIn } from "@/domain/dates/localDate";
import { commonest } from "@/domain/lists/countEach";
import type { DayMood } from "@/domain/mood/moodScale";
import { streakOn } from "@/domain/streak/streak";

const DAYS_PER_MONTH = 365 / 12;

/** What the last screen of an import tells of someone's check-ins. */
export type Story = {
    span: DateRange;
    /** How long the span is, in years or months. Null if it is under two months. */
    length: { count: number; one: "year" | "month" } | null;
    days: DayMood[];
    longestStreak: number;
    /** Those that have a check-in, oldest first. */
    years: string[];
    fullestYear: string;
};

function lengthOf(span: DateRange): Story["length"] {
    const months = Math.round(dayCountOf(span) / DAYS_PER_MONTH);
    if (months >= 24) return { count: Math.floor(months / 12), one: "year" };
    return months >= 2 ? { count: months, one: "month" } : null;
}

/** Takes the days that have a check-in, oldest first. */
export function storyOf(span: DateRange, days: DayMood[]): Story {
    const dates = days.map(day => day.localDate);
    const years = dates.map(yearIn);
    return {
        span,
        length: lengthOf(span),
        days,
        longestStreak: streakOn(dates, span.to).best,
        years: [...new Set(years)],
        fullestYear: commonest(years) ?? yearIn(span.to),
    };
}

import { dailyValuesOf } from "@/domain/amounts/dailyAmounts";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Amount } from "@/domain/entities/amount";
import type { HealthDaily } from "@/domain/entities/healthDaily";
import type { MoodEntry } from "@/domain/entities/moodEntry";

export type ScoredCheckIn = Pick<
    MoodEntry,
    "localDate" | "moodScore" | "tagIds"
>;

/** One of the user's amounts, with at most one value a day. A day without one is unknown. */
export type DailyNumber = {
    id: string;
    archived?: boolean;
    values: readonly { localDate: LocalDate; value: number }[];
};

/** What patterns are found in. Records may come in any order. */
export type PatternInput = {
    entries: readonly ScoredCheckIn[];
    health?: readonly (Partial<HealthDaily> & { localDate: LocalDate })[];
    /** Days before both `since` and a tag's first use are not paired with it. */
    tags: readonly { id: string; archived?: boolean; since?: LocalDate }[];
    numbers?: readonly DailyNumber[];
};

/** Amounts as `numbers`. Each keeps its name and unit, for the report's words. */
export function withDailyValues(
    amounts: readonly Amount[],
    checkIns: readonly Pick<MoodEntry, "localDate" | "amounts">[]
): (Amount & DailyNumber)[] {
    return amounts.map(amount => ({
        ...amount,
        values: Array.from(
            dailyValuesOf(amount, checkIns),
            ([localDate, value]) => ({ localDate, value })
        ),
    }));
}

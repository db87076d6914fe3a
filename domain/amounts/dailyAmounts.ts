import type { LocalDate } from "@/domain/dates/localDate";
import type { Amount } from "@/domain/entities/amount";
import type { MoodEntry } from "@/domain/entities/moodEntry";

/** Enough digits for any typed number, and too few for 0.1 + 0.2 to show its error. */
const SIGNIFICANT_DIGITS = 12;

/**
 * An amount's value on each day that has one: the day's check-ins added up or
 * averaged. A day on which it was left blank is absent, and never 0.
 */
export function dailyValuesOf(
    { id, perDay }: Pick<Amount, "id" | "perDay">,
    checkIns: readonly Pick<MoodEntry, "localDate" | "amounts">[]
): Map<LocalDate, number> {
    const totals = new Map<LocalDate, { sum: number; count: number }>();
    for (const { localDate, amounts } of checkIns) {
        const value = amounts[id];
        if (typeof value !== "number") continue;
        const { sum = 0, count = 0 } = totals.get(localDate) ?? {};
        totals.set(localDate, { sum: sum + value, count: count + 1 });
    }
    return new Map(
        Array.from(totals, ([date, { sum, count }]) => {
            const value = perDay === "sum" ? sum : sum / count;
            return [
                date,
                count === 1
                    ? value
                    : Number(value.toPrecision(SIGNIFICANT_DIGITS)),
            ];
        })
    );
}

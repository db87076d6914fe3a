import { dailyValuesOf } from "@/domain/amounts/dailyAmounts";
import {
    dayNumber,
    fromDayNumber,
    type LocalDate,
} from "@/domain/dates/localDate";
import type { ActivityTag } from "@/domain/entities/activityTag";
import type { Amount } from "@/domain/entities/amount";
import { HEALTH_VALUES, type HealthDaily } from "@/domain/entities/healthDaily";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { eachFeelingOnce } from "@/domain/feelings/feelingChoice";
import { withBackDatedDays } from "@/domain/patterns/backDating";
import { toDailyTable, valuesOf } from "@/domain/patterns/dailyTable";
import { nameKey } from "@/domain/text/names";
import type { Column, Sheet } from "./sheet";

export type DailySource = {
    /** Oldest first. */
    entries: Omit<MoodEntry, "note">[];
    tags: ActivityTag[];
    amounts: Amount[];
    /** Null when health data was left out. */
    health: HealthDaily[] | null;
};

/** `row` is its place among the days with a check-in, if it is one. */
type Day = { date: LocalDate; row: number | undefined };

const LONGEST_FILLED_GAP = 366;

/**
 * The dates in order with the days between, so that the row above is always
 * the day before. A gap of over a year is shortened to one empty day.
 */
function calendarOver(dates: LocalDate[]): LocalDate[] {
    const days = [...new Set(dates)].sort().map(dayNumber);
    return days.flatMap((day, index) => {
        const gap = (days[index + 1] ?? day + 1) - day;
        const length = gap > LONGEST_FILLED_GAP ? 2 : gap;
        return Array.from({ length }, (_, offset) =>
            fromDayNumber(day + offset)
        );
    });
}

/** A tag may be called "steps", or share its name with an archived one. */
function withDistinctNames<Row>(columns: Column<Row>[]): Column<Row>[] {
    const taken = new Set<string>();
    return columns.map(column => {
        let { name } = column;
        for (let copy = 2; taken.has(nameKey(name)); copy++)
            name = `${column.name} (${copy})`;
        taken.add(nameKey(name));
        return { ...column, name };
    });
}

function feelingsByDate(entries: DailySource["entries"]) {
    const byDate = new Map<LocalDate, string[]>();
    for (const { localDate, feelings } of entries)
        if (feelings.length > 0)
            byDate.set(
                localDate,
                eachFeelingOnce([...(byDate.get(localDate) ?? []), ...feelings])
            );
    return byDate;
}

const byDay = (
    name: string,
    values: ReadonlyMap<LocalDate, unknown>
): Column<Day> => ({ name, of: ({ date }) => values.get(date) });

/** One row a day, from the very table that patterns are found in. */
export function dailySheet({
    entries,
    tags,
    amounts,
    health,
}: DailySource): Sheet<Day> {
    const table = toDailyTable({
        entries,
        tags: withBackDatedDays(tags, entries),
    });
    const rowByDate = new Map(table.dates.map((date, row) => [date, row]));
    const healthByDate = new Map(health?.map(day => [day.localDate, day]));
    const tagNames = new Map(tags.map(tag => [tag.id, tag.name]));

    const onCheckInDays = (name: string, values: readonly number[]) => ({
        name,
        of({ row }: Day) {
            const value = row === undefined ? null : values[row];
            return Number.isNaN(value) ? null : value;
        },
    });

    return {
        rows: calendarOver([...table.dates, ...healthByDate.keys()]).map(
            date => ({ date, row: rowByDate.get(date) })
        ),
        columns: withDistinctNames<Day>([
            { name: "localDate", of: day => day.date },
            onCheckInDays("avgMood", table.mood),
            ...(health ? HEALTH_VALUES : []).map(name => ({
                name,
                of: ({ date }: Day) => healthByDate.get(date)?.[name],
            })),
            ...table.factors.map(tag =>
                onCheckInDays(
                    tagNames.get(tag.id) ?? tag.id,
                    valuesOf(tag, table.dates.length)
                )
            ),
            ...amounts.map(amount =>
                byDay(
                    amount.unit
                        ? `${amount.name} (${amount.unit})`
                        : amount.name,
                    dailyValuesOf(amount, entries)
                )
            ),
            byDay("feelings", feelingsByDate(entries)),
        ]),
    };
}

import { dayNumber, type LocalDate } from "@/domain/dates/localDate";
import { HEALTH_VALUES } from "@/domain/entities/healthDaily";
import { countLeading } from "@/domain/lists/countLeading";
import { type Series, UNKNOWN } from "@/domain/statistics/series";
import type { DailyNumber, PatternInput, ScoredCheckIn } from "./patternInput";

/** Most tags are on few days, so a tag lists its rows instead of its values. */
export type TagFactor = {
    kind: "tag";
    id: string;
    archived: boolean;
    rows: number[];
    /** The tag could not be chosen in earlier rows. */
    firstRow: number;
};

/** A health value, or one of the user's amounts. */
type NumberFactor = {
    kind: "health" | "amount";
    id: string;
    archived: boolean;
    values: Series;
};

/** Something that mood may go with. */
export type Factor = TagFactor | NumberFactor;

/** One row for each day with a check-in, oldest first. */
export type DailyTable = {
    dates: LocalDate[];
    /** The dates as day numbers. */
    days: Series;
    /** The average of the day's check-ins. */
    mood: Series;
    hasAnyTag: boolean[];
    /** Tags, then health values, then amounts. */
    factors: Factor[];
};

export function toDailyTable(input: PatternInput): DailyTable {
    const rowsByTag = new Map(input.tags.map(tag => [tag.id, [] as number[]]));
    const rows: DayTotals[] = [];
    let day: DayTotals | undefined;

    for (const entry of oldestFirst(input.entries)) {
        if (day?.date !== entry.localDate) {
            day = { date: entry.localDate, score: 0, count: 0, tagged: false };
            rows.push(day);
        }
        day.score += entry.moodScore;
        day.count++;
        const row = rows.length - 1;
        for (const tagId of entry.tagIds) {
            const tagRows = rowsByTag.get(tagId);
            if (!tagRows) continue;
            if (tagRows[tagRows.length - 1] !== row) tagRows.push(row);
            day.tagged = true;
        }
    }

    const dates = rows.map(({ date }) => date);
    return {
        dates,
        days: dates.map(dayNumber),
        mood: rows.map(({ score, count }) => score / count),
        hasAnyTag: rows.map(({ tagged }) => tagged),
        factors: [
            ...input.tags.map(tag =>
                tagFactor(tag, rowsByTag.get(tag.id) ?? [], dates)
            ),
            ...healthFactors(input.health ?? [], dates),
            ...(input.numbers ?? []).map(each => amountFactor(each, dates)),
        ],
    };
}

/** A factor's value in each of the table's rows: 1 or 0 for a tag. */
export function valuesOf(factor: Factor, rowCount: number): Series {
    if (factor.kind !== "tag") return factor.values;
    const values = new Array<number>(rowCount)
        .fill(UNKNOWN)
        .fill(0, factor.firstRow);
    for (const row of factor.rows) values[row] = 1;
    return values;
}

type DayTotals = {
    date: LocalDate;
    score: number;
    count: number;
    tagged: boolean;
};

/** Hermes is no quicker at sorting a sorted list, so that case is skipped. */
function oldestFirst(entries: readonly ScoredCheckIn[]) {
    const isSorted = entries.every(
        (entry, index) =>
            index === 0 || entries[index - 1]!.localDate <= entry.localDate
    );
    if (isSorted) return entries;
    return [...entries].sort(({ localDate: a }, { localDate: b }) =>
        a === b ? 0 : a < b ? -1 : 1
    );
}

function tagFactor(
    { id, archived = false, since = "" }: PatternInput["tags"][number],
    rows: number[],
    dates: LocalDate[]
): TagFactor {
    const rowsBefore = countLeading(dates, date => date < since);
    const firstRow = Math.min(rowsBefore, rows[0] ?? Infinity);
    return { kind: "tag", id, archived, rows, firstRow };
}

function healthFactors(
    health: NonNullable<PatternInput["health"]>,
    dates: LocalDate[]
): NumberFactor[] {
    if (health.length === 0) return [];
    const byDate = new Map(health.map(day => [day.localDate, day]));
    const readings = dates.map(date => byDate.get(date));
    return HEALTH_VALUES.map(id => ({
        kind: "health",
        id,
        archived: false,
        values: readings.map(reading => reading?.[id] ?? UNKNOWN),
    }));
}

function amountFactor(
    { id, archived = false, values }: DailyNumber,
    dates: LocalDate[]
): NumberFactor {
    const byDate = new Map(values.map(day => [day.localDate, day.value]));
    return {
        kind: "amount",
        id,
        archived,
        values: dates.map(date => byDate.get(date) ?? UNKNOWN),
    };
}

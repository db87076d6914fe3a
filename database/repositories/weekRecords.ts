import { and, count, eq, not, type SQL, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { isAmong } from "@/database/isAmong";
import {
    cbtProgress,
    journalEntries,
    moodEntries,
    toolSessions,
} from "@/database/schema/records";
import { eachDay, type LocalDate, weekOf } from "@/domain/dates/localDate";
import { sumOf } from "@/domain/lists/sumOf";
import type { ReportDay, WeekRecords } from "@/domain/reports/week";
import { isInProgramme } from "./cbtProgress";

/** The tables that a report is worked out from. */
export const REPORT_SOURCES = [
    moodEntries,
    journalEntries,
    toolSessions,
    cbtProgress,
];

async function readDays(db: Queries, dates: readonly LocalDate[]) {
    const { localDate, moodScore, tagIds } = moodEntries;
    const rows = await db
        .select({
            localDate,
            average: sql<number>`avg(${moodScore})`,
            count: count(),
            tagIds: sql`json_group_array(json(${tagIds}))`.mapWith(lists => [
                ...new Set((JSON.parse(lists) as string[][]).flat()),
            ]),
        })
        .from(moodEntries)
        .where(isAmong(localDate, dates))
        .groupBy(localDate);
    return new Map<LocalDate, ReportDay>(rows.map(day => [day.localDate, day]));
}

/** Gives a function that counts the table's rows on any of the days that were read. */
async function readCounts(
    db: Queries,
    table: typeof journalEntries | typeof toolSessions | typeof cbtProgress,
    dates: readonly LocalDate[],
    only?: SQL
) {
    const rows = await db
        .select({ date: table.localDate, total: count() })
        .from(table)
        .where(and(isAmong(table.localDate, dates), only))
        .groupBy(table.localDate);
    const totals = new Map(rows.map(row => [row.date, row.total]));
    return (days: readonly LocalDate[]) =>
        sumOf(days, day => totals.get(day) ?? 0);
}

/** Only the days with a check-in of each of these weeks, in the order given. */
export async function readWeekDays(
    db: Queries,
    mondays: readonly LocalDate[]
): Promise<ReportDay[][]> {
    const weeks = mondays.map(monday => eachDay(weekOf(monday)));
    const days = await readDays(db, weeks.flat());
    return weeks.map(dates => dates.flatMap(date => days.get(date) ?? []));
}

/** The records of each of these weeks, in the order given. No other week is read. */
export async function readWeekRecords(
    db: Queries,
    mondays: readonly LocalDate[]
): Promise<WeekRecords[]> {
    const weeks = mondays.map(weekStart => ({
        weekStart,
        dates: eachDay(weekOf(weekStart)),
    }));
    const all = weeks.flatMap(week => week.dates);
    const readCompleted = (which: SQL) =>
        readCounts(
            db,
            cbtProgress,
            all,
            and(eq(cbtProgress.status, "completed"), which)
        );
    const [days, entriesOn, toolsOn, sessionsOn, exercisesOn] =
        await Promise.all([
            readWeekDays(db, mondays),
            readCounts(db, journalEntries, all),
            readCounts(db, toolSessions, all),
            readCompleted(isInProgramme),
            readCompleted(not(isInProgramme)),
        ]);
    return weeks.map(({ weekStart, dates }, index) => ({
        weekStart,
        days: days[index] ?? [],
        journalCount: entriesOn(dates),
        toolCount: toolsOn(dates) + exercisesOn(dates),
        cbtCompleted: sessionsOn(dates),
    }));
}

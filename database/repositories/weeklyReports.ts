import { desc, eq, gt, gte, lt } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { insertMany } from "@/database/insertMany";
import { isAmong } from "@/database/isAmong";
import type { Page } from "@/database/page";
import { weeklyReports } from "@/database/schema/records";
import type { LocalDate } from "@/domain/dates/localDate";
import type { WeeklyReport } from "@/domain/entities/weeklyReport";

const { weekStart } = weeklyReports;
const reportsIn = (db: Queries) => db.select().from(weeklyReports);

export async function findReport(
    db: Queries,
    monday: LocalDate
): Promise<WeeklyReport | null> {
    const [row] = await reportsIn(db).where(eq(weekStart, monday));
    return row ?? null;
}

/** The nearest report on either side, however many weeks away. */
export async function findNeighbours(db: Queries, monday: LocalDate) {
    const [[earlier], [later]] = await Promise.all([
        reportsIn(db)
            .where(lt(weekStart, monday))
            .orderBy(desc(weekStart))
            .limit(1),
        reportsIn(db).where(gt(weekStart, monday)).orderBy(weekStart).limit(1),
    ]);
    return { earlier: earlier ?? null, later: later ?? null };
}

/** Newest first. */
export function listReports(
    db: Queries,
    { limit, offset }: Page
): Promise<WeeklyReport[]> {
    return reportsIn(db)
        .orderBy(desc(weekStart))
        .limit(limit)
        .offset(offset)
        .all();
}

export function listReportsFrom(
    db: Queries,
    monday: LocalDate
): Promise<WeeklyReport[]> {
    return reportsIn(db).where(gte(weekStart, monday)).all();
}

export function insertReports(
    tx: Queries,
    reports: readonly WeeklyReport[]
): Promise<void> {
    return insertMany(tx, weeklyReports, reports);
}

export async function deleteReports(
    db: Queries,
    reports: readonly WeeklyReport[]
): Promise<void> {
    if (reports.length === 0) return;
    const mondays = reports.map(report => report.weekStart);
    await db.delete(weeklyReports).where(isAmong(weekStart, mondays));
}

export async function countReports(db: Queries): Promise<number> {
    return db.$count(weeklyReports);
}

import { between, count, desc, eq, lte, max, min, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { moodEntries } from "@/database/schema/records";
import type { RecentCheckIn } from "@/domain/checkIn/checkInForm";
import type { DateRange, LocalDate } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import type { DayMood } from "@/domain/mood/moodScale";
import { checkInDraft } from "./checkInDrafts";
import { forgetReplacedNote } from "./pastImports";

const { id, localDate, localTime, createdAt, moodScore, tagIds } = moodEntries;
const NEWEST_FIRST = [
    desc(localDate),
    desc(localTime),
    desc(createdAt),
    desc(sql`rowid`),
];

export async function findCheckIn(
    db: Queries,
    checkInId: string
): Promise<MoodEntry | null> {
    const [row] = await db.select().from(moodEntries).where(eq(id, checkInId));
    return row ?? null;
}

/** Newest first. */
export function listLatestCheckIns(
    db: Queries,
    today: LocalDate,
    limit: number
): Promise<MoodEntry[]> {
    return db
        .select()
        .from(moodEntries)
        .where(lte(localDate, today))
        .orderBy(...NEWEST_FIRST)
        .limit(limit)
        .all();
}

export async function findLatestCheckIn(
    db: Queries,
    today: LocalDate
): Promise<MoodEntry | null> {
    const [row] = await listLatestCheckIns(db, today, 1);
    return row ?? null;
}

export async function findFirstCheckInDate(
    db: Queries
): Promise<LocalDate | null> {
    const [row] = await db
        .select({ date: min(moodEntries.localDate) })
        .from(moodEntries);
    return row?.date ?? null;
}

/** From the first day with a check-in to the last; null when there is none. */
export async function readCheckInSpan(db: Queries): Promise<DateRange | null> {
    // These are two queries, because SQLite finds a lone min or max with one step
    // in the index.
    const from = await findFirstCheckInDate(db);
    const [last] = await db.select({ date: max(localDate) }).from(moodEntries);
    return from && last?.date ? { from, to: last.date } : null;
}

/** Newest first. */
export function listCheckIns(
    db: Queries,
    { from, to }: DateRange
): Promise<MoodEntry[]> {
    return db
        .select()
        .from(moodEntries)
        .where(between(localDate, from, to))
        .orderBy(...NEWEST_FIRST)
        .all();
}

/** The days in the range that have a check-in, oldest first. */
export function listDayMoods(
    db: Queries,
    { from, to }: DateRange
): Promise<DayMood[]> {
    return db
        .select({
            localDate,
            average: sql<number>`avg(${moodScore})`,
            count: count(),
        })
        .from(moodEntries)
        .where(between(localDate, from, to))
        .groupBy(localDate)
        .orderBy(localDate)
        .all();
}

/** The tags on each of the latest check-ins. */
export async function listRecentTagIds(
    db: Queries,
    limit: number
): Promise<string[]> {
    const rows = await db
        .select({ tagIds })
        .from(moodEntries)
        .orderBy(desc(localDate))
        .limit(limit);
    return rows.flatMap(row => row.tagIds);
}

/** Habits change, and the form must open as fast after ten years as on day one. */
const RECENT_CHECK_INS = 200;

/** What the form learns its usual feelings and values from, newest first. */
export function listRecentCheckIns(db: Queries): Promise<RecentCheckIn[]> {
    const { mood, feelings, amounts } = moodEntries;
    return db
        .select({ mood, feelings, amounts })
        .from(moodEntries)
        .orderBy(desc(localDate), desc(localTime))
        .limit(RECENT_CHECK_INS)
        .all();
}

/** Saving the same check-in twice leaves one. */
export async function putCheckIn(
    db: Queries,
    checkIn: MoodEntry
): Promise<void> {
    await db
        .insert(moodEntries)
        .values(checkIn)
        .onConflictDoUpdate({ target: id, set: checkIn });
}

/** Its unsaved changes go with it. */
export function deleteCheckIn(db: Queries, checkInId: string): Promise<void> {
    return db.transaction(async tx => {
        await tx.delete(moodEntries).where(eq(id, checkInId));
        await checkInDraft(checkInId).clear(tx);
        await forgetReplacedNote(tx, checkInId);
    });
}

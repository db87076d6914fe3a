import {
    and,
    asc,
    between,
    desc,
    eq,
    gte,
    max,
    ne,
    notInArray,
    type SQL,
    sql,
} from "drizzle-orm";
import type { Queries } from "@/database/database";
import { cbtProgress } from "@/database/schema/records";
import type { Answers } from "@/domain/cbt/answers";
import type { SessionKey } from "@/domain/cbt/content/programme";
import {
    type DiaryNight,
    nightSchema,
    SLEEP_DIARY,
    type Sleepiness,
} from "@/domain/cbt/sleep/night";
import { STANDING_SESSION_ID, standingIdOf } from "@/domain/cbt/standing";
import type { DateRange, LocalDate } from "@/domain/dates/localDate";
import type { CbtProgress } from "@/domain/entities/cbtProgress";

const {
    id,
    programId,
    sessionId,
    attempt,
    answers,
    status,
    localDate,
    completedAt,
} = cbtProgress;
const isFinished = eq(status, "completed");
const isUnfinished = ne(status, "completed");

const ofSession = (key: SessionKey) =>
    and(eq(programId, key.programId), eq(sessionId, key.sessionId));

async function findFirst(
    db: Queries,
    where: SQL | undefined,
    order: SQL[] = [],
    skip = 0
): Promise<CbtProgress | null> {
    const [row] = await db
        .select()
        .from(cbtProgress)
        .where(where)
        .orderBy(...order)
        .limit(1)
        .offset(skip);
    return row ?? null;
}

export function findProgress(db: Queries, recordId: string) {
    return findFirst(db, eq(id, recordId));
}

/** An import can bring a second one. They are taken up in order. */
export function findUnfinishedAttempt(db: Queries, key: SessionKey) {
    return findFirst(db, and(ofSession(key), isUnfinished), [
        asc(attempt),
        asc(id),
    ]);
}

/** The one finished last, after skipping so many. One under way comes after them all. */
export function findLatestAttempt(db: Queries, key: SessionKey, skip = 0) {
    return findFirst(
        db,
        ofSession(key),
        [desc(completedAt), desc(attempt), desc(id)],
        skip
    );
}

export function findLastFinished(db: Queries, programme: string) {
    return findFirst(db, and(eq(programId, programme), isFinished), [
        desc(completedAt),
    ]);
}

export async function countAttempts(
    db: Queries,
    key: SessionKey
): Promise<number> {
    return db.$count(cbtProgress, ofSession(key));
}

/** At any session, even one that only an import knows. */
export async function hasAttempts(
    db: Queries,
    programme: string
): Promise<boolean> {
    const ongoing = [STANDING_SESSION_ID, SLEEP_DIARY.sessionId];
    const where = and(eq(programId, programme), notInArray(sessionId, ongoing));
    return (await findFirst(db, where)) !== null;
}

export async function nextAttemptNumber(
    db: Queries,
    key: SessionKey
): Promise<number> {
    const [row] = await db
        .select({ latest: max(attempt) })
        .from(cbtProgress)
        .where(ofSession(key));
    return (row?.latest ?? 0) + 1;
}

export async function readStandingAnswers(
    db: Queries,
    programme: string
): Promise<Answers> {
    return (await findProgress(db, standingIdOf(programme)))?.answers ?? {};
}

/** Oldest first. */
export async function listNights(
    db: Queries,
    { from, to }: DateRange
): Promise<DiaryNight[]> {
    const rows = await db
        .select({ morning: localDate, answers })
        .from(cbtProgress)
        .where(and(ofSession(SLEEP_DIARY), between(localDate, from, to)))
        .orderBy(localDate);
    return rows.map(row => ({
        morning: row.morning,
        night: nightSchema.parse(row.answers),
    }));
}

export async function hasDozedOffSince(
    db: Queries,
    day: LocalDate
): Promise<boolean> {
    const dozedOff = eq(
        sql`json_extract(${answers}, '$.sleepiness')`,
        "dozed-off" satisfies Sleepiness
    );
    const where = and(ofSession(SLEEP_DIARY), gte(localDate, day), dozedOff);
    return (await findFirst(db, where)) !== null;
}

export async function putProgress(
    db: Queries,
    record: CbtProgress
): Promise<void> {
    await db
        .insert(cbtProgress)
        .values(record)
        .onConflictDoUpdate({ target: id, set: record });
}

export async function deleteProgress(
    db: Queries,
    recordId: string
): Promise<void> {
    await db.delete(cbtProgress).where(eq(id, recordId));
}

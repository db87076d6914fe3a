import { and, asc, between, desc, eq, max, ne, type SQL } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { cbtProgress } from "@/database/schema/records";
import type { Answers } from "@/domain/cbt/answers";
import { EXERCISES_ID } from "@/domain/cbt/content/exercises";
import type { SessionKey } from "@/domain/cbt/content/programme";
import { STANDING_SESSION_ID, standingIdOf } from "@/domain/cbt/standing";
import type { DateRange } from "@/domain/dates/localDate";
import type { CbtProgress } from "@/domain/entities/cbtProgress";

const { id, programId, sessionId, attempt, status, completedAt } = cbtProgress;
const isFinished = eq(status, "completed");
const isUnfinished = ne(status, "completed");
export const isInProgramme = ne(programId, EXERCISES_ID);
const LATEST_FIRST = [desc(completedAt), desc(attempt), desc(id)];

export const ofSession = (key: SessionKey) =>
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

/**
 * After an import there can be several. The one with the lowest attempt number
 * comes first.
 */
export function findUnfinishedAttempt(db: Queries, key: SessionKey) {
    return findFirst(db, and(ofSession(key), isUnfinished), [
        asc(attempt),
        asc(id),
    ]);
}

/**
 * The attempt that was finished last, or `skip` places before that. Unfinished
 * attempts come after all finished ones.
 */
export function findLatestAttempt(db: Queries, key: SessionKey, skip = 0) {
    return findFirst(db, ofSession(key), LATEST_FIRST, skip);
}

/** In the order that `findLatestAttempt` uses. */
export async function listAttemptIds(
    db: Queries,
    key: SessionKey
): Promise<string[]> {
    const rows = await db
        .select({ id })
        .from(cbtProgress)
        .where(ofSession(key))
        .orderBy(...LATEST_FIRST);
    return rows.map(row => row.id);
}

export function findLastFinished(db: Queries, programme: string) {
    return findFirst(db, and(eq(programId, programme), isFinished), [
        desc(completedAt),
    ]);
}

/** In any programme. An exercise is in none. */
export function findLastFinishedWithin(db: Queries, { from, to }: DateRange) {
    const isWithin = between(cbtProgress.localDate, from, to);
    return findFirst(db, and(isWithin, isFinished, isInProgramme), [
        desc(completedAt),
    ]);
}

export async function countAttempts(
    db: Queries,
    key: SessionKey
): Promise<number> {
    return db.$count(cbtProgress, ofSession(key));
}

/**
 * Whether the programme has any attempt, even an imported one at a session that
 * this release lacks.
 */
export async function hasAttempts(
    db: Queries,
    programme: string,
    exceptId = ""
): Promise<boolean> {
    const where = and(
        eq(programId, programme),
        ne(sessionId, STANDING_SESSION_ID),
        ne(id, exceptId)
    );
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

/** A programme's attempts and its standing answers. */
export async function listProgress(
    db: Queries,
    programme: string
): Promise<CbtProgress[]> {
    return db.select().from(cbtProgress).where(eq(programId, programme));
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

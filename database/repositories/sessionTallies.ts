import { and, count, eq, exists, inArray, max, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { cbtProgress } from "@/database/schema/records";
import { listProgrammes, programmeOf } from "@/domain/cbt/content/catalogue";
import type { SessionTally } from "@/domain/cbt/progress";
import type { LocalDate } from "@/domain/dates/localDate";

const { programId, sessionId, status, localDate } = cbtProgress;
const isFinished = eq(status, "completed");

/** The sessions that have been begun. Each takes a few looks at an index, however often it was done. */
export async function listSessionTallies(db: Queries): Promise<SessionTally[]> {
    const keys = listProgrammes().flatMap(({ id, sessions }) =>
        sessions.map(session => [id, session.id])
    );
    const key = {
        programId: sql<string>`value ->> 0`,
        sessionId: sql<string>`value ->> 1`,
    };
    const ofKey = and(
        eq(programId, key.programId),
        eq(sessionId, key.sessionId)
    );
    const lastFinished = db
        .select({ day: max(localDate) })
        .from(cbtProgress)
        .where(and(ofKey, isFinished));
    const unfinished = db
        .select({ status })
        .from(cbtProgress)
        .where(and(ofKey, inArray(status, ["not_started", "in_progress"])));

    const tallies = await db
        .select({
            ...key,
            lastFinishedOn: sql<LocalDate | null>`${lastFinished}`,
            isUnderWay: exists(unfinished).mapWith(Boolean),
        })
        .from(sql`json_each(${JSON.stringify(keys)})`);
    return tallies.filter(tally => tally.lastFinishedOn || tally.isUnderWay);
}

/** How often each of a programme's sessions was finished, by its id. */
export async function countFinishes(
    db: Queries,
    programme: string
): Promise<Record<string, number>> {
    const rows = await db
        .select({ sessionId, times: count() })
        .from(cbtProgress)
        .where(
            and(
                eq(programId, programme),
                inArray(
                    sessionId,
                    programmeOf(programme).sessions.map(({ id }) => id)
                ),
                isFinished
            )
        )
        .groupBy(sessionId);
    return Object.fromEntries(rows.map(row => [row.sessionId, row.times]));
}

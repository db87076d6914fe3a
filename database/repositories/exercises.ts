import { and, between, desc, eq, gte, ne, or, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import type { Page } from "@/database/page";
import { cbtProgress } from "@/database/schema/records";
import { walksDays } from "@/database/walksDays";
import {
    type ExerciseId,
    exerciseKey,
    IN_PROGRAMMES,
} from "@/domain/cbt/content/exercises";
import {
    type ThoughtRecord,
    thoughtRecordOf,
} from "@/domain/cbt/exerciseRecords";
import type { DateRange, LocalDate } from "@/domain/dates/localDate";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { ofSession } from "./cbtProgress";

const { id, answers, status, localDate, updatedAt } = cbtProgress;
const NEWEST_FIRST = [desc(localDate), desc(updatedAt), desc(id)];
const MAIN_QUESTION = { untangle: "thought", "worry-log": "worry" };

/** A programme's session counts once its thought or worry is written. */
export const holds = (exercise: ExerciseId) =>
    or(
        ofSession(exerciseKey(exercise)),
        and(
            or(...IN_PROGRAMMES[exercise].map(ofSession)),
            sql`trim(${answers} ->> ${MAIN_QUESTION[exercise]}) <> ''`
        )
    );

/** Finished or not, from Tools or a programme. Newest first. */
export async function listExerciseAttempts(
    db: Queries,
    exercise: ExerciseId,
    { limit, offset }: Page
): Promise<CbtProgress[]> {
    return (
        db
            .select()
            .from(cbtProgress)
            // The plus keeps SQLite off the indexes that hold every year's attempts.
            .where(and(walksDays(localDate), sql`+(${holds(exercise)})`))
            .orderBy(...NEWEST_FIRST)
            .limit(limit)
            .offset(offset)
    );
}

export async function hasExerciseAttempts(
    db: Queries,
    exercise: ExerciseId
): Promise<boolean> {
    const found = await db
        .select({ id })
        .from(cbtProgress)
        .where(holds(exercise))
        .limit(1);
    return found.length > 0;
}

/** The newest attempt that was begun in Tools on or after this day, and not finished. */
export async function findWaitingAttempt(
    db: Queries,
    exercise: ExerciseId,
    since: LocalDate
): Promise<CbtProgress | null> {
    const [attempt] = await db
        .select()
        .from(cbtProgress)
        .where(
            and(
                ofSession(exerciseKey(exercise)),
                ne(status, "completed"),
                gte(localDate, since)
            )
        )
        .orderBy(...NEWEST_FIRST)
        .limit(1);
    return attempt ?? null;
}

/** The finished thought records of these days or of all time, from Untangle and the programmes. Newest first. */
export async function listThoughtRecords(
    db: Queries,
    days?: DateRange
): Promise<ThoughtRecord[]> {
    const attempts = await db
        .select()
        .from(cbtProgress)
        .where(
            and(
                holds("untangle"),
                eq(status, "completed"),
                days && between(localDate, days.from, days.to)
            )
        )
        .orderBy(...NEWEST_FIRST);
    return attempts.flatMap(attempt => thoughtRecordOf(attempt) ?? []);
}

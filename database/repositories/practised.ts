import { and, between, eq, isNotNull, ne, type SQL } from "drizzle-orm";
import type { Queries } from "@/database/database";
import {
    cbtProgress,
    moodEntries,
    sleepNights,
    toolSessions,
} from "@/database/schema/records";
import type { ExerciseId } from "@/domain/cbt/content/exercises";
import type { Practised, PracticeTool } from "@/domain/cbt/weeksPractice";
import type { DateRange } from "@/domain/dates/localDate";
import { holds } from "./exercises";

/** The uses of a practice's tool on these days, oldest first, without the session that set it. It reads no writing. */
export async function listPractised(
    db: Queries,
    tool: PracticeTool,
    { from, to }: DateRange,
    sessionAttemptId: string
): Promise<Practised[]> {
    function calmingTools(where?: SQL) {
        const { localDate, completedAt, kind } = toolSessions;
        return db
            .select({ localDate, at: completedAt, kind })
            .from(toolSessions)
            .where(and(between(localDate, from, to), where))
            .orderBy(localDate, completedAt);
    }

    function edited(
        table: typeof sleepNights | typeof moodEntries,
        where?: SQL
    ) {
        const { localDate, updatedAt } = table;
        return db
            .select({ localDate, at: updatedAt })
            .from(table)
            .where(and(between(localDate, from, to), where))
            .orderBy(localDate, updatedAt);
    }

    async function exercises(exercise: ExerciseId) {
        const { id, localDate, completedAt } = cbtProgress;
        const rows = await db
            .select({ localDate, at: completedAt })
            .from(cbtProgress)
            .where(
                and(
                    between(localDate, from, to),
                    holds(exercise),
                    ne(id, sessionAttemptId)
                )
            )
            .orderBy(localDate, completedAt);
        return rows.flatMap(({ localDate: day, at }) =>
            day && at ? { localDate: day, at } : []
        );
    }

    switch (tool) {
        case "breathing":
            return calmingTools(ne(toolSessions.kind, "grounding"));
        case "grounding":
            return calmingTools(eq(toolSessions.kind, "grounding"));
        case "breathing-or-grounding":
            return calmingTools();
        case "sleep-diary":
            return edited(sleepNights);
        case "check-in-note":
            return edited(moodEntries, isNotNull(moodEntries.note));
        default:
            return exercises(tool);
    }
}

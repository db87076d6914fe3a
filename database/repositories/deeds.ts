import {
    and,
    between,
    eq,
    inArray,
    lte,
    max,
    type SQL,
    sql,
} from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Queries } from "@/database/database";
import { checkInRuns } from "@/database/schema/internal";
import {
    cbtProgress,
    journalEntries,
    moodEntries,
    toolSessions,
} from "@/database/schema/records";
import { lastDays, type LocalDate, weekOf } from "@/domain/dates/localDate";
import { BREAK_DAYS } from "@/domain/pond/arrivals";
import type { WeekSoFar } from "@/domain/pond/noticed";
import { BREATHING_KINDS } from "@/domain/tools/breathing";
import { awaitAll } from "@/domain/work/awaitAll";
import { isInProgramme } from "./cbtProgress";
import { holds } from "./exercises";

/** It may stop counting once it has `enough`. */
type Counter = (
    db: Queries,
    until: { enough: number; today: LocalDate }
) => Promise<number>;

const { firstDay, lastDay } = checkInRuns;
const isBreathing = inArray(toolSessions.kind, BREATHING_KINDS);
const isGrounding = eq(toolSessions.kind, "grounding");
const isCompleted = eq(cbtProgress.status, "completed");
const isUntangled = () => and(holds("untangle"), isCompleted);

/** Adds up `worth`, which must be at least 1 in each matching row, so `enough` rows are all that it reads. */
function adding(
    table: SQLiteTable,
    matches?: (today: LocalDate) => SQL | undefined,
    worth: (today: LocalDate) => SQL = () => sql`1`
): Counter {
    return async (db, { enough, today }) => {
        const rows = db
            .select({ worth: worth(today).as("worth") })
            .from(table)
            .where(matches?.(today))
            .limit(enough)
            .as("deeds");
        const [sum] = await db
            .select({ total: sql<number>`total(${rows.worth})` })
            .from(rows);
        return sum?.total ?? 0;
    };
}

export const DEED_COUNTERS = {
    checkInDays: adding(
        checkInRuns,
        today => lte(firstDay, today),
        today =>
            sql`julianday(min(${lastDay}, ${today})) - julianday(${firstDay}) + 1`
    ),
    returns: adding(
        checkInRuns,
        today => sql`${firstDay} <= ${today} and julianday(${firstDay}) - julianday((
            select earlier.last_day from ${checkInRuns} as earlier
            where earlier.first_day < ${checkInRuns}.first_day
            order by earlier.first_day desc limit 1
        )) > ${BREAK_DAYS}`
    ),
    feelings: adding(
        moodEntries,
        () => sql`${moodEntries.feelings} <> '[]'`,
        () => sql`json_array_length(${moodEntries.feelings})`
    ),
    entries: adding(journalEntries),
    breathingSeconds: adding(
        toolSessions,
        () => isBreathing,
        () => sql`max(1, ${toolSessions.durationSec})`
    ),
    groundings: adding(toolSessions, () => isGrounding),
    tools: adding(toolSessions),
    thoughts: adding(cbtProgress, isUntangled),
    cbtSessions: adding(cbtProgress, () => and(isInProgramme, isCompleted)),
};

export function readWeekSoFar(
    db: Queries,
    today: LocalDate
): Promise<WeekSoFar> {
    const monday = weekOf(today).from;
    const { from } = lastDays(7, today);
    async function tally(
        table: typeof toolSessions | typeof journalEntries | typeof cbtProgress,
        only?: SQL
    ) {
        const [row] = await db
            .select({
                count: sql<number>`count(*) filter (where ${table.localDate} >= ${monday})`,
                lastOn: max(table.localDate),
            })
            .from(table)
            .where(and(between(table.localDate, from, today), only));
        return row ?? { count: 0, lastOn: null };
    }
    return awaitAll({
        breathing: tally(toolSessions, isBreathing),
        grounding: tally(toolSessions, isGrounding),
        // The plus keeps SQLite on the index of days, and off those that hold every year's attempts.
        thoughts: tally(cbtProgress, sql`+(${isUntangled()})`),
        entries: tally(journalEntries),
    });
}

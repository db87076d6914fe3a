import { and, count, isNotNull, ne, or, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { insertMany } from "@/database/insertMany";
import { isAmong } from "@/database/isAmong";
import { safetyPlanLines } from "@/database/schema/records";
import type { LocalDate } from "@/domain/dates/localDate";
import {
    NO_WORDS,
    type SafetyPlanLine,
} from "@/domain/entities/safetyPlanLine";
import type { PlanDay } from "@/domain/safetyPlan/plan";

const { id, text, phone, position, localDate, createdAt } = safetyPlanLines;
const isInPlan = or(ne(text, ""), isNotNull(phone));

export async function listPlanLines(db: Queries): Promise<SafetyPlanLine[]> {
    return db
        .select()
        .from(safetyPlanLines)
        .where(isInPlan)
        .orderBy(position, createdAt, id);
}

export async function hasSafetyPlan(db: Queries): Promise<boolean> {
    return (await db.$count(safetyPlanLines, isInPlan)) > 0;
}

export async function removeAllPlanLines(db: Queries): Promise<void> {
    await db.update(safetyPlanLines).set(NO_WORDS);
}

/** Lines that were removed earlier stay as they are. */
export async function replacePlanLines(
    tx: Queries,
    lines: SafetyPlanLine[]
): Promise<void> {
    await tx.delete(safetyPlanLines).where(isInPlan);
    await insertMany(tx, safetyPlanLines, lines);
}

/** Those of these days on which some of the plan was written. */
export async function listPlanDays(
    db: Queries,
    dates: readonly LocalDate[]
): Promise<PlanDay[]> {
    return db
        .select({
            localDate,
            // SQLite takes it from the row that has the minimum.
            localTime: safetyPlanLines.localTime,
            createdAt: sql<string>`min(${createdAt})`,
            lineCount: count(),
        })
        .from(safetyPlanLines)
        .where(and(isAmong(localDate, dates), isInPlan))
        .groupBy(localDate);
}

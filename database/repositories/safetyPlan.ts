import { count, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { insertMany } from "@/database/insertMany";
import { isAmong } from "@/database/isAmong";
import { safetyPlanLines } from "@/database/schema/records";
import type { LocalDate } from "@/domain/dates/localDate";
import type { SafetyPlanLine } from "@/domain/entities/safetyPlanLine";
import type { PlanDay } from "@/domain/safetyPlan/plan";

const { id, position, localDate, createdAt } = safetyPlanLines;

export async function listPlanLines(db: Queries): Promise<SafetyPlanLine[]> {
    return db.select().from(safetyPlanLines).orderBy(position, createdAt, id);
}

export async function hasSafetyPlan(db: Queries): Promise<boolean> {
    return (await db.$count(safetyPlanLines)) > 0;
}

export async function deletePlanLines(db: Queries): Promise<void> {
    await db.delete(safetyPlanLines);
}

export async function replacePlanLines(
    tx: Queries,
    lines: SafetyPlanLine[]
): Promise<void> {
    await deletePlanLines(tx);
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
            createdAt: sql<string>`min(${createdAt})`,
            lineCount: count(),
        })
        .from(safetyPlanLines)
        .where(isAmong(localDate, dates))
        .groupBy(localDate);
}

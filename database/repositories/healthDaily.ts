import { between, count, getTableColumns, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { insertMany } from "@/database/insertMany";
import { isAmong } from "@/database/isAmong";
import { readPacked } from "@/database/readPacked";
import { healthDaily } from "@/database/schema/records";
import type { DateRange } from "@/domain/dates/localDate";
import {
    hasHealthValue,
    type HealthDaily,
} from "@/domain/entities/healthDaily";

const { localDate, steps, sleepMinutes, restingHr } = healthDaily;

/** Oldest first. Without a range, every day. */
export function listHealthDays(
    db: Queries,
    range?: DateRange
): Promise<HealthDaily[]> {
    const isWanted = range && between(localDate, range.from, range.to);
    return readPacked<HealthDaily>(
        db,
        getTableColumns(healthDaily),
        sql`${healthDaily} where ${isWanted ?? sql`true`}`
    );
}

/** How many days are stored, and how many of them have each value. */
export async function countHealthDays(db: Queries) {
    const [row] = await db
        .select({
            days: count(),
            steps: count(steps),
            sleepMinutes: count(sleepMinutes),
            restingHr: count(restingHr),
        })
        .from(healthDaily);
    return row ?? { days: 0, steps: 0, sleepMinutes: 0, restingHr: 0 };
}

/** Replaces these days, and leaves no row for an empty one. Call it inside a transaction. */
export async function putHealthDays(
    tx: Queries,
    days: readonly HealthDaily[]
): Promise<void> {
    if (days.length === 0) return;
    const dates = days.map(day => day.localDate);
    await tx.delete(healthDaily).where(isAmong(localDate, dates));
    await insertMany(tx, healthDaily, days.filter(hasHealthValue));
}

export async function deleteHealthDays(db: Queries): Promise<void> {
    await db.delete(healthDaily);
}

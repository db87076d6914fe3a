import { between, desc, eq, max } from "drizzle-orm";
import type { Queries } from "@/database/database";
import type { Page } from "@/database/page";
import { sleepNights } from "@/database/schema/records";
import type { DateRange, LocalDate } from "@/domain/dates/localDate";
import type { SleepNight } from "@/domain/entities/sleepNight";

const { localDate, sleepiness } = sleepNights;

/** Oldest first. */
export async function listNights(
    db: Queries,
    { from, to }: DateRange
): Promise<SleepNight[]> {
    return db
        .select()
        .from(sleepNights)
        .where(between(localDate, from, to))
        .orderBy(localDate);
}

export async function listNewestNights(
    db: Queries,
    { limit, offset }: Page
): Promise<SleepNight[]> {
    return db
        .select()
        .from(sleepNights)
        .orderBy(desc(localDate))
        .limit(limit)
        .offset(offset);
}

export async function findLastDozedOffDay(
    db: Queries
): Promise<LocalDate | null> {
    const [row] = await db
        .select({ day: max(localDate) })
        .from(sleepNights)
        .where(eq(sleepiness, "dozed-off"));
    return row?.day ?? null;
}

export async function putNight(db: Queries, night: SleepNight): Promise<void> {
    await db
        .insert(sleepNights)
        .values(night)
        .onConflictDoUpdate({ target: localDate, set: night });
}

export async function deleteNight(
    db: Queries,
    morning: LocalDate
): Promise<void> {
    await db.delete(sleepNights).where(eq(localDate, morning));
}

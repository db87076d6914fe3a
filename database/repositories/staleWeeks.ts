import { lt } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { staleWeeks } from "@/database/schema/internal";
import type { LocalDate } from "@/domain/dates/localDate";

/** The Mondays of the weeks whose reports are out of date, oldest first. */
export async function listStaleWeeks(
    db: Queries,
    before: LocalDate
): Promise<LocalDate[]> {
    const rows = await db
        .select()
        .from(staleWeeks)
        .where(lt(staleWeeks.weekStart, before))
        .orderBy(staleWeeks.weekStart);
    return rows.map(row => row.weekStart);
}

export async function clearStaleWeeks(
    db: Queries,
    before: LocalDate
): Promise<void> {
    await db.delete(staleWeeks).where(lt(staleWeeks.weekStart, before));
}

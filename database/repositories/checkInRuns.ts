import { desc, lte, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { checkInRuns } from "@/database/schema/internal";
import type { DateRange, LocalDate } from "@/domain/dates/localDate";

const { firstDay, lastDay } = checkInRuns;

/**
 * The few runs that decide the streak on `day`: the latest two that had begun
 * by then, and the longest that had ended. Each is one step in an index.
 */
export async function listStreakRuns(
    db: Queries,
    day: LocalDate
): Promise<DateRange[]> {
    const runs = () =>
        db.select({ from: firstDay, to: lastDay }).from(checkInRuns);
    const [latest, longest] = await Promise.all([
        runs().where(lte(firstDay, day)).orderBy(desc(firstDay)).limit(2),
        runs()
            .where(lte(lastDay, day))
            .orderBy(desc(sql`julianday(${lastDay}) - julianday(${firstDay})`))
            .limit(1),
    ]);
    return [...latest, ...longest];
}

import { min } from "drizzle-orm";
import type { LocalDate } from "../../domain/dates/localDate";
import type { Queries } from "../database";
import { moodEntries } from "../schema/records";

export async function findFirstCheckInDate(
    db: Queries
): Promise<LocalDate | null> {
    const [row] = await db
        .select({ date: min(moodEntries.localDate) })
        .from(moodEntries);
    return row?.date ?? null;
}

import { desc } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { moodEntries } from "@/database/schema/records";
import type { RecentCheckIn } from "@/domain/checkIn/checkInForm";

const { mood, feelings, amounts, localDate, localTime } = moodEntries;

/** Habits change, and the form must open as fast after ten years as on day one. */
const RECENT_CHECK_INS = 200;

/** Newest first. */
export function listRecentCheckIns(db: Queries): Promise<RecentCheckIn[]> {
    return db
        .select({ mood, feelings, amounts })
        .from(moodEntries)
        .orderBy(desc(localDate), desc(localTime))
        .limit(RECENT_CHECK_INS)
        .all();
}

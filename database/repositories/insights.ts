import { between, sql } from "drizzle-orm";
import { z } from "zod";
import type { Queries } from "@/database/database";
import { moodEntries } from "@/database/schema/records";
import type { DateRange, LocalDate } from "@/domain/dates/localDate";
import type { ShownHeadline } from "@/domain/patterns/finding";
import { stateValue } from "./storedValue";

export const shownHeadlines = stateValue<ShownHeadline[]>(
    "shownHeadlines",
    z.array(z.object({ id: z.string(), lag: z.literal([0, 1]), r: z.number() }))
);

type Packed = [LocalDate, createdAt: string, score: number, tagIds: string[]];

/**
 * Check-ins without their words, oldest first. They are read as one JSON
 * value, which crosses from SQLite much faster than ten years of rows.
 */
export async function listScoredCheckIns(db: Queries, range?: DateRange) {
    const { localDate, createdAt, moodScore, tagIds } = moodEntries;
    const [row] = await db
        .select({
            json: sql<string>`json_group_array(
                json_array(${localDate}, ${createdAt}, ${moodScore}, json(${tagIds}))
                order by ${localDate}
            )`,
        })
        .from(moodEntries)
        .where(range && between(localDate, range.from, range.to));
    const packed: Packed[] = JSON.parse(row?.json ?? "[]");
    return packed.map(each => ({
        localDate: each[0],
        createdAt: each[1],
        moodScore: each[2],
        tagIds: each[3],
    }));
}

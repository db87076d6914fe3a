import type { MoodEntry } from "@/domain/entities/moodEntry";
import { countEach } from "@/domain/lists/countEach";
import { groupBy } from "@/domain/lists/groupBy";

type Tagged = Pick<MoodEntry, "localDate"> & { tagIds: readonly string[] };

/** On how many different days each tag was used, by its id. */
export function countTagDays(checkIns: readonly Tagged[]): Map<string, number> {
    const days = groupBy(checkIns, checkIn => checkIn.localDate);
    return countEach(
        [...days.values()].flatMap(day => [
            ...new Set(day.flatMap(checkIn => checkIn.tagIds)),
        ])
    );
}

import {
    listDayMoods,
    readCheckInSpan,
} from "@/database/repositories/moodEntries";
import { moodEntries } from "@/database/schema/records";
import { storyOf } from "@/domain/import/story";
import { useRecords } from "@/hooks/records/useRecords";

/** The story of every check-in on the phone, or null if there is none. */
export function useStory() {
    return useRecords({
        key: ["story"],
        from: [moodEntries],
        async read(db) {
            const span = await readCheckInSpan(db);
            return span && storyOf(span, await listDayMoods(db, span));
        },
    });
}

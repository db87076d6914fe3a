import { useDeferredValue, useState } from "react";
import {
    type CheckInFilter,
    searchCheckIns,
} from "@/database/repositories/moodEntries";
import { moodEntries } from "@/database/schema/records";
import { usePagedRecords } from "@/hooks/records/useRecords";

const EVERYTHING: CheckInFilter = { words: "", moods: [], tagIds: [] };

export function useCheckInSearch(tagId?: string) {
    const [filter, setFilter] = useState({
        ...EVERYTHING,
        tagIds: tagId ? [tagId] : [],
    });
    const asked = useDeferredValue(filter);
    const results = usePagedRecords({
        key: ["checkInSearch", asked],
        from: [moodEntries],
        keepPrevious: true,
        read: (db, page) => searchCheckIns(db, asked, page),
    });

    return {
        filter,
        results,
        isFiltered: Object.values(filter).some(part => part.length > 0),
        change: (changes: Partial<CheckInFilter>) =>
            setFilter({ ...filter, ...changes }),
        clear: () => setFilter(EVERYTHING),
    };
}

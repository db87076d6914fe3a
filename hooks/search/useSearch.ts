import { useIsFetching } from "@tanstack/react-query";
import { useDeferredValue, useEffect, useState } from "react";
import { searchDays, warmUpSearch } from "@/database/repositories/search";
import { journalEntries, moodEntries } from "@/database/schema/records";
import { NO_FILTER, type SearchFilter } from "@/domain/search/searchFilter";
import { useDatabase } from "@/hooks/contexts";
import { usePagedRecords } from "@/hooks/records/useRecords";

const KEY = "search";

export function useSearch(initial?: Partial<SearchFilter>) {
    const db = useDatabase();
    const [filter, setFilter] = useState({ ...NO_FILTER, ...initial });

    // One search runs at a time, so quick typing does not queue one for each letter.
    const latest = useDeferredValue(filter);
    const [asked, setAsked] = useState(latest);
    const isSearching = useIsFetching({ queryKey: [KEY] }) > 0;
    if (asked !== latest && !isSearching) setAsked(latest);

    const days = usePagedRecords({
        key: [KEY, asked],
        from: [moodEntries, journalEntries],
        keepPrevious: true,
        read: (db, page) => searchDays(db, asked, page),
    });

    // The text is read from the disk while the user reaches for the keyboard.
    const isDrawn = days.data !== undefined;
    useEffect(() => {
        if (isDrawn) warmUpSearch(db).catch(() => {});
    }, [db, isDrawn]);

    return {
        filter,
        /** The words that the results were found by. */
        words: asked.words,
        days,
        found: days.data?.[0]?.found ?? null,
        change: (changes: Partial<SearchFilter>) =>
            setFilter(current => ({ ...current, ...changes })),
        clear: () => setFilter(NO_FILTER),
    };
}

import { useIsFetching } from "@tanstack/react-query";
import { useDeferredValue, useState } from "react";
import { searchDays, warmUpSearch } from "@/database/repositories/search";
import { journalEntries, moodEntries } from "@/database/schema/records";
import { NO_FILTER, type SearchFilter } from "@/domain/search/searchFilter";
import { usePagedRecords } from "@/hooks/records/useRecords";

const KEY = "search";

export function useSearch(initial?: Partial<SearchFilter>) {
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
        async read(db, page) {
            const found = await searchDays(db, asked, page);
            // The text is fetched from the disk while this page is drawn and the keyboard rises.
            if (asked.words === "" && page.offset === 0)
                warmUpSearch(db).catch(() => {});
            return found;
        },
    });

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

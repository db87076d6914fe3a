import { useMemo } from "react";
import type { StoredValue } from "@/database/repositories/storedValue";
import { latestWins } from "@/domain/work/latestWins";
import { useDatabase } from "@/hooks/contexts";
import { useReadOnce } from "./useRecords";

/**
 * Keeps unsaved typing through a killed app. Call it on each change, and with
 * null to discard. `stored` must keep its identity between renders.
 */
export function useKeepDraft<Value>(stored: StoredValue<Value>) {
    const db = useDatabase();
    return useMemo(
        () =>
            latestWins((value: Value | null) =>
                value === null ? stored.clear(db) : stored.write(db, value)
            ),
        [db, stored]
    );
}

/** `found` is the draft as the screen found it. */
export function useDraft<Value>(stored: StoredValue<Value>) {
    return {
        found: useReadOnce(stored.key, stored.read),
        keep: useKeepDraft(stored),
    };
}

import { useQuery } from "@tanstack/react-query";
import { useId, useMemo } from "react";
import type { StoredValue } from "../../database/repositories/storedValue";
import { latestWins } from "../../domain/work/latestWins";
import { useDatabase } from "../app/contexts";

/**
 * Keeps unsaved typing through a killed app. `found` is the draft as the screen
 * found it, read once. Call `keep` on each change, and with null to discard.
 * `stored` must keep its identity between renders.
 */
export function useDraft<Value>(stored: StoredValue<Value>) {
    const db = useDatabase();
    const found = useQuery({
        queryKey: ["draft", stored.key, useId()],
        queryFn: () => stored.read(db),
        gcTime: 0,
    });
    const keep = useMemo(
        () =>
            latestWins((value: Value | null) =>
                value === null ? stored.clear(db) : stored.write(db, value)
            ),
        [db, stored]
    );
    return { found, keep };
}

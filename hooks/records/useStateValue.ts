import type { StoredValue } from "@/database/repositories/storedValue";
import { appState } from "@/database/schema/internal";
import { useRecords } from "./useRecords";

/** Follows a `stateValue`. Its data is null while nothing is stored. */
export function useStateValue<Value>(stored: StoredValue<Value>) {
    return useRecords({
        key: ["appState", stored.key],
        from: [appState],
        read: stored.read,
    });
}

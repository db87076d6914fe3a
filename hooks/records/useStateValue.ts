import type { StateValue } from "@/database/repositories/storedValue";
import { useRecords } from "./useRecords";

/** Follows a `stateValue`. Its data is null while nothing is stored. */
export function useStateValue<Value>(stored: StateValue<Value>) {
    return useRecords({
        key: ["appState", stored.key],
        from: [stored],
        read: stored.read,
    });
}

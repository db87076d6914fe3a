import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { readPastAttempt } from "@/actions/cbt/readPastAttempt";
import { cbtProgress } from "@/database/schema/records";
import type { SessionKey } from "@/domain/cbt/content/programme";
import { useRecords } from "@/hooks/records/useRecords";

/** A session's attempts, one at a time, starting with the newest. */
export function usePastAttempts(key: SessionKey) {
    const [age, setAge] = useState(0);
    const query = useRecords({
        key: ["pastAttempt", key, age],
        from: [cbtProgress],
        read: db => readPastAttempt(db, key, age),
        enabled: useIsFocused(),
        keepPrevious: true,
    });
    return { query, show: setAge };
}

import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import {
    readPastAttempt,
    type WhichAttempt,
} from "@/actions/cbt/readPastAttempt";
import { CBT_TABLES } from "@/actions/cbt/sleepFacts";
import { useToday } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";

/** A session's attempts, one at a time. */
export function usePastAttempts(first: WhichAttempt) {
    const today = useToday();
    const [which, show] = useState(first);
    const query = useRecords({
        key: ["pastAttempt", which, today],
        from: CBT_TABLES,
        read: db => readPastAttempt(db, which, today),
        enabled: useIsFocused(),
        keepPrevious: true,
    });
    return { query, show };
}

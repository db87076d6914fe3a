import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { deleteAttempt } from "../../actions/cbt/deleteAttempt";
import { readPastAttempt } from "../../actions/cbt/readPastAttempt";
import { cbtProgress } from "../../database/schema/records";
import type { SessionKey } from "../../domain/cbt/content/programme";
import { toast } from "../app/toast";
import { useAction } from "../app/useAction";
import { useGoBack } from "../app/useGoBack";
import { useRecords } from "../records/useRecords";

/** A session's attempts, one at a time, starting with the newest. */
export function usePastAttempts(key: SessionKey) {
    const [age, setAge] = useState(0);
    const goBack = useGoBack();
    const query = useRecords({
        key: ["pastAttempt", key, age],
        from: [cbtProgress],
        read: db => readPastAttempt(db, key, age),
        enabled: useIsFocused(),
        keepPrevious: true,
    });
    const removal = useAction(deleteAttempt, {
        failure: "Those answers couldn't be deleted. Please try again.",
        onDone() {
            toast("Answers deleted");
            goBack();
        },
    });
    return { query, show: setAge, remove: removal.run };
}

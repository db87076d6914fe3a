import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useLongAction } from "@/hooks/actions/useLongAction";
import { useIsConcealed } from "@/hooks/contexts";
import { toast } from "@/hooks/toast/toast";

export type FileJob = ReturnType<typeof useFileJob>;

/** Runs an action that makes a file and ends in the share sheet. */
export function useFileJob(action: Parameters<typeof useLongAction<void>>[0]) {
    const job = useLongAction(action, {
        failure:
            "The file couldn't be made. Check that your phone has free space, then try again.",
        onCancelled: () => toast("Stopped. No file was made."),
    });

    // Leaving or locking stops it, since the sheet would open above the lock.
    const { cancel } = job;
    const isConcealed = useIsConcealed();
    const isInFront = useIsFocused() && !isConcealed;
    useEffect(() => (isInFront ? cancel : undefined), [isInFront, cancel]);

    return job;
}

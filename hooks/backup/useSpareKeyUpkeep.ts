import { useEffect, useEffectEvent } from "react";
import { syncSpareKey } from "@/actions/backup/syncSpareKey";
import { recoveryCode } from "@/database/repositories/backupState";
import { useActionContext } from "@/hooks/contexts";
import { useOnAppState } from "@/hooks/phone/useForeground";
import { useStateValue } from "@/hooks/records/useStateValue";

/**
 * Keeps the spare key in step with the recovery code, wherever the code came
 * from: an earlier release, a restored backup, or a restore that was undone.
 */
export function useSpareKeyUpkeep() {
    const context = useActionContext();
    const { data: stored } = useStateValue(recoveryCode);

    // If this fails, it is tried again when the user next returns to the app.
    const sync = () => void syncSpareKey(context).catch(() => {});

    const onCodeRead = useEffectEvent(sync);
    useEffect(() => {
        if (stored !== undefined) onCodeRead();
    }, [stored]);
    useOnAppState("active", sync);
}

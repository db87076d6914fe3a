import { useState } from "react";
import { clearWarningSigns } from "@/actions/cbt/saveAttempt";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { Caution } from "@/components/tabs/tools/cbt/parts/Caution";
import { SLEEP_WARNINGS, WARNING_SIGNS_AGAIN } from "@/data/cbt/sleepWording";
import { useAction } from "@/hooks/actions/useAction";
import { toast } from "@/hooks/toast/toast";

/** Stays until the user says that the signs have passed, here or in a session. */
export function WarningSignCaution() {
    const [isAsking, setIsAsking] = useState(false);
    const clearing = useAction(clearWarningSigns, {
        onDone: () => toast("Safety answers updated"),
    });

    return (
        <>
            <Caution
                message={SLEEP_WARNINGS["warning-sign"]}
                action={{
                    label: "Has it passed?",
                    onPress: () => setIsAsking(true),
                }}
            />
            {isAsking && (
                <ConfirmDialog
                    title="Any of these in the last week?"
                    message={WARNING_SIGNS_AGAIN}
                    confirmLabel="None of these"
                    cancelLabel="Yes, or not sure"
                    onConfirm={() => {
                        setIsAsking(false);
                        clearing.run();
                    }}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </>
    );
}

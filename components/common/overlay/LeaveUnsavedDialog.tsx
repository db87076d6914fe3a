import type { useLeaveGuard } from "@/hooks/navigation/useLeaveGuard";
import { ConfirmDialog } from "./ConfirmDialog";

type Props = { guard: ReturnType<typeof useLeaveGuard> };

/** For a form that saves as it goes, and so asks only once a write has failed. */
export function LeaveUnsavedDialog({ guard }: Props) {
    if (!guard.isAsking) return null;
    return (
        <ConfirmDialog
            danger
            title="Leave without saving?"
            message="Your latest changes couldn't be saved, and would be lost."
            confirmLabel="Leave"
            cancelLabel="Keep writing"
            onConfirm={guard.leave}
            onClose={guard.stay}
        />
    );
}

import type { Context } from "@/actions/context";
import { Problem } from "@/components/common/text/Problem";
import { useAction } from "@/hooks/actions/useAction";
import { ConfirmDialog } from "./ConfirmDialog";
import type { DialogProps } from "./Dialog";

type Props = DialogProps & {
    action: (context: Context<"clock">) => Promise<void>;
    cancelLabel?: string;
    onDeleted?: () => void;
};

/** Asks, and then deletes. If that fails, it stays open and says so. */
export function DeleteDialog({
    action,
    onDeleted,
    children,
    ...dialog
}: Props) {
    const deleting = useAction(action, {
        inline: true,
        failure: "That couldn't be deleted. Please try again.",
        onDone() {
            dialog.onClose();
            onDeleted?.();
        },
    });
    return (
        <ConfirmDialog
            danger
            confirmLabel="Delete"
            cancelLabel="Keep it"
            onConfirm={deleting.run}
            {...dialog}
        >
            {children}
            <Problem center message={deleting.problem} />
        </ConfirmDialog>
    );
}

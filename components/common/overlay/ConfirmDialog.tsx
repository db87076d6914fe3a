import { Button } from "@/components/common/buttons/Button";
import { Dialog, type DialogProps } from "./Dialog";

export type ConfirmDialogProps = DialogProps & {
    confirmLabel: string;
    cancelLabel?: string;
    onConfirm: () => void;
    /** Something will be lost. */
    danger?: boolean;
    disabled?: boolean;
    busy?: boolean;
};

export function ConfirmDialog({
    confirmLabel,
    cancelLabel = "Cancel",
    onConfirm,
    danger,
    disabled,
    busy,
    children,
    ...dialog
}: ConfirmDialogProps) {
    return (
        <Dialog {...dialog}>
            {children}
            <Button
                label={confirmLabel}
                tone={danger ? "danger" : "primary"}
                disabled={disabled}
                busy={busy}
                onPress={onConfirm}
            />
            <Button
                label={cancelLabel}
                tone="quiet"
                small
                onPress={dialog.onClose}
            />
        </Dialog>
    );
}

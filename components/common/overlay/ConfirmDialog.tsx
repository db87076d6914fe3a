import { useEffect, useEffectEvent } from "react";
import { Button } from "@/components/common/buttons/Button";
import { useIsCovered } from "@/hooks/navigation/useIsCovered";
import { Dialog, type DialogProps } from "./Dialog";

export type ConfirmDialogProps = DialogProps & {
    confirmLabel: string;
    cancelLabel?: string;
    onConfirm: () => void;
    /** Confirming deletes or discards something. */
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
    // A Delete or Discard question closes when another screen covers it, so that
    // nobody taps it by mistake on coming back.
    const isOutdated = useIsCovered() && danger;
    const withdraw = useEffectEvent(dialog.onClose);
    useEffect(() => {
        if (isOutdated) withdraw();
    }, [isOutdated]);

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

import { ConfirmDialog } from "./ConfirmDialog";

type Props = {
    /** What was being made, such as "check-in". Leave it out for changes to a saved record. */
    newRecord?: string;
    onConfirm: () => void;
    onClose: () => void;
};

/** Asks before a form is left without saving. */
export function DiscardDialog({ newRecord, ...dialog }: Props) {
    return (
        <ConfirmDialog
            danger
            title={
                newRecord
                    ? `Discard this ${newRecord}?`
                    : "Discard your changes?"
            }
            message="What you've added here hasn't been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            {...dialog}
        />
    );
}

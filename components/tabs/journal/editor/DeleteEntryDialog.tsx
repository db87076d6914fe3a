import { deleteJournalEntry } from "../../../../database/repositories/journalEntries";
import { capitalise } from "../../../../domain/text/wording";
import { toast } from "../../../../hooks/app/toast";
import { useAction } from "../../../../hooks/app/useAction";
import { ConfirmDialog } from "../../../common/overlay/ConfirmDialog";
import { Problem } from "../../../common/text/Problem";

type Props = {
    id: string;
    noun: "entry" | "draft";
    onDeleted: () => void;
    onClose: () => void;
};

export function DeleteEntryDialog({ id, noun, onDeleted, onClose }: Props) {
    const deleting = useAction(({ db }) => deleteJournalEntry(db, id), {
        inline: true,
        failure: "It couldn't be deleted. Please try again.",
        onDone() {
            onClose();
            onDeleted();
            toast(`${capitalise(noun)} deleted`);
        },
    });
    return (
        <ConfirmDialog
            danger
            title={`Delete this ${noun}?`}
            message="What you wrote will be gone for good."
            confirmLabel="Delete"
            cancelLabel="Keep it"
            onConfirm={deleting.run}
            onClose={onClose}
        >
            <Problem center message={deleting.problem} />
        </ConfirmDialog>
    );
}

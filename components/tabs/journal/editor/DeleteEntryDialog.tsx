import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { deleteJournalEntry } from "@/database/repositories/journalEntries";
import { capitalise } from "@/domain/text/wording";
import { toast } from "@/hooks/toast/toast";

type Props = {
    id: string;
    noun: "entry" | "draft";
    onDeleted: () => void;
    onClose: () => void;
};

export function DeleteEntryDialog({ id, noun, onDeleted, onClose }: Props) {
    return (
        <DeleteDialog
            title={`Delete this ${noun}?`}
            message="What you wrote will be gone for good."
            action={({ db }) => deleteJournalEntry(db, id)}
            onDeleted={() => {
                onDeleted();
                toast(`${capitalise(noun)} deleted`);
            }}
            onClose={onClose}
        />
    );
}

import { deleteCheckIn } from "../../../../database/repositories/moodEntries";
import { toast } from "../../../../hooks/app/toast";
import { useAction } from "../../../../hooks/app/useAction";
import { ConfirmDialog } from "../../../common/overlay/ConfirmDialog";
import { Problem } from "../../../common/text/Problem";

type Props = { id: string; name: string; onClose: () => void };

export function DeleteCheckInDialog({ id, name, onClose }: Props) {
    const deleting = useAction(({ db }) => deleteCheckIn(db, id), {
        inline: true,
        failure: "It couldn't be deleted. Please try again.",
        onDone() {
            onClose();
            toast("Check-in deleted");
        },
    });
    return (
        <ConfirmDialog
            danger
            title="Delete this check-in?"
            message={`Your ${name} will be gone for good.`}
            confirmLabel="Delete"
            cancelLabel="Keep it"
            onConfirm={deleting.run}
            onClose={onClose}
        >
            <Problem center message={deleting.problem} />
        </ConfirmDialog>
    );
}

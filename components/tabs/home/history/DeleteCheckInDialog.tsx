import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { deleteCheckIn } from "@/database/repositories/moodEntries";
import { toast } from "@/hooks/toast/toast";

type Props = { id: string; name: string; onClose: () => void };

export function DeleteCheckInDialog({ id, name, onClose }: Props) {
    return (
        <DeleteDialog
            title="Delete this check-in?"
            message={`Your ${name} can't be brought back.`}
            action={({ db }) => deleteCheckIn(db, id)}
            onDeleted={() => toast("Check-in deleted")}
            onClose={onClose}
        />
    );
}

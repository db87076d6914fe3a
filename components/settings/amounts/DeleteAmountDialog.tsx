import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { deleteAmount, listValuesOf } from "@/database/repositories/amounts";
import type { Amount } from "@/domain/entities/amount";
import { sumOf } from "@/domain/lists/sumOf";
import { countOf } from "@/domain/text/wording";
import { useReadOnce } from "@/hooks/records/useRecords";

type Props = { amount: Amount; onDeleted: () => void; onClose: () => void };

export function DeleteAmountDialog({ amount: { id, name }, ...dialog }: Props) {
    const { data: uses, isPending } = useReadOnce("amountUses", async db =>
        sumOf(await listValuesOf(db, id), value => value.uses)
    );
    if (isPending) return null;
    const checkIns =
        uses === undefined ? "your check-ins" : countOf(uses, "check-in");
    return (
        <DeleteDialog
            title={`Delete “${name}”?`}
            message={
                uses === 0
                    ? "No saved check-in has a value for it."
                    : `Its values are deleted from ${checkIns}, and can't be brought back. To keep them, archive it instead.`
            }
            action={({ db }) => deleteAmount(db, id)}
            {...dialog}
        />
    );
}

import { listAmounts } from "@/database/repositories/amounts";
import { amounts } from "@/database/schema/records";
import { useRecords } from "@/hooks/records/useRecords";

/** Every amount, archived ones too. */
export function useAmounts() {
    return useRecords({ key: ["amounts"], from: [amounts], read: listAmounts });
}

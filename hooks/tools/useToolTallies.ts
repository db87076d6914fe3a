import { listToolTallies } from "@/database/repositories/toolSessions";
import { toolSessions } from "@/database/schema/records";
import { useRecords } from "@/hooks/records/useRecords";

export function useToolTallies() {
    return useRecords({
        key: ["toolTallies"],
        from: [toolSessions],
        read: listToolTallies,
    });
}

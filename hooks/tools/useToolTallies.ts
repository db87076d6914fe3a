import { listToolTallies } from "@/database/repositories/toolSessions";
import { toolSessions } from "@/database/schema/records";
import { useRecords } from "@/hooks/records/useRecords";

export const toolTalliesRead = {
    key: ["toolTallies"],
    from: [toolSessions],
    read: listToolTallies,
};

export function useToolTallies() {
    return useRecords(toolTalliesRead);
}

import { useIsFocused } from "@react-navigation/native";
import {
    findLastToolTime,
    findToolSession,
    listToolSessions,
} from "@/database/repositories/toolSessions";
import { toolSessions } from "@/database/schema/records";
import { usePagedRecords, useRecords } from "@/hooks/records/useRecords";

export const lastToolTimeRead = {
    key: ["lastToolTime"],
    from: [toolSessions],
    read: findLastToolTime,
};

export function useHasPastTools(): boolean {
    return Boolean(useRecords(lastToolTimeRead).data);
}

/** Newest first. */
export function usePastTools() {
    return usePagedRecords({
        key: ["pastTools"],
        from: [toolSessions],
        read: listToolSessions,
    });
}

/** It keeps its answer once its screen is left, so a deleted one does not flash as missing. */
export function usePastTool(id: string) {
    return useRecords({
        key: ["pastTool", id],
        from: [toolSessions],
        read: db => findToolSession(db, id),
        enabled: useIsFocused(),
    });
}

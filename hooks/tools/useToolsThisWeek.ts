import { countToolSessions } from "@/database/repositories/toolSessions";
import { toolSessions } from "@/database/schema/records";
import { weekOf } from "@/domain/dates/localDate";
import { useToday } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";

export function useToolsThisWeek() {
    const week = weekOf(useToday());
    return useRecords({
        key: ["toolCount", week],
        from: [toolSessions],
        read: db => countToolSessions(db, week),
    });
}

import { findMemory } from "@/database/repositories/coachMemory";
import { coachMemory } from "@/database/schema/records";
import { useRecords } from "@/hooks/records/useRecords";

export function useCoachMemory() {
    return useRecords({
        key: ["coachMemory"],
        from: [coachMemory],
        read: findMemory,
    });
}

import { hasMessagesToCondense } from "@/actions/coach/condenseConversations";
import { findMemory } from "@/database/repositories/coachMemory";
import { appState } from "@/database/schema/internal";
import { coachMemory, messages } from "@/database/schema/records";
import { useRecords } from "@/hooks/records/useRecords";

export function useCoachMemory() {
    return useRecords({
        key: ["coachMemory"],
        from: [coachMemory, messages, appState],
        read: async db => ({
            memory: await findMemory(db),
            hasNotesToCome: await hasMessagesToCondense(db),
        }),
    });
}

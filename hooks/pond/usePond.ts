import { countDeeds, DEED_TABLES } from "@/actions/pond/countDeeds";
import { findFrogName, listVisitors } from "@/database/repositories/pond";
import { frog, visitors } from "@/database/schema/records";
import { useToday } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";

/** Who has come, and what has been done towards the rest. */
export function usePond() {
    const today = useToday();
    return useRecords({
        key: ["pond", today],
        from: [visitors, frog, ...DEED_TABLES],
        keepPrevious: true,
        async read(db) {
            const met = await listVisitors(db);
            return {
                today,
                met,
                frogName: await findFrogName(db),
                done: await countDeeds(db, met, today),
            };
        },
    });
}

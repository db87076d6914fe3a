import { useIsFocused } from "@react-navigation/native";
import { readProgramme } from "@/actions/cbt/readProgramme";
import { CBT_TABLES } from "@/actions/cbt/sleepFacts";
import { useToday } from "@/hooks/contexts";
import {
    countFinishes,
    listSessionTallies,
} from "@/database/repositories/sessionTallies";
import { cbtProgress } from "@/database/schema/records";
import type { Programme } from "@/domain/cbt/content/programme";
import { progressOf } from "@/domain/cbt/progress";
import { useAccess } from "@/hooks/pro/useAccess";
import { useRecords } from "@/hooks/records/useRecords";

export const sessionTalliesRead = {
    key: ["sessionTallies"],
    from: [cbtProgress],
    read: listSessionTallies,
};

/** Its `data` is a function that gives the user's progress in a programme. */
export function useProgress() {
    const access = useAccess();
    const {
        data: tallies,
        isError,
        refetch,
    } = useRecords({
        ...sessionTalliesRead,
        renews: useIsFocused(),
    });
    const data =
        tallies &&
        ((programme: Programme) => progressOf(programme, tallies, access));
    return { data, isError, refetch };
}

/** One read, so that no card pushes the sessions down after they appear. */
export function useProgrammePage(programId: string) {
    const today = useToday();
    return useRecords({
        key: ["programme", programId, today],
        from: CBT_TABLES,
        read: db => readProgramme(db, programId, today),
        enabled: useIsFocused(),
    });
}

export function useFinishCounts(programId: string) {
    return useRecords({
        key: ["finishCounts", programId],
        from: [cbtProgress],
        read: db => countFinishes(db, programId),
        enabled: useIsFocused(),
    }).data;
}

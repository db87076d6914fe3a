import { useQueryClient } from "@tanstack/react-query";
import { BASIC_PERIOD } from "@/domain/insights/periodLength";
import { hasPastExercisesRead } from "@/hooks/cbt/usePastExercises";
import { sessionTalliesRead } from "@/hooks/cbt/useProgress";
import { conversationsRead } from "@/hooks/coach/useConversationList";
import { useDatabase, useToday } from "@/hooks/contexts";
import { latestCheckInRead } from "@/hooks/home/useIsHardMoment";
import { periodRead } from "@/hooks/insights/useInsights";
import {
    journalDraftsRead,
    journalEntriesRead,
} from "@/hooks/journal/useJournal";
import { useAccess } from "@/hooks/pro/useAccess";
import { readAhead, readPageAhead } from "@/hooks/records/useRecords";
import { lastToolTimeRead } from "@/hooks/tools/usePastTools";
import { toolTalliesRead } from "@/hooks/tools/useToolTallies";

/**
 * Gives a function that reads, side by side, what the tabs after Home open with.
 * It skips what is already read. A tab reads for itself whatever is not listed here.
 */
export function useReadTabsAhead() {
    const cache = useQueryClient();
    const db = useDatabase();
    const today = useToday();
    const length = useAccess().can("insights") ? undefined : BASIC_PERIOD;

    return () =>
        Promise.all([
            readPageAhead(cache, db, conversationsRead("")),
            readPageAhead(cache, db, journalEntriesRead(null)),
            ...[
                latestCheckInRead(today),
                journalDraftsRead,
                lastToolTimeRead,
                toolTalliesRead,
                hasPastExercisesRead("untangle"),
                hasPastExercisesRead("worry-log"),
                sessionTalliesRead,
                periodRead(today, length),
            ].map(read => readAhead(cache, db, read)),
        ]);
}

import type { Queries } from "@/database/database";
import { findLatestCheckIn } from "@/database/repositories/moodEntries";
import { moodEntries } from "@/database/schema/records";
import type { LocalDate } from "@/domain/dates/localDate";
import { isHardMoment } from "@/domain/mood/hardMoment";
import { useToday } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";
import { useRecords } from "@/hooks/records/useRecords";
import { useMomentStore } from "@/stores/momentStore";

export const latestCheckInRead = (today: LocalDate) => ({
    key: ["latestCheckIn", today],
    from: [moodEntries],
    keepPrevious: true,
    read: (db: Queries) => findLatestCheckIn(db, today),
});

/**
 * While true, nothing is celebrated or promoted. It is also true until the latest
 * check-in has been read.
 */
export function useIsHardMoment(): boolean {
    const today = useToday();
    const now = useNow();
    const soughtHelpAt = useMomentStore(state => state.soughtHelpAt);
    const { data: latest } = useRecords(latestCheckInRead(today));
    return latest === undefined || isHardMoment({ latest, soughtHelpAt }, now);
}

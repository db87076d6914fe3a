import { findLatestCheckIn } from "@/database/repositories/moodEntries";
import { stateValue } from "@/database/repositories/storedValue";
import { findLastToolTime } from "@/database/repositories/toolSessions";
import { appState } from "@/database/schema/internal";
import { moodEntries, toolSessions } from "@/database/schema/records";
import { idField } from "@/domain/entities/fields";
import { callsForBreathing } from "@/domain/tools/breathingOffer";
import { useAction } from "@/hooks/actions/useAction";
import { useToday } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";
import { useRecords } from "@/hooks/records/useRecords";

/** The check-in after which the offer was put away. */
const declinedAfter = stateValue("tools.offerDeclinedAfter", idField);

/** Null unless Home should offer a minute of breathing now. */
export function useBreathingOffer() {
    const today = useToday();
    const now = useNow();
    const declining = useAction(({ db }, id: string) =>
        declinedAfter.write(db, id)
    );
    const { data } = useRecords({
        key: ["breathingOffer", today],
        from: [moodEntries, toolSessions, appState],
        read: async db => ({
            checkIn: await findLatestCheckIn(db, today),
            lastToolAt: await findLastToolTime(db),
            declinedId: await declinedAfter.read(db),
        }),
    });
    if (!data?.checkIn) return null;
    const { checkIn, lastToolAt, declinedId } = data;
    return checkIn.id !== declinedId &&
        callsForBreathing(checkIn, lastToolAt, now)
        ? { dismiss: () => declining.run(checkIn.id) }
        : null;
}

import { use, useEffect } from "react";
import { quietHoursStart } from "@/database/repositories/crisisState";
import { isWithinQuietHours } from "@/domain/mood/hardMoment";
import { DatabaseContext, useServices } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";
import { useMomentStore } from "@/stores/momentStore";

/**
 * Starts the three quiet hours that follow the crisis card, in which nothing
 * is sold or celebrated. They start even if their time cannot be stored.
 */
export function useStartQuietHours() {
    const { clock } = useServices();
    // The card also opens when the database does not.
    const db = use(DatabaseContext);
    useEffect(() => {
        const now = clock.now();
        useMomentStore.setState({ soughtHelpAt: now, milestone: null });
        if (db) quietHoursStart.write(db, now.toISOString()).catch(() => {});
    }, [clock, db]);
}

export function useIsInQuietHours(): boolean {
    const start = useMomentStore(state => state.soughtHelpAt);
    return isWithinQuietHours(start, useNow());
}

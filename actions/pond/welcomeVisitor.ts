import type { Context } from "@/actions/context";
import { findLatestCheckIn } from "@/database/repositories/moodEntries";
import {
    lastArrival,
    listVisitors,
    putVisitor,
} from "@/database/repositories/pond";
import { toLocalDate } from "@/domain/dates/localDate";
import { NEVER_EDITED } from "@/domain/entities/mergeRules";
import type { VisitorId } from "@/domain/entities/visitor";
import { isHardMoment } from "@/domain/mood/hardMoment";
import { hasRoomToday, nextVisitor } from "@/domain/pond/arrivals";
import { countDeeds } from "./countDeeds";

/** Lets in the next visitor, if one is due and may come now. */
export function welcomeVisitor(
    { db, clock }: Context<"clock">,
    soughtHelpAt: Date | null
): Promise<VisitorId | null> {
    const now = clock.now();
    const today = toLocalDate(now);
    return db.transaction(async tx => {
        const met = await listVisitors(tx);
        const last = await lastArrival.read(tx);
        if (!hasRoomToday(last ? [...met, last] : met, now)) return null;
        const latest = await findLatestCheckIn(tx, today);
        if (isHardMoment({ latest, soughtHelpAt }, now)) return null;

        const id = nextVisitor(met, await countDeeds(tx, met, today));
        if (!id) return null;
        const arrival = { localDate: today, arrivedAt: now.toISOString() };
        await putVisitor(tx, {
            id,
            ...arrival,
            isSitting: null,
            updatedAt: NEVER_EDITED,
        });
        await lastArrival.write(tx, arrival);
        return id;
    });
}

import type { Context } from "@/actions/context";
import {
    chosenRegion,
    quietHoursStart,
} from "@/database/repositories/crisisState";
import { isWithinQuietHours } from "@/domain/mood/hardMoment";

/**
 * Reads the country and the start of quiet hours that the crisis card stored, and
 * erases that time if the hours have ended. It never rejects, so it cannot stop the
 * app from opening.
 */
export async function recallCrisisState({ db, clock }: Context<"clock">) {
    const [crisisRegion, start] = await Promise.all([
        chosenRegion.read(db).catch(() => null),
        quietHoursStart.read(db).catch(() => null),
    ]);
    if (start && isWithinQuietHours(new Date(start), clock.now()))
        return { crisisRegion, soughtHelpAt: new Date(start) };
    if (start) await quietHoursStart.clear(db).catch(() => {});
    return { crisisRegion };
}

import type { Context } from "@/actions/context";
import {
    chosenRegion,
    quietHoursStart,
} from "@/database/repositories/crisisState";
import { isWithinQuietHours } from "@/domain/mood/hardMoment";

/**
 * What the crisis card stored before this launch. The start of quiet hours
 * that have ended is erased. It never fails, so it cannot keep the app shut.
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

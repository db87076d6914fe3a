import type { Context } from "@/actions/context";
import {
    deleteNight,
    listNights,
    putNight,
} from "@/database/repositories/sleepNights";
import { isBlankNight, type Night } from "@/domain/cbt/sleep/night";
import { lastDays } from "@/domain/dates/localDate";
import { changeSleepFacts } from "./sleepFacts";

/** A morning has one night: saving it again replaces it, and a blank one removes it. */
export function saveNight(
    { db, clock }: Context<"clock">,
    night: Night
): Promise<void> {
    return db.transaction(async tx => {
        const now = clock.now();
        const [stored] = await listNights(tx, lastDays(1, night.localDate));
        const takesBackDozing =
            stored?.sleepiness === "dozed-off" &&
            night.sleepiness !== "dozed-off";
        const write = () =>
            isBlankNight(night)
                ? deleteNight(tx, night.localDate)
                : putNight(tx, { ...night, updatedAt: now.toISOString() });
        await changeSleepFacts(tx, now, write, {
            takesBack: takesBackDozing ? ["dozed-off"] : [],
        });
    });
}

import type { Queries } from "@/database/database";
import {
    findLatestAttempt,
    readStandingAnswers,
} from "@/database/repositories/cbtProgress";
import { findLastDozedOffDay } from "@/database/repositories/sleepNights";
import {
    findLatestWindow,
    putWindow,
} from "@/database/repositories/sleepWindows";
import {
    cbtProgress,
    sleepNights,
    sleepWindows,
} from "@/database/schema/records";
import {
    LAST_SLEEP_SESSION_ID,
    NO_SLEEP_FACTS,
    settleWindow,
    SLEEP_PROGRAMME_ID,
    type SleepFacts,
    type WindowEffect,
} from "@/domain/cbt/sleep/sleepPlan";

/** The tables behind any read that depends on the sleep facts. */
export const CBT_TABLES = [cbtProgress, sleepNights, sleepWindows];

/** Only the insomnia programme has sleep facts. Any other gets `NO_SLEEP_FACTS`. */
export async function readSleepFacts(
    db: Queries,
    programId = SLEEP_PROGRAMME_ID
): Promise<SleepFacts> {
    if (programId !== SLEEP_PROGRAMME_ID) return NO_SLEEP_FACTS;
    const lastSession = await findLatestAttempt(db, {
        programId,
        sessionId: LAST_SLEEP_SESSION_ID,
    });
    return {
        standing: await readStandingAnswers(db, programId),
        lastDozedOffOn: await findLastDozedOffDay(db),
        programmeFinishedAt: lastSession?.completedAt ?? null,
        latestWindow: await findLatestWindow(db),
    };
}

/** Ends the latest sleep window or moves its hours, if the sleep facts call for that. */
export async function settleStoredWindow(
    tx: Queries,
    now: Date,
    effect?: WindowEffect
): Promise<void> {
    const window = await findLatestWindow(tx);
    if (!window) return;
    const facts = await readSleepFacts(tx);
    const settled = settleWindow(window, facts, now.toISOString(), effect);
    if (settled !== window) await putWindow(tx, settled);
}

/**
 * Every change to the sleep facts goes through here, so that the sleep window is
 * updated after it. The window is also updated before, because the change may
 * remove an imported warning that should have ended it.
 */
export async function changeSleepFacts(
    tx: Queries,
    now: Date,
    write: () => Promise<void>,
    effect?: WindowEffect
): Promise<void> {
    await settleStoredWindow(tx, now);
    await write();
    await settleStoredWindow(tx, now, effect);
}

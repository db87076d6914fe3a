import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import { listNights } from "@/database/repositories/sleepNights";
import {
    deleteWindow,
    findLatestWindow,
    markOpenWindowsReplaced,
    putWindow,
} from "@/database/repositories/sleepWindows";
import { RECENT_DAYS } from "@/domain/cbt/sleep/diary";
import {
    adviseWindow,
    type WindowAdvice,
} from "@/domain/cbt/sleep/windowAdvice";
import {
    lastDays,
    type LocalDate,
    toLocalDate,
} from "@/domain/dates/localDate";
import { readSleepFacts, settleStoredWindow } from "./sleepFacts";

export async function readWindowAdvice(
    db: Queries,
    today: LocalDate
): Promise<WindowAdvice> {
    const diary = await listNights(db, lastDays(RECENT_DAYS, today));
    return adviseWindow(await readSleepFacts(db), diary, today);
}

/** Starts the sleep window that is on offer, if there still is one. */
export function takeSleepWindow({
    db,
    clock,
    ids,
}: Context<"clock" | "ids">): Promise<void> {
    return db.transaction(async tx => {
        const advice = await readWindowAdvice(tx, toLocalDate(clock.now()));
        if (advice.kind !== "offer") return;
        const now = clock.now().toISOString();
        await markOpenWindowsReplaced(tx, now);
        await putWindow(tx, {
            id: ids.next(),
            ...advice.window,
            createdAt: now,
            endedAt: null,
            endReason: null,
            updatedAt: now,
        });
    });
}

export function stopSleepWindow({ db, clock }: Context<"clock">) {
    return db.transaction(tx =>
        settleStoredWindow(tx, clock.now(), { ends: "stopped" })
    );
}

/** Deleting the latest window never brings back the one before it. */
export function deleteSleepWindow({ db }: Context, id: string): Promise<void> {
    return db.transaction(async tx => {
        const latest = await findLatestWindow(tx);
        if (latest?.id === id)
            await markOpenWindowsReplaced(tx, latest.createdAt);
        await deleteWindow(tx, id);
    });
}

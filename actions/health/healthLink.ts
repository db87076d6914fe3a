import { type AccessContext, readAccess } from "@/actions/pro/readAccess";
import type { Queries } from "@/database/database";
import {
    deleteHealthDays,
    listHealthDays,
    putHealthDays,
} from "@/database/repositories/healthDaily";
import { healthProgress } from "@/database/repositories/healthProgress";
import { findFirstCheckInDate } from "@/database/repositories/moodEntries";
import { updateSettings } from "@/database/repositories/settings";
import {
    type DateRange,
    DAYS_PER_WEEK,
    isWithin,
    lastDays,
    type LocalDate,
    toLocalDate,
} from "@/domain/dates/localDate";
import { HEALTH_VALUES, type HealthDaily } from "@/domain/entities/healthDaily";
import { changedHealthDays } from "@/domain/health/changedHealthDays";
import type { LinkStatus } from "@/domain/health/linkStatus";
import {
    DAYS_PER_READ,
    planReads,
    progressAfter,
    type ReadProgress,
} from "@/domain/health/readPlan";
import type { HealthObstacle, HealthSource } from "@/services/health/health";

type HealthContext = AccessContext & { db: Queries; health: HealthSource };

async function storeRead(
    tx: Queries,
    progress: ReadProgress,
    range: DateRange,
    read: readonly HealthDaily[],
    today: LocalDate
) {
    const stored = await listHealthDays(tx, range);
    const { lastRead = [] } = progress;
    await putHealthDays(
        tx,
        changedHealthDays({ stored, lastRead, read }, today)
    );
    await healthProgress.write(tx, progressAfter(progress, range, read, today));
}

/** Asks for access and reads the last month. Unless it says "linked", nothing changed. */
export async function linkHealth(
    context: HealthContext
): Promise<"linked" | "needsPro" | HealthObstacle> {
    const { db, clock, health } = context;
    if (!(await readAccess(context)).can("health")) return "needsPro";
    const answer = await health.requestAccess();
    if (answer !== "granted" && answer !== "undisclosed") return answer;

    const today = toLocalDate(clock.now());
    const month = lastDays(Math.min(DAYS_PER_READ, health.historyDays), today);
    const read = await health.read(month);
    if (answer === "undisclosed" && read.length === 0) return "denied";

    await db.transaction(async tx => {
        const sharedFrom = lastDays(health.historyDays, today).from;
        await storeRead(tx, { covered: month, sharedFrom }, month, read, today);
        await updateSettings(tx, { healthLinked: true });
    });
    return "linked";
}

/**
 * Reads what is new, and tells how the link stands: null if it is off or paused.
 * Neither a failure nor an empty read turns the link off.
 */
export async function syncHealth(
    context: HealthContext
): Promise<LinkStatus | null> {
    const { db, clock, health } = context;
    const atStart = await healthProgress.read(db);
    if (!atStart || !(await readAccess(context)).can("health")) return null;
    if (await health.isAccessWithdrawn()) return { state: "withdrawn" };

    const today = toLocalDate(clock.now());
    const firstCheckIn = await findFirstCheckInDate(db);
    const week = lastDays(DAYS_PER_WEEK, today);
    const recent: HealthDaily[] = [];
    for (const range of planReads({ ...atStart, firstCheckIn, today })) {
        const read = await health.read(range);
        const isStillLinked = await db.transaction(async tx => {
            const progress = await healthProgress.read(tx);
            if (!progress) return false;
            await storeRead(tx, progress, range, read, today);
            return true;
        });
        if (!isStillLinked) return null;
        recent.push(...read.filter(day => isWithin(day.localDate, week)));
    }
    const values = HEALTH_VALUES.filter(name =>
        recent.some(day => day[name] !== null)
    );
    return values.length > 0
        ? { state: "reading", values }
        : { state: "silent" };
}

export function unlinkHealth(
    { db }: { db: Queries },
    whatWasRead: "keep" | "remove"
): Promise<void> {
    return db.transaction(async tx => {
        await updateSettings(tx, { healthLinked: false });
        await healthProgress.clear(tx);
        if (whatWasRead === "remove") await deleteHealthDays(tx);
    });
}

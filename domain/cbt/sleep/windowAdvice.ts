import {
    addDays,
    isWithin,
    lastDays,
    type LocalDate,
} from "@/domain/dates/localDate";
import { timeBefore } from "@/domain/dates/minutes";
import {
    SHORTEST_WINDOW,
    type WindowHours,
} from "@/domain/entities/sleepWindow";
import { averageOf, measureNights, NIGHTS_NEEDED, RECENT_DAYS } from "./diary";
import { efficiencyOf, type Night, type Sleep } from "./night";
import { risingTimeIn, type SleepFacts, sleepPlanOf } from "./sleepPlan";

const DAYS_BETWEEN_CHANGES = 7;

export type WindowChange = "shorter" | "same" | "longer" | "atFloor";

export type WindowAdvice =
    | { kind: "unsafe" }
    | { kind: "needsRisingTime" }
    | { kind: "needsNights"; missing: number }
    /** The window is null if it ended within its first week. */
    | { kind: "tooSoon"; window: WindowHours | null; reviewOn: LocalDate }
    | { kind: "offer"; window: WindowHours; change: WindowChange; week: Sleep };

/** Minutes in bed to add for a week of this efficiency. */
function adjustmentFor(efficiency: number): number {
    if (efficiency < 80) return -30;
    if (efficiency < 85) return -15;
    return efficiency > 90 ? 15 : 0;
}

/** Rounds up to five minutes, so that rounding never shortens the time in bed. */
const roundUp = (minutes: number) => Math.ceil(minutes / 5) * 5;

function resize(week: Sleep): { length: number; change: WindowChange } {
    const adjustment = adjustmentFor(efficiencyOf(week));
    const length = roundUp(week.inBed) + adjustment;
    const floor = Math.max(SHORTEST_WINDOW, roundUp(week.asleep));
    if (length < floor) return { length: floor, change: "atFloor" };
    if (adjustment === 0) return { length, change: "same" };
    return { length, change: adjustment < 0 ? "shorter" : "longer" };
}

/**
 * The next window, from a diary in date order. It moves from the time really
 * spent in bed, so a window that was not kept is never cut further.
 */
export function adviseWindow(
    facts: SleepFacts,
    diary: Night[],
    today: LocalDate
): WindowAdvice {
    const { areChangesSafe, window } = sleepPlanOf(facts, today);
    if (!areChangesSafe) return { kind: "unsafe" };

    const lastChange = facts.latestWindow?.since;
    if (lastChange) {
        const reviewOn = addDays(lastChange, DAYS_BETWEEN_CHANGES);
        if (today < reviewOn) return { kind: "tooSoon", window, reviewOn };
    }

    const nights = measureNights(diary)
        .filter(({ morning }) =>
            isWithin(morning, lastDays(RECENT_DAYS, today))
        )
        .filter(({ morning }) => !lastChange || morning > lastChange)
        .slice(-NIGHTS_NEEDED);
    const missing = NIGHTS_NEEDED - nights.length;
    if (missing > 0) return { kind: "needsNights", missing };
    const risingTime = risingTimeIn(facts.standing);
    if (!risingTime) return { kind: "needsRisingTime" };

    const week = averageOf(nights);
    const { length, change } = resize(week);
    const bedtime = timeBefore(risingTime, length);
    return {
        kind: "offer",
        window: { bedtime, risingTime, since: today },
        change,
        week,
    };
}

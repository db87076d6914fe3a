import { z } from "zod";
import { formatTime } from "@/domain/dates/format";
import {
    addDays,
    type ClockTime,
    type LocalDate,
} from "@/domain/dates/localDate";
import {
    MINUTES_PER_HOUR,
    minutesBetween,
    timeBefore,
} from "@/domain/dates/minutes";
import { clockTimeField, localDateField } from "@/domain/entities/fields";
import { averageOf, measure, NIGHTS_NEEDED, recentNights } from "./diary";
import { type DiaryNight, efficiencyOf, type Sleep } from "./night";

const SHORTEST_WINDOW = 6 * MINUTES_PER_HOUR;
const DAYS_BETWEEN_CHANGES = 7;

export const sleepWindowSchema = z
    .object({
        bedtime: clockTimeField,
        risingTime: clockTimeField,
        since: localDateField,
    })
    .refine(
        ({ bedtime, risingTime }) =>
            minutesBetween(bedtime, risingTime) >= SHORTEST_WINDOW
    );

export type SleepWindow = z.infer<typeof sleepWindowSchema>;

export type WindowChange = "shorter" | "same" | "longer" | "atFloor";

export type WindowAdvice =
    | { kind: "stop" }
    | { kind: "needsRisingTime" }
    | { kind: "needsNights"; missing: number }
    | { kind: "tooSoon"; window: SleepWindow; reviewOn: LocalDate }
    | { kind: "offer"; window: SleepWindow; change: WindowChange; week: Sleep };

type Situation = {
    /** Oldest first. */
    diary: DiaryNight[];
    risingTime: ClockTime | undefined;
    current: SleepWindow | undefined;
    today: LocalDate;
};

/** Minutes in bed to add for a week of this efficiency. */
function adjustmentFor(efficiency: number): number {
    if (efficiency < 80) return -30;
    if (efficiency < 85) return -15;
    return efficiency > 90 ? 15 : 0;
}

/** Rounding always gives time in bed, and never takes it. */
const roundUp = (minutes: number) => Math.ceil(minutes / 5) * 5;

function resize(week: Sleep): { length: number; change: WindowChange } {
    const adjustment = adjustmentFor(efficiencyOf(week));
    const length = roundUp(week.inBed) + adjustment;
    const floor = Math.max(SHORTEST_WINDOW, roundUp(week.asleep));
    if (length < floor) return { length: floor, change: "atFloor" };
    if (adjustment === 0) return { length, change: "same" };
    return { length, change: adjustment < 0 ? "shorter" : "longer" };
}

export function hasDozedOff(diary: DiaryNight[], today: LocalDate): boolean {
    return recentNights(diary, today).some(
        ({ night }) => night.sleepiness === "dozed-off"
    );
}

/**
 * For someone whose safety answers allow a window. It moves from the time
 * really spent in bed, so a window that was not kept is never cut further.
 */
export function adviseWindow({
    diary,
    risingTime,
    current,
    today,
}: Situation): WindowAdvice {
    if (hasDozedOff(diary, today)) return { kind: "stop" };

    if (current) {
        const reviewOn = addDays(current.since, DAYS_BETWEEN_CHANGES);
        if (today < reviewOn)
            return { kind: "tooSoon", window: current, reviewOn };
    }

    const nights = measure(recentNights(diary, today))
        .filter(({ morning }) => !current || morning > current.since)
        .slice(-NIGHTS_NEEDED);
    const missing = NIGHTS_NEEDED - nights.length;
    if (missing > 0) return { kind: "needsNights", missing };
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

export function formatSleepWindow(
    window: SleepWindow,
    uses24Hours: boolean
): string {
    return [window.bedtime, window.risingTime]
        .map(time => formatTime(time, uses24Hours))
        .join(" to ");
}

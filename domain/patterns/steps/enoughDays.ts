// Step 2. A link is tested only when there are enough days to judge it.
import type { Factor } from "@/domain/patterns/dailyTable";
import type { Shortfall } from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import { isKnown, type Series } from "@/domain/statistics/series";

/** A health value has no "with" or "without", so those never hold it back. */
export function countDays(factor: Factor, values: Series) {
    const known = values.filter(isKnown);
    const days = known.length;
    if (factor.kind !== "tag")
        return { days, daysWith: days, daysWithout: days, stretches: days };

    let daysWith = 0;
    let stretches = 0;
    let previous = 0;
    for (const value of known) {
        daysWith += value;
        if (value > previous) stretches++;
        previous = value;
    }
    return { days, daysWith, daysWithout: days - daysWith, stretches };
}

export type DayCounts = ReturnType<typeof countDays>;

/** Null when nothing is lacking. */
export function shortfallOf(counts: DayCounts): Shortfall | null {
    const shortfall = {
        days: Math.max(0, RULES.minDays - counts.days),
        daysWith: Math.max(0, RULES.minDaysEachWay - counts.daysWith),
        daysWithout: Math.max(0, RULES.minDaysEachWay - counts.daysWithout),
        stretches: Math.max(0, RULES.minStretches - counts.stretches),
    };
    return Object.values(shortfall).some(Boolean) ? shortfall : null;
}

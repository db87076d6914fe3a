import type { LocalDate } from "../dates/localDate";
import type { HealthDaily } from "../entities/healthDaily";

/** Today's steps are still being counted, so they would look like a slow day. */
export function withoutUnfinishedSteps(
    days: readonly HealthDaily[],
    today: LocalDate
): HealthDaily[] {
    return days.map(day =>
        day.localDate < today ? day : { ...day, steps: null }
    );
}

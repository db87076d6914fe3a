import type { Context } from "@/actions/context";
import {
    listPlanLines,
    replacePlanLines,
} from "@/database/repositories/safetyPlan";
import { toLocalDate } from "@/domain/dates/localDate";
import { linesOf, type Plan, wordingOf } from "@/domain/safetyPlan/plan";

/** A line whose words are unchanged keeps its id and its day. Any other is new. */
export function savePlan(
    { db, ids, clock }: Context<"ids" | "clock">,
    plan: Plan
): Promise<void> {
    const now = clock.now();
    return db.transaction(async tx => {
        const stored = new Map(
            (await listPlanLines(tx)).map(line => [wordingOf(line), line])
        );
        const lines = linesOf(plan).map(line => {
            const same = stored.get(wordingOf(line));
            stored.delete(wordingOf(line));
            const origin = same ?? {
                id: ids.next(),
                localDate: toLocalDate(now),
                createdAt: now.toISOString(),
            };
            return { ...origin, ...line };
        });
        await replacePlanLines(tx, lines);
    });
}

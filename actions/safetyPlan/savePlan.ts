import type { Context } from "@/actions/context";
import {
    listPlanLines,
    replacePlanLines,
} from "@/database/repositories/safetyPlan";
import { momentOf } from "@/domain/dates/localDate";
import { NO_WORDS } from "@/domain/entities/safetyPlanLine";
import { linesOf, type Plan, wordingOf } from "@/domain/safetyPlan/plan";

const byWording = (plan: Plan) =>
    new Map(linesOf(plan).map(line => [wordingOf(line), line]));

/**
 * A line whose words are unchanged keeps its id and its day. Any other is new.
 * `before` is the plan as the editor found it. Only its lines can be in a backup,
 * so only they are marked as removed, and half-typed ones leave nothing behind.
 */
export function savePlan(
    { db, ids, clock }: Context<"ids" | "clock">,
    plan: Plan,
    before: Plan
): Promise<void> {
    const now = clock.now();
    const [wanted, found] = [byWording(plan), byWording(before)];
    return db.transaction(async tx => {
        const stored = await listPlanLines(tx);
        const kept = stored.flatMap(line => {
            const same = wanted.get(wordingOf(line));
            if (same) return { ...line, ...same };
            return found.has(wordingOf(line)) ? { ...line, ...NO_WORDS } : [];
        });
        const storedWordings = new Set(stored.map(wordingOf));
        const added = [...wanted.values()]
            .filter(line => !storedWordings.has(wordingOf(line)))
            .map(line => ({
                ...line,
                id: ids.next(),
                ...momentOf(now),
                createdAt: now.toISOString(),
            }));
        await replacePlanLines(tx, [...kept, ...added]);
    });
}

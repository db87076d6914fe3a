import type { Goal } from "@/domain/entities/goal";

/** A goal of at least three days a week. */
export function aGoal(
    tagId: string,
    since: string,
    fields: Partial<Goal> = {}
): Goal {
    const madeAt = new Date(`${since}T12:00`).toISOString();
    return {
        id: `goal-${tagId}-${since}`,
        tagId,
        direction: "at-least",
        since,
        targets: { [since]: 3 },
        endedOn: null,
        entryId: null,
        createdAt: madeAt,
        updatedAt: madeAt,
        ...fields,
    };
}

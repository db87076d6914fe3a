import { desc, eq } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { activityTags, experiments } from "@/database/schema/records";
import type { Experiment } from "@/domain/entities/experiment";

const { id, since, createdAt } = experiments;
const NEWEST_FIRST = [desc(since), desc(createdAt), id];

/** Newest first, as they are stored. Pass them through `oneAtATime` before use. */
export function listStoredExperiments(db: Queries): Promise<Experiment[]> {
    return db
        .select()
        .from(experiments)
        .orderBy(...NEWEST_FIRST)
        .all();
}

/** The same, each with its tag if that is stored. */
export function listStoredExperimentsWithTags(db: Queries) {
    return db
        .select({ experiment: experiments, tag: activityTags })
        .from(experiments)
        .leftJoin(activityTags, eq(activityTags.id, experiments.tagId))
        .orderBy(...NEWEST_FIRST)
        .all();
}

export async function putExperiment(
    db: Queries,
    experiment: Experiment
): Promise<void> {
    await db
        .insert(experiments)
        .values(experiment)
        .onConflictDoUpdate({ target: id, set: experiment });
}

export async function deleteExperiment(
    db: Queries,
    experimentId: string
): Promise<void> {
    await db.delete(experiments).where(eq(id, experimentId));
}

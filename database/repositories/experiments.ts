import { desc, eq } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { experiments } from "@/database/schema/records";
import type { Experiment } from "@/domain/entities/experiment";

const { id, since, createdAt } = experiments;

/** Newest first, as they are stored. Pass them through `oneAtATime` before use. */
export function listStoredExperiments(db: Queries): Promise<Experiment[]> {
    return db
        .select()
        .from(experiments)
        .orderBy(desc(since), desc(createdAt), id)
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

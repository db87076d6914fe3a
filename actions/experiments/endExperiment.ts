// None of these asks for Pro: an experiment that has begun can always be finished.
import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import {
    deleteExperiment,
    listStoredExperiments,
    putExperiment,
} from "@/database/repositories/experiments";
import { listDayMoods } from "@/database/repositories/moodEntries";
import { eachDay, type LocalDate, toLocalDate } from "@/domain/dates/localDate";
import { datesOf, type Experiment } from "@/domain/entities/experiment";
import { Refusal } from "@/domain/errors/Refusal";
import { hasEnded, oneAtATime, stageOf } from "@/domain/experiments/plan";

/**
 * Finds an experiment that is about to end. Any that gave way to it in an import
 * is first stored as stopped, or it would start up again.
 */
async function findToEnd(tx: Queries, id: string, updatedAt: string) {
    const stored = await listStoredExperiments(tx);
    const all = oneAtATime(stored);
    for (const [index, experiment] of all.entries())
        if (experiment !== stored[index])
            await putExperiment(tx, { ...experiment, updatedAt });
    return all.find(experiment => experiment.id === id);
}

type Ending = (
    tx: Queries,
    experiment: Experiment,
    today: LocalDate
) => Promise<Partial<Experiment>>;

/** An experiment ends only once, so one that has ended is left as it is. */
function end(
    { db, clock }: Context<"clock">,
    id: string,
    ending: Ending
): Promise<void> {
    const now = clock.now();
    const updatedAt = now.toISOString();
    return db.transaction(async tx => {
        const experiment = await findToEnd(tx, id, updatedAt);
        if (!experiment || hasEnded(experiment)) return;
        const changes = await ending(tx, experiment, toLocalDate(now));
        await putExperiment(tx, { ...experiment, ...changes, updatedAt });
    });
}

export function stopExperiment(context: Context<"clock">, id: string) {
    return end(context, id, async (_tx, _experiment, today) => ({
        stoppedOn: today,
    }));
}

/** Keeps each day's mood as it stands now, so that no later edit can change the verdict. */
export function openResult(context: Context<"clock">, id: string) {
    return end(context, id, async (tx, experiment, today) => {
        if (stageOf(experiment, today) !== "ready")
            throw new Refusal("The result opens once all six weeks are over.");
        const dates = datesOf(experiment);
        const days = await listDayMoods(tx, dates);
        const averages = new Map(days.map(day => [day.localDate, day.average]));
        return {
            moods: eachDay(dates).map(date => averages.get(date) ?? null),
        };
    });
}

/** Its tag and its check-ins stay. */
export function removeExperiment(
    { db, clock }: Context<"clock">,
    id: string
): Promise<void> {
    return db.transaction(async tx => {
        await findToEnd(tx, id, clock.now().toISOString());
        await deleteExperiment(tx, id);
    });
}

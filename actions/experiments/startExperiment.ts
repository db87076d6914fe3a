import type { Context } from "@/actions/context";
import { readAccess } from "@/actions/pro/readAccess";
import { obtainTag } from "@/actions/tags/tags";
import { updateTag } from "@/database/repositories/activityTags";
import { putExperiment } from "@/database/repositories/experiments";
import { addDays, toLocalDate } from "@/domain/dates/localDate";
import { parseOrRefuse } from "@/domain/errors/parseOrRefuse";
import { Refusal } from "@/domain/errors/Refusal";
import {
    type ExperimentForm,
    experimentFormSchema,
    findTagFor,
    type Habit,
    obstacleTo,
} from "@/domain/experiments/offer";
import { PAIRS, planFrom } from "@/domain/experiments/plan";
import { ideaFor } from "@/domain/experiments/wording";
import { readExperiments } from "./readExperiments";

/** Draws and stores the whole plan, and gives the experiment's id. It begins tomorrow, since today may be nearly over. */
export async function startExperiment(
    context: Context<"chance" | "clock" | "ids" | "secrets">,
    { habit, ...form }: ExperimentForm & { habit: Habit }
): Promise<string> {
    const { db, chance, clock, ids } = context;
    const { note } = parseOrRefuse(experimentFormSchema, form);
    if (!(await readAccess(context)).can("experiments"))
        throw new Refusal("Experiments are part of Pro.");
    const now = clock.now();
    const today = toLocalDate(now);

    return db.transaction(async tx => {
        const facts = await readExperiments(tx, today);
        const tag = findTagFor(habit, facts.tags);
        const obstacle = obstacleTo(facts, tag ?? habit);
        if (obstacle) throw new Refusal(obstacle.message);

        const tagId = tag?.id ?? (await obtainTag(tx, context, habit.name));
        const updatedAt = now.toISOString();
        if (!tag)
            await updateTag(tx, tagId, { icon: ideaFor(habit)?.icon ?? null });
        if (tag?.archived)
            await updateTag(tx, tagId, { archived: false, updatedAt });

        const id = ids.next();
        await putExperiment(tx, {
            id,
            tagId,
            note: note || null,
            since: addDays(today, 1),
            plan: planFrom(chance.tosses(PAIRS)),
            stoppedOn: null,
            moods: null,
            createdAt: updatedAt,
            updatedAt,
        });
        return id;
    });
}

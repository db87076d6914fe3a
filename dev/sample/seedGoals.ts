import { insertMany } from "@/database/insertMany";
import { goals } from "@/database/schema/records";
import { addDays, toInstant } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import type { Goal } from "@/domain/entities/goal";
import type { Seeder } from "./sample";

const { exercise, screenTime, social } = BUILT_IN_TAGS;

/** One goal that was paused and then raised, one limit, and one that has ended. */
export const seedGoals: Seeder = async (tx, { size, today, random }) => {
    /** The day that is this share of the sample ago. */
    const ago = (share: number) =>
        addDays(today, -Math.round(size.days * share));

    const goal = (
        tagId: string,
        targets: Goal["targets"],
        fields?: Partial<Goal>
    ): Goal => {
        const days = Object.keys(targets).sort();
        const [since = today] = days;
        const changedOn = fields?.endedOn ?? days.at(-1) ?? since;
        return {
            id: random.id(),
            tagId,
            direction: "at-least",
            since,
            targets,
            endedOn: null,
            entryId: null,
            createdAt: toInstant(since, "20:00").toISOString(),
            updatedAt: toInstant(changedOn, "20:00").toISOString(),
            ...fields,
        };
    };

    await insertMany(tx, goals, [
        goal(social.id, { [ago(0.95)]: 2 }, { endedOn: ago(0.6) }),
        goal(exercise.id, { [ago(0.9)]: 2, [ago(0.35)]: null, [ago(0.28)]: 3 }),
        goal(screenTime.id, { [ago(0.5)]: 2 }, { direction: "at-most" }),
    ]);
};

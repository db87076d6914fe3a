import type { Queries } from "@/database/database";
import { listTags } from "@/database/repositories/activityTags";
import { listStoredExperimentsWithTags } from "@/database/repositories/experiments";
import {
    listCheckIns,
    listDayMoods,
} from "@/database/repositories/moodEntries";
import {
    activityTags,
    experiments,
    moodEntries,
} from "@/database/schema/records";
import { eachDay, lastDays, type LocalDate } from "@/domain/dates/localDate";
import { datesOf } from "@/domain/entities/experiment";
import { areHardDays, RECENT_DAYS } from "@/domain/experiments/offer";
import {
    isHabitDay,
    oneAtATime,
    type TaggedExperiment,
} from "@/domain/experiments/plan";
import { countTagDays } from "@/domain/tags/countTagDays";
import { awaitAll } from "@/domain/work/awaitAll";

export const EXPERIMENT_TABLES = [experiments, activityTags, moodEntries];

/** Newest first. */
export async function listExperiments(
    db: Queries
): Promise<TaggedExperiment[]> {
    const rows = await listStoredExperimentsWithTags(db);
    const stored = rows.map(row => row.experiment);
    return oneAtATime(stored).flatMap((experiment, index) => {
        const tag = rows[index]?.tag;
        return tag ? { experiment, tag } : [];
    });
}

/** Every experiment, and the facts that say whether another may begin. */
export async function readExperiments(db: Queries, today: LocalDate) {
    const recent = lastDays(RECENT_DAYS, today);
    const { checkIns, ...records } = await awaitAll({
        all: listExperiments(db),
        tags: listTags(db),
        recentDays: listDayMoods(db, recent),
        checkIns: listCheckIns(db, recent),
    });
    return {
        ...records,
        today,
        experiments: records.all.map(({ experiment }) => experiment),
        tagDays: countTagDays(checkIns),
    };
}

export type Experiments = Awaited<ReturnType<typeof readExperiments>>;

/** One experiment's page. It gives no mood of an open experiment, so no screen can show a running result. */
export async function readExperiment(
    db: Queries,
    id: string,
    today: LocalDate
) {
    const found = (await listExperiments(db)).find(
        ({ experiment }) => experiment.id === id
    );
    if (!found) return null;
    const { experiment, tag } = found;
    const { checkIns, recentDays } = await awaitAll({
        checkIns: listCheckIns(db, datesOf(experiment)),
        recentDays: listDayMoods(db, lastDays(RECENT_DAYS, today)),
    });
    const done = checkIns.filter(
        ({ localDate, tagIds }) =>
            tagIds.includes(tag.id) && isHabitDay(experiment, localDate)
    );
    const checkInDays = new Set(checkIns.map(({ localDate }) => localDate));
    return {
        ...found,
        today,
        doneDays: [...new Set(done.map(({ localDate }) => localDate))],
        emptyDays: eachDay(datesOf(experiment)).filter(
            date => !checkInDays.has(date)
        ),
        areHardDays: areHardDays({ recentDays, today }),
    };
}

export type ExperimentPage = NonNullable<
    Awaited<ReturnType<typeof readExperiment>>
>;

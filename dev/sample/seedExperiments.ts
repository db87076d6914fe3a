import { listTags } from "@/database/repositories/activityTags";
import { putExperiment } from "@/database/repositories/experiments";
import { listDayMoods } from "@/database/repositories/moodEntries";
import { addDays, eachDay, toInstant } from "@/domain/dates/localDate";
import { datesOf } from "@/domain/entities/experiment";
import { PAIRS, planFrom } from "@/domain/experiments/plan";
import type { Seeder } from "./sample";

const EXPERIMENTS = [
    {
        name: "exercise",
        note: "Half an hour, any kind",
        daysAgo: 110,
        end: "result",
        fromDays: 120,
    },
    { name: "cooking", note: null, daysAgo: 60, end: "stop", fromDays: 120 },
    {
        name: "music",
        note: "Three songs, before bed",
        daysAgo: 8,
        end: null,
        fromDays: 365,
    },
] as const;
const STOPPED_AFTER = 9;

/** The days are lived already, so each plan is fitted to them: the habit gets the day of a pair on which it was done. */
export const seedExperiments: Seeder = async (
    tx,
    { size, days, today, random }
) => {
    const tags = await listTags(tx);
    const habitsOn = new Map(days.map(day => [day.date, day.habits]));

    for (const { name, note, daysAgo, end, fromDays } of EXPERIMENTS) {
        const tag = tags.find(each => each.name === name);
        if (!tag || size.days < fromDays) continue;
        const since = addDays(today, -daysAgo);
        const didOn = (day: number) =>
            habitsOn.get(addDays(since, day))?.includes(name) ?? false;
        const tosses = Array.from({ length: PAIRS }, (_, pair) =>
            didOn(2 * pair) === didOn(2 * pair + 1)
                ? random.chance(0.5)
                : didOn(2 * pair)
        );

        const dates = datesOf({ since });
        const lived = await listDayMoods(tx, dates);
        const moods = eachDay(dates).map(
            date => lived.find(day => day.localDate === date)?.average ?? null
        );
        const madeOn = addDays(since, -1);
        const stoppedOn = end === "stop" ? addDays(since, STOPPED_AFTER) : null;
        const editedOn =
            end === "result" ? addDays(dates.to, 1) : (stoppedOn ?? madeOn);
        await putExperiment(tx, {
            id: random.id(),
            tagId: tag.id,
            note,
            since,
            plan: planFrom(tosses),
            stoppedOn,
            moods: end === "result" ? moods : null,
            createdAt: toInstant(madeOn, "20:00").toISOString(),
            updatedAt: toInstant(editedOn, "20:00").toISOString(),
        });
    }
};

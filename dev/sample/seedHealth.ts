import { insertMany } from "@/database/insertMany";
import { healthProgress } from "@/database/repositories/healthProgress";
import { updateSettings } from "@/database/repositories/settings";
import { healthDaily } from "@/database/schema/records";
import { addDays } from "@/domain/dates/localDate";
import type { HealthDaily } from "@/domain/entities/healthDaily";
import type { Random } from "./random";
import type { SampleDay, Seeder } from "./sample";

type Day = Pick<SampleDay, "date" | "sleepMinutes" | "habits">;

/** What a phone and a watch would have measured. Now and then the watch is left off. */
export function measureDay(
    { date, sleepMinutes, habits }: Day,
    random: Random
): HealthDaily {
    const woreWatch = random.chance(0.94);
    const walked =
        (habits.includes("outdoors") ? 2200 : 0) +
        (habits.includes("exercise") ? 1200 : 0);
    return {
        localDate: date,
        steps: Math.round(6000 * Math.exp(random.normal(0, 0.35)) + walked),
        sleepMinutes: woreWatch ? sleepMinutes : null,
        restingHr: woreWatch ? Math.round(random.normal(62, 2.5)) : null,
    };
}

export const seedHealth: Seeder = async (tx, { size, days, today, random }) => {
    const from = addDays(today, -size.days);
    await insertMany(
        tx,
        healthDaily,
        days.map(day => measureDay(day, random))
    );
    await healthProgress.write(tx, {
        covered: { from, to: today },
        sharedFrom: from,
    });
    await updateSettings(tx, { healthLinked: true });
};

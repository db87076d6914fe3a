import { insertMany } from "@/database/insertMany";
import { putFrog } from "@/database/repositories/pond";
import { visitors } from "@/database/schema/records";
import { addDays, toInstant } from "@/domain/dates/localDate";
import { FROG_ID } from "@/domain/entities/frog";
import { NEVER_EDITED } from "@/domain/entities/mergeRules";
import { VISITOR_IDS } from "@/domain/entities/visitor";
import type { Seeder } from "./sample";

/** A sample of at least so many days has met so many visitors. The decade's pond is full. */
const MET_BY_DAY = [
    [366, 24],
    [365, 22],
    [120, 19],
    [0, 13],
] as const;

export const seedPond: Seeder = async (tx, { size, today }) => {
    const met = MET_BY_DAY.find(([days]) => size.days >= days)?.[1] ?? 0;
    const span = Math.min(size.days, 400);
    const dayOf = (index: number) =>
        addDays(today, Math.floor((span * index) / met) - size.days);

    await insertMany(
        tx,
        visitors,
        VISITOR_IDS.slice(0, met).map((id, index) => ({
            id,
            localDate: dayOf(index),
            arrivedAt: toInstant(dayOf(index), "21:00").toISOString(),
            isSitting: null,
            updatedAt: NEVER_EDITED,
        }))
    );
    await putFrog(tx, {
        id: FROG_ID,
        name: "Pickle",
        updatedAt: toInstant(dayOf(1)).toISOString(),
    });
};

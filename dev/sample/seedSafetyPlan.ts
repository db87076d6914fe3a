import { insertMany } from "@/database/insertMany";
import { safetyPlanLines } from "@/database/schema/records";
import { addDays, toInstant } from "@/domain/dates/localDate";
import type { PlanPart } from "@/domain/entities/safetyPlanLine";
import type { Seeder } from "./sample";

/** The numbers are from a range that is kept for fiction. */
const LINES: [part: PlanPart, text: string, phone?: string][] = [
    ["signs", "I stop answering messages"],
    ["signs", "Awake at three, going over everything"],
    ["helps", "A long shower, then clean clothes"],
    ["helps", "Walking round the block with a podcast"],
    ["places", "The library, upstairs by the window"],
    ["people", "My sister", "202 555 0143"],
    ["professionals", "My doctor's surgery", "202 555 0178"],
    ["home", "Keep no alcohol in the flat on bad weeks"],
];

export const seedSafetyPlan: Seeder = (tx, { today, random }) => {
    const localDate = addDays(today, -17);
    return insertMany(
        tx,
        safetyPlanLines,
        LINES.map(([part, text, phone = null], position) => ({
            id: random.id(),
            part,
            text,
            phone,
            position,
            localDate,
            localTime: "11:00",
            createdAt: toInstant(localDate, "11:00").toISOString(),
        }))
    );
};

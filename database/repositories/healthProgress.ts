import { z } from "zod";
import { localDateField } from "@/domain/entities/fields";
import { healthDailySchema } from "@/domain/entities/healthDaily";
import { stateValue } from "./storedValue";

/** How far the health link has read. There is none while the link is off. */
export const healthProgress = stateValue(
    "health.progress",
    z.object({
        covered: z.object({ from: localDateField, to: localDateField }),
        sharedFrom: localDateField,
        lastRead: z.array(healthDailySchema).optional(),
    })
);

import { z } from "zod";
import type { Queries } from "@/database/database";
import { instantField } from "@/domain/entities/fields";
import { stateValue } from "./storedValue";

/** Present while the user agrees that text may go to the model. */
export const aiConsent = stateValue(
    "aiConsent",
    z.object({
        agreedAt: instantField,
        /** They were asked about cards too, which can hold a note or an answer. */
        coversCards: z.boolean().optional(),
    })
);

export async function hasAiConsent(db: Queries): Promise<boolean> {
    return (await aiConsent.read(db)) !== null;
}

export async function hasCardConsent(db: Queries): Promise<boolean> {
    return (await aiConsent.read(db))?.coversCards === true;
}

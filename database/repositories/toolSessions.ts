import { between, desc } from "drizzle-orm";
import { z } from "zod";
import type { Queries } from "@/database/database";
import { toolSessions } from "@/database/schema/records";
import type { DateRange } from "@/domain/dates/localDate";
import { idField } from "@/domain/entities/fields";
import type { ToolSession } from "@/domain/entities/toolSession";
import { BREATHING_KINDS, SESSION_MINUTES } from "@/domain/tools/breathing";
import { SENSES } from "@/domain/tools/grounding";
import { draftValue, stateValue } from "./storedValue";

const { localDate, completedAt } = toolSessions;

const breathingChoiceSchema = z.object({
    kind: z.enum(BREATHING_KINDS),
    minutes: z.literal(SESSION_MINUTES),
    vibrates: z.boolean(),
});

export type BreathingChoice = z.infer<typeof breathingChoiceSchema>;

export const lastBreathingChoice = stateValue(
    "tools.breathing",
    breathingChoiceSchema
);

/** The check-in after which Home's offer of breathing was put away. */
export const breathingDeclinedAfter = stateValue(
    "tools.offerDeclinedAfter",
    idField
);

export const groundingDraft = draftValue(
    "grounding",
    z.partialRecord(z.enum(SENSES), z.string())
);

export async function insertToolSession(
    db: Queries,
    session: ToolSession
): Promise<void> {
    await db.insert(toolSessions).values(session);
}

export async function countToolSessions(
    db: Queries,
    { from, to }: DateRange
): Promise<number> {
    return db.$count(toolSessions, between(localDate, from, to));
}

/** When a tool was last finished. */
export async function findLastToolTime(db: Queries): Promise<string | null> {
    const [row] = await db
        .select({ completedAt })
        .from(toolSessions)
        .orderBy(desc(localDate), desc(completedAt))
        .limit(1);
    return row?.completedAt ?? null;
}

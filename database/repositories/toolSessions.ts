import { and, between, desc, eq, isNotNull } from "drizzle-orm";
import { z } from "zod";
import type { Queries } from "@/database/database";
import type { Page } from "@/database/page";
import { toolSessions } from "@/database/schema/records";
import { walksDays } from "@/database/walksDays";
import type { DateRange } from "@/domain/dates/localDate";
import {
    type FeltAfter,
    TOOL_KINDS,
    type ToolSession,
} from "@/domain/entities/toolSession";
import { BREATHING_KINDS, SESSION_MINUTES } from "@/domain/tools/breathing";
import {
    ANSWERS_COUNTED,
    tallyOf,
    type ToolTally,
} from "@/domain/tools/whatHelped";
import { draftValue, stateValue } from "./storedValue";

const { localDate, completedAt, feltAfter } = toolSessions;

const breathingChoiceSchema = z.object({
    kind: z.enum(BREATHING_KINDS),
    minutes: z.literal(SESSION_MINUTES),
    vibrates: z.boolean(),
    // Release 1.0 stored neither.
    hasTones: z.boolean().default(false),
    hasRain: z.boolean().default(false),
});

export type BreathingChoice = z.infer<typeof breathingChoiceSchema>;

export const lastBreathingChoice = stateValue(
    "tools.breathing",
    breathingChoiceSchema
);

/** True once the user has turned off the offer that follows a hard check-in. */
export const nextStepTurnedOff = stateValue("tools.nextStepOff", z.boolean());

export const groundingDraft = draftValue("grounding");

export async function insertToolSession(
    db: Queries,
    session: ToolSession
): Promise<void> {
    await db.insert(toolSessions).values(session);
}

export async function findToolSession(
    db: Queries,
    id: string
): Promise<ToolSession | null> {
    const [session] = await db
        .select()
        .from(toolSessions)
        .where(eq(toolSessions.id, id));
    return session ?? null;
}

/** Newest first. */
export async function listToolSessions(
    db: Queries,
    { limit, offset }: Page
): Promise<ToolSession[]> {
    return db
        .select()
        .from(toolSessions)
        .where(walksDays(localDate))
        .orderBy(desc(localDate), desc(completedAt))
        .limit(limit)
        .offset(offset);
}

export async function setFeltAfter(
    db: Queries,
    id: string,
    felt: FeltAfter
): Promise<void> {
    await db
        .update(toolSessions)
        .set({ feltAfter: felt })
        .where(eq(toolSessions.id, id));
}

/** Each tool's latest answers, counted. An index holds just the answered sessions. */
export function listToolTallies(db: Queries): Promise<ToolTally[]> {
    return Promise.all(
        TOOL_KINDS.map(async kind => {
            const rows = await db
                .select({ feltAfter })
                .from(toolSessions)
                .where(and(eq(toolSessions.kind, kind), isNotNull(feltAfter)))
                .orderBy(desc(localDate), desc(completedAt))
                .limit(ANSWERS_COUNTED);
            return tallyOf(
                kind,
                rows.map(row => row.feltAfter)
            );
        })
    );
}

export async function deleteToolSession(
    db: Queries,
    id: string
): Promise<void> {
    await db.delete(toolSessions).where(eq(toolSessions.id, id));
}

export async function countToolSessions(
    db: Queries,
    { from, to }: DateRange
): Promise<number> {
    return db.$count(toolSessions, between(localDate, from, to));
}

/** When a tool was last finished. */
export async function findLastToolTime(db: Queries): Promise<string | null> {
    const [last] = await listToolSessions(db, { limit: 1, offset: 0 });
    return last?.completedAt ?? null;
}

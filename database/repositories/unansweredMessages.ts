// Which unanswered messages go along with the next one in their conversation.
// Only sending marks them, so imported ones never go to the model unasked.
import { z } from "zod";
import type { Queries } from "@/database/database";
import { countField, idField } from "@/domain/entities/fields";
import { stateValue } from "./storedValue";

/** Pairs of a conversation's id and the position of its first such message. */
export const firstUnanswered = stateValue(
    "unansweredMessages",
    z.array(z.tuple([idField, countField]))
);

export const abandonAllUnanswered = firstUnanswered.clear;

/** Marks one more message, and gives the position of the first. Call it inside a transaction. */
export async function markUnanswered(
    tx: Queries,
    { conversationId, position }: { conversationId: string; position: number }
): Promise<number> {
    const all = new Map(await firstUnanswered.read(tx));
    const first = Math.min(position, all.get(conversationId) ?? position);
    await firstUnanswered.write(tx, [...all.set(conversationId, first)]);
    return first;
}

/**
 * Stops the unanswered messages from being sent with the next one. Call it inside a
 * transaction.
 */
export async function abandonUnanswered(tx: Queries, conversationId: string) {
    const all = new Map(await firstUnanswered.read(tx));
    if (all.delete(conversationId)) await firstUnanswered.write(tx, [...all]);
}

// The conversations whose latest messages the memory has yet to take in. Only
// sending adds one, so imported conversations never go to the model unasked.
import { z } from "zod";
import type { Queries } from "@/database/database";
import { countField, idField, instantField } from "@/domain/entities/fields";
import { stateValue } from "./storedValue";

const itemSchema = z.object({
    conversationId: idField,
    fromPosition: countField,
    waitingSince: instantField,
});

export type BacklogItem = z.infer<typeof itemSchema>;

const backlog = stateValue("memoryBacklog", z.array(itemSchema));

export const clearBacklog = backlog.clear;

export async function listBacklog(db: Queries): Promise<BacklogItem[]> {
    return (await backlog.read(db)) ?? [];
}

export async function findBacklogItem(db: Queries, conversationId: string) {
    const items = await listBacklog(db);
    return items.find(item => item.conversationId === conversationId);
}

async function listOthers(db: Queries, conversationId: string) {
    const items = await listBacklog(db);
    return items.filter(item => item.conversationId !== conversationId);
}

/** Call it inside a transaction. */
export async function putBacklogItem(tx: Queries, item: BacklogItem) {
    const others = await listOthers(tx, item.conversationId);
    await backlog.write(tx, [...others, item]);
}

/** Call it inside a transaction. */
export async function deleteBacklogItem(tx: Queries, conversationId: string) {
    await backlog.write(tx, await listOthers(tx, conversationId));
}

import type { Queries } from "../../database/database";
import { messageDraftOf } from "../../database/repositories/conversations";
import type { Context } from "../context";
import { condenseConversations } from "./condenseConversations";
import { mayStartConversation } from "./dailyLimit";

async function carryDraftOver(tx: Queries, from: string) {
    const [old, fresh] = [messageDraftOf(from), messageDraftOf(null)];
    const unsent = await old.read(tx);
    if (!unsent) return;
    const waiting = await fresh.read(tx);
    await fresh.write(tx, waiting ? `${waiting}\n\n${unsent}` : unsent);
    await old.clear(tx);
}

/**
 * Gives the id for a new conversation, or null at the daily limit. It spends
 * nothing. `after` is a full conversation whose unsent text should come along.
 */
export async function openNewConversation(
    context: Context<"clock" | "ids" | "relay" | "secrets">,
    after?: string
): Promise<string | null> {
    if (!(await mayStartConversation(context.db, context))) return null;
    if (after) await context.db.transaction(tx => carryDraftOver(tx, after));
    // The user has moved on, and the coach should know what was said before.
    condenseConversations(context, 0).catch(() => {});
    return context.ids.next();
}

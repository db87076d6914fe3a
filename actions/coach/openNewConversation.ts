import type { Context } from "@/actions/context";
import { adoptUnsentDraft } from "@/database/repositories/conversations";
import { condenseConversations } from "./condenseConversations";
import { mayStartConversation } from "./dailyLimit";

/** Gives the id for a new conversation, or null at the daily limit. It spends nothing. */
export async function openNewConversation(
    context: Context<"clock" | "ids" | "relay" | "secrets">
): Promise<string | null> {
    if (!(await mayStartConversation(context.db, context))) return null;
    // The first reply waits for the memory, so it is updated while the user types.
    condenseConversations(context, { idleMs: 0 }).catch(() => {});
    const id = context.ids.next();
    await adoptUnsentDraft(context.db, id);
    return id;
}

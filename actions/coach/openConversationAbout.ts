import type { Context } from "@/actions/context";
import { wholeCard } from "@/domain/coach/cards/cardSource";
import type { Topic } from "@/domain/coach/cards/topic";
import { assessRisk } from "@/domain/risk/assessRisk";
import { openNewConversation } from "./openNewConversation";
import { findCardSource } from "./readCardSource";

/**
 * Gives the id for a new conversation. At the daily limit it says instead whether
 * the record shows risk, so that nothing is sold to its writer.
 */
export async function openConversationAbout(
    context: Context<"clock" | "ids" | "locale" | "relay" | "secrets">,
    topic: Topic
): Promise<{ id: string } | { isAtRisk: boolean }> {
    const id = await openNewConversation(context);
    if (id) return { id };
    const source = await findCardSource(context, topic);
    const lines = source ? wholeCard(source).lines : [];
    return { isAtRisk: assessRisk(lines.join("\n")).level !== "none" };
}

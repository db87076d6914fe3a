import type { Context } from "@/actions/context";
import { updateConversation } from "@/database/repositories/conversations";
import { titleSchema } from "@/domain/coach/conversationRules";
import { parseOrRefuse } from "@/domain/errors/parseOrRefuse";

export async function renameConversation(
    { db, clock }: Context<"clock">,
    { id, title }: { id: string; title: string }
): Promise<void> {
    await updateConversation(db, id, {
        title: parseOrRefuse(titleSchema, title),
        updatedAt: clock.now().toISOString(),
    });
}

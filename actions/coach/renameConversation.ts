import { updateConversation } from "../../database/repositories/conversations";
import { renameSchema } from "../../domain/coach/conversationRules";
import type { Context } from "../context";

export async function renameConversation(
    { db, clock }: Context<"clock">,
    { id, title }: { id: string; title: string }
): Promise<void> {
    await updateConversation(db, id, {
        ...renameSchema.parse({ title }),
        updatedAt: clock.now().toISOString(),
    });
}

import type { Database } from "../../database/database";
import { updateConversation } from "../../database/repositories/conversations";
import { renameSchema } from "../../domain/coach/conversationRules";
import type { Clock } from "../../services/clock/clock";

export async function renameConversation(
    { db, clock }: { db: Database; clock: Clock },
    { id, title }: { id: string; title: string }
): Promise<void> {
    await updateConversation(db, id, {
        ...renameSchema.parse({ title }),
        updatedAt: clock.now().toISOString(),
    });
}

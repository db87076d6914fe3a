import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import { aiConsent, hasAiConsent } from "@/database/repositories/aiConsent";
import { clearBacklog } from "@/database/repositories/memoryBacklog";
import { abandonAllUnanswered } from "@/database/repositories/unansweredMessages";
import { Refusal } from "@/domain/errors/Refusal";

export function giveAiConsent({ db, clock }: Context<"clock">) {
    return aiConsent.write(db, { agreedAt: clock.now().toISOString() });
}

/**
 * Stops anything more from going to the model. Calls under way are cancelled,
 * unanswered messages are not sent again, and no more messages are added to the
 * memory.
 */
export async function withdrawAiConsent(context: Context<"relay">) {
    await context.db.transaction(async tx => {
        await aiConsent.clear(tx);
        await clearBacklog(tx);
        await abandonAllUnanswered(tx);
    });
    context.relay.cancelAll();
}

export async function requireAiConsent(db: Queries): Promise<void> {
    if (!(await hasAiConsent(db)))
        throw new Refusal("Nothing is sent to the AI until you agree to it.");
}

import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import {
    aiConsent,
    hasAiConsent,
    hasCardConsent,
} from "@/database/repositories/aiConsent";
import { clearBacklog } from "@/database/repositories/memoryBacklog";
import { abandonAllUnanswered } from "@/database/repositories/unansweredMessages";
import { hasCard } from "@/domain/coach/cards/card";
import { Refusal } from "@/domain/errors/Refusal";

export function giveAiConsent(
    { db, clock }: Context<"clock">,
    scope: { coversCards?: boolean } = {}
) {
    return aiConsent.write(db, {
        agreedAt: clock.now().toISOString(),
        ...scope,
    });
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

/** For a message that the user sends. One with a card needs a consent of its own. */
export async function requireConsentFor(db: Queries, text: string) {
    await requireAiConsent(db);
    if (hasCard(text) && !(await hasCardConsent(db)))
        throw new Refusal("No card is sent to the AI until you agree to it.");
}

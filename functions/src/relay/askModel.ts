import type { Reply } from "@/domain/relay/contract";
import { RelayError } from "@/domain/relay/RelayError";
import type { CallContext } from "./callContext";
import type { ChatMessage } from "./model/model";
import { mostTokensFor } from "./model/tokens";
import { readReply } from "./readReply";
import { reserveTokens } from "./reserveTokens";

/** Counts the call, streams the answer to the app, and gives it whole. */
export async function askModel(
    prompt: ChatMessage[],
    context: CallContext
): Promise<Reply> {
    // If the model never reports the cost, the call stays counted at the most that
    // it could cost.
    let cost = mostTokensFor(prompt);
    const settle = await reserveTokens(context, cost);
    try {
        const pieces = context.model.answer(prompt, {
            signal: context.signal,
            onCost: tokens => (cost = tokens),
        });
        const reply = await readReply(pieces, context.sendPiece);
        if (reply.text === "") throw new RelayError("unavailable");
        return reply;
    } finally {
        await settle(cost);
    }
}

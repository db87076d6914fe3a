import type { ModelText } from "@/domain/relay/contract";
import { RelayError } from "@/domain/relay/RelayError";
import type { CallContext } from "./callContext";
import { readHelpMarker } from "./helpMarker";
import type { ChatMessage } from "./model/model";
import { mostTokensFor } from "./model/tokens";
import { reserveTokens } from "./reserveTokens";

/** Counts the call, streams the answer to the app, and gives it whole. */
export async function askModel(
    prompt: ChatMessage[],
    context: CallContext
): Promise<ModelText> {
    // If the model never reports the cost, the call stays counted at the most that
    // it could cost.
    let cost = mostTokensFor(prompt);
    const settle = await reserveTokens(context, cost);
    let whole = "";
    let needsHelp = false;
    try {
        const pieces = context.model.answer(prompt, {
            signal: context.signal,
            onCost: tokens => (cost = tokens),
        });
        for await (const piece of readHelpMarker(pieces)) {
            // Firebase's client drops an event that holds either Unicode separator.
            const text = piece.text.replace(/[\u2028\u2029]/g, "\n");
            whole += text;
            needsHelp ||= piece.needsHelp;
            context.sendPiece({ ...piece, text });
        }
    } finally {
        await settle(cost);
    }
    if (whole.trim() === "") throw new RelayError("unavailable");
    return { text: whole.trim(), needsHelp };
}

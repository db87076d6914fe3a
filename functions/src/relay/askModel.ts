import type { ModelText } from "@/domain/relay/contract";
import { MODEL_CALLS_PER_DAY } from "@/domain/relay/limits";
import { RelayError } from "@/domain/relay/RelayError";
import type { CallContext } from "./callContext";
import { readHelpMarker } from "./helpMarker";
import type { ChatMessage } from "./model/model";
import { todayInUtc } from "./today";

/** One purchase can be restored under many uids, so Pro is counted by purchase. */
async function countModelCall({ usage, uid, pro, now }: CallContext) {
    const isAllowed = await usage.countModelCall(
        pro?.purchaseHash ?? uid,
        todayInUtc(now),
        MODEL_CALLS_PER_DAY[pro ? "pro" : "free"]
    );
    if (!isAllowed) throw new RelayError("ceiling");
}

/** Counts the call, streams the answer to the app, and gives it whole. */
export async function askModel(
    prompt: ChatMessage[],
    context: CallContext
): Promise<ModelText> {
    await countModelCall(context);
    const pieces = context.model.answer(prompt, context.signal);
    let whole = "";
    let needsHelp = false;
    for await (const piece of readHelpMarker(pieces)) {
        // Firebase's client drops an event that holds either Unicode separator.
        const text = piece.text.replace(/[\u2028\u2029]/g, "\n");
        whole += text;
        needsHelp ||= piece.needsHelp;
        context.sendPiece({ ...piece, text });
    }
    if (whole.trim() === "") throw new RelayError("unavailable");
    return { text: whole.trim(), needsHelp };
}

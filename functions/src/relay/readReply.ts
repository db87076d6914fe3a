import type { ModelText, Reply } from "@/domain/relay/contract";
import { isCalming, type ReplyButton } from "@/domain/relay/replyButtons";
import { readMarkers } from "./markers";

/** Passes on a model's answer as it comes, without its markers, and gives it whole. */
export async function readReply(
    pieces: AsyncIterable<string>,
    onPiece: (piece: ModelText) => void = () => {}
): Promise<Reply> {
    let whole = "";
    let needsHelp = false;
    let button: ReplyButton | undefined;
    for await (const piece of readMarkers(pieces)) {
        // Firebase's client drops an event that holds either Unicode separator.
        const text = piece.text.replace(/[\u2028\u2029]/g, "\n");
        whole += text;
        needsHelp ||= piece.needsHelp;
        button = piece.button ?? button;
        onPiece({ text, needsHelp: piece.needsHelp });
    }
    const reply = { text: whole.trim(), needsHelp };
    return button && (!needsHelp || isCalming(button))
        ? { ...reply, button }
        : reply;
}

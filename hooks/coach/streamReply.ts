import { fetchReply, type ReplyContext } from "@/actions/coach/fetchReply";
import type { Message } from "@/domain/entities/message";
import { messageFor } from "@/domain/errors/Refusal";
import { RelayError } from "@/domain/relay/RelayError";
import { throttle } from "@/domain/work/throttle";
import { setAttempt, setStreamed } from "@/stores/replyStore";

/** A model can send pieces faster than a slow phone can draw them. */
const REDRAW_MS = 80;

/**
 * Fetches a reply into the store, where it outlives the chat screen. A failure
 * is shown on the message, so this rejects only for the daily limit.
 */
export async function streamReply(
    context: ReplyContext,
    message: Message,
    onNeedsHelp: () => void
): Promise<void> {
    let text = "";
    let needsHelp = false;
    const shown = throttle(REDRAW_MS, (soFar: string) =>
        setStreamed(message.id, soFar)
    );
    setStreamed(message.id, text);
    setAttempt(message.id, { problem: null });
    try {
        await fetchReply(context, message, piece => {
            text += piece.text;
            shown.push(text);
            if (needsHelp || !piece.needsHelp) return;
            needsHelp = true;
            onNeedsHelp();
        });
    } catch (error) {
        const problem = messageFor(error, "The reply couldn't be saved.");
        const reason = error instanceof RelayError ? error.reason : undefined;
        setAttempt(message.id, { problem, reason });
        if (reason === "limit") throw error;
    } finally {
        shown.flush();
    }
}

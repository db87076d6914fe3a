import type { Attempt } from "@/domain/coach/chatRows";
import { createUiStore } from "./createUiStore";

type ReplyState = {
    /** Both are keyed by the id of the user's message. */
    attempts: Record<string, Attempt>;
    /** Kept apart, so that a new word redraws only the bubble that shows it. */
    streamed: Record<string, string>;
};

export const useReplyStore = createUiStore<ReplyState>({
    attempts: {},
    streamed: {},
});

export function setAttempt(messageId: string, attempt: Attempt) {
    useReplyStore.setState(({ attempts }) => ({
        attempts: { ...attempts, [messageId]: attempt },
    }));
}

export function setStreamed(messageId: string, text: string) {
    useReplyStore.setState(({ streamed }) => ({
        streamed: { ...streamed, [messageId]: text },
    }));
}

import { useState } from "react";
import { createStore } from "zustand";
import { messageDraftOf } from "@/database/repositories/conversations";
import {
    joinMessage,
    type MessageParts,
    splitMessage,
} from "@/domain/coach/cards/card";
import { useDraft } from "@/hooks/records/useDraft";

/** The text in the message box, which starts with any that was left `unsent`. */
export function useMessageDraft(conversationId: string, unsent: string | null) {
    const initial = unsent ?? "";
    const [draft] = useState(() => createStore(() => initial));
    const { keep, guard } = useDraft({
        keepIn: messageDraftOf(conversationId),
        initial,
        // A card alone is only a copy of its record, which may be deleted.
        isChanged: text => splitMessage(text).words !== "",
    });

    function setDraft(text: string) {
        draft.setState(text);
        keep(text);
    }

    return {
        guard,
        /** A store, so that a keystroke redraws only the message box. */
        draft,
        /** Replaces the card or the words, and keeps the other. */
        change: (parts: Partial<MessageParts>) =>
            setDraft(
                joinMessage({ ...splitMessage(draft.getState()), ...parts })
            ),
        /** Storing a message takes a moment, and whatever was typed meanwhile stays. */
        removeSent(sent: string) {
            const text = draft.getState();
            if (text.startsWith(sent))
                setDraft(text.slice(sent.length).trimStart());
        },
    };
}

import { useMemo, useState } from "react";
import { messageDraftOf } from "../../database/repositories/conversations";
import { useDraft } from "../records/useDraft";

/** The text in the message box. Pass null until the conversation has been started. */
export function useMessageDraft(conversationId: string | null) {
    const { found, keep } = useDraft(
        useMemo(() => messageDraftOf(conversationId), [conversationId])
    );
    const [typed, setTyped] = useState<string | null>(null);

    function change(text: string) {
        setTyped(text);
        void keep(text === "" ? null : text);
    }

    return [typed ?? found.data ?? "", change] as const;
}

import { useMemo, useRef, useState } from "react";
import { messageDraftOf } from "@/database/repositories/conversations";
import { useDraft } from "@/hooks/records/useDraft";
import { toast } from "@/hooks/toast/toast";

/** The text in the message box. */
export function useMessageDraft(conversationId: string) {
    const { found, keep } = useDraft(
        useMemo(() => messageDraftOf(conversationId), [conversationId])
    );
    const [typed, setTyped] = useState<string | null>(null);
    const latest = useRef(typed);

    async function setDraft(text: string) {
        latest.current = text;
        setTyped(text);
        if (!(await keep(text === "" ? null : text)))
            toast("Your draft couldn't be saved.", { tone: "problem" });
    }

    /** Storing a message takes a moment, and whatever was typed meanwhile stays. */
    function removeSent(sent: string) {
        const text = latest.current ?? sent;
        void setDraft(
            text.startsWith(sent) ? text.slice(sent.length).trimStart() : text
        );
    }

    return { draft: typed ?? found.data ?? "", setDraft, removeSent };
}

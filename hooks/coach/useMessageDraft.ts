import { useMemo, useState } from "react";
import { messageDraftOf } from "@/database/repositories/conversations";
import { useDraft } from "@/hooks/records/useDraft";
import { toast } from "@/hooks/toast/toast";

/** The text in the message box. Pass null until the conversation has been started. */
export function useMessageDraft(conversationId: string | null) {
    const { found, keep } = useDraft(
        useMemo(() => messageDraftOf(conversationId), [conversationId])
    );
    const [typed, setTyped] = useState<string | null>(null);

    async function change(text: string) {
        setTyped(text);
        if (!(await keep(text === "" ? null : text)))
            toast("Your draft couldn't be saved.", { tone: "problem" });
    }

    return [typed ?? found.data ?? "", change] as const;
}

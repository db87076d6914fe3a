import { messageDraftOf } from "@/database/repositories/conversations";
import { useDraft } from "@/hooks/records/useDraft";

/** The text in the message box, which starts with any that was left `unsent`. */
export function useMessageDraft(conversationId: string, unsent: string | null) {
    const { value, change, guard } = useDraft({
        keepIn: messageDraftOf(conversationId),
        initial: unsent ?? "",
        isChanged: text => text !== "",
    });

    return {
        guard,
        draft: value,
        setDraft: (text: string) => change(() => text),
        /** Storing a message takes a moment, and whatever was typed meanwhile stays. */
        removeSent: (sent: string) =>
            change(text =>
                text.startsWith(sent)
                    ? text.slice(sent.length).trimStart()
                    : text
            ),
    };
}

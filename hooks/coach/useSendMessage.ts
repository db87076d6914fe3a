import { queueMessage, requeueMessage } from "@/actions/coach/queueMessage";
import { failedWith } from "@/domain/relay/RelayError";
import { useAction } from "@/hooks/actions/useAction";
import { streamReply } from "./streamReply";

type Outgoing = { draft: string } | { retryOf: string };
type Events = {
    onDraftSent(draft: string): void;
    onNeedsHelp(sent: string): void;
    onDailyLimit(): void;
};

export function useSendMessage(
    conversationId: string,
    { onDraftSent, onNeedsHelp, onDailyLimit }: Events
) {
    return useAction(
        async (context, outgoing: Outgoing) => {
            try {
                const message = await ("draft" in outgoing
                    ? queueMessage(context, conversationId, outgoing.draft)
                    : requeueMessage(context, outgoing.retryOf));
                if ("draft" in outgoing) onDraftSent(outgoing.draft);
                await streamReply(context, message, () =>
                    onNeedsHelp(message.text)
                );
            } catch (error) {
                if (!failedWith(error, "limit")) throw error;
                onDailyLimit();
            }
        },
        { failure: "That couldn't be sent. Your message is still here." }
    ).run;
}

import { useReplyStore } from "@/stores/replyStore";

/** As much of the reply to this message as has arrived. */
export function useStreamedText(messageId: string): string {
    return useReplyStore(state => state.streamed[messageId]?.trim() ?? "");
}

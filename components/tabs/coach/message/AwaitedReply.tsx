import { useReplyStore } from "@/stores/replyStore";
import { CoachBubble } from "./CoachBubble";
import { closeOpenBold } from "./replyMarkdown";
import { ReplyText } from "./ReplyText";
import { TypingDots } from "./TypingDots";

type Props = { messageId: string };

/** The reply as it arrives. No other part of the chat is redrawn for each new word. */
export function AwaitedReply({ messageId }: Props) {
    const arrived = useReplyStore(state => state.streamed[messageId] ?? "");
    const text = closeOpenBold(arrived.trim());
    return (
        <CoachBubble>
            {text ? <ReplyText markdown={text} /> : <TypingDots />}
        </CoachBubble>
    );
}

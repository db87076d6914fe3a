import { useStreamedText } from "@/hooks/coach/useStreamedText";
import { CoachBubble } from "./CoachBubble";
import { closeOpenBold } from "./replyMarkdown";
import { ReplyText } from "./ReplyText";
import { TypingDots } from "./TypingDots";

type Props = { messageId: string };

/** The only part that follows the stream. */
export function AwaitedReply({ messageId }: Props) {
    const text = closeOpenBold(useStreamedText(messageId));
    return (
        <CoachBubble>
            {text ? <ReplyText markdown={text} /> : <TypingDots />}
        </CoachBubble>
    );
}

import { memo } from "react";
import type { ReplyOffer } from "@/domain/coach/replyOffers";
import type { Message } from "@/domain/entities/message";
import { CoachBubble } from "./CoachBubble";
import { OfferButton } from "./OfferButton";
import { OwnBubble } from "./OwnBubble";
import { ReplyText } from "./ReplyText";

type Props = Partial<ReplyOffer> & {
    message: Message;
    onChoose: (message: Message) => void;
};

export const MessageBubble = memo(function MessageBubble({
    message,
    button,
    thought,
    onChoose,
}: Props) {
    if (message.role === "user") return <OwnBubble text={message.text} />;
    return (
        <CoachBubble onMore={() => onChoose(message)}>
            <ReplyText markdown={message.text} />
            {button && <OfferButton button={button} thought={thought} />}
        </CoachBubble>
    );
});

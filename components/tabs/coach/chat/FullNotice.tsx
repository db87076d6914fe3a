import { MESSAGES_PER_CONVERSATION } from "../../../../domain/relay/limits";
import { useNewConversation } from "../../../../hooks/coach/useNewConversation";
import { Button } from "../../../common/buttons/Button";
import { ChatBanner } from "./ChatBanner";

type Props = { conversationId: string; disabled: boolean };

export function FullNotice({ conversationId, disabled }: Props) {
    const startNew = useNewConversation(conversationId);
    return (
        <>
            <ChatBanner
                icon="flag-checkered"
                message={`This conversation has reached ${MESSAGES_PER_CONVERSATION} messages`}
                leadsTo="Breathing"
            />
            <Button
                label="Start a new one"
                disabled={disabled}
                onPress={startNew}
            />
        </>
    );
}

import { Button } from "@/components/common/buttons/Button";
import { MESSAGES_PER_CONVERSATION } from "@/domain/relay/limits";
import { useNewConversation } from "@/hooks/coach/useNewConversation";
import { ChatBanner } from "./ChatBanner";

type Props = { disabled: boolean };

export function FullNotice({ disabled }: Props) {
    const startNew = useNewConversation("replace");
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

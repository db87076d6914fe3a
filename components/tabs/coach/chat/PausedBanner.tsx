import type { ChatRow } from "@/domain/coach/chatRows";
import { useReplyStore } from "@/stores/replyStore";
import { ChatBanner } from "./ChatBanner";

type Props = { isOnline: boolean; latest: ChatRow | undefined };

/** Offers breathing while the coach cannot answer. */
export function PausedBanner({ isOnline, latest }: Props) {
    const isPaused = useReplyStore(
        ({ attempts }) => latest && attempts[latest.message.id]?.isLasting
    );
    if (!isOnline)
        return (
            <ChatBanner
                icon="wifi-off"
                message="Coach needs a connection"
                leadsTo="Breathing"
            />
        );
    if (!isPaused) return null;
    return (
        <ChatBanner
            icon="timer-sand"
            message="Coach is paused"
            leadsTo="Breathing"
        />
    );
}

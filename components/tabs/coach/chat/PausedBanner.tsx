import type { ChatRow } from "../../../../domain/coach/chatRows";
import { RelayError } from "../../../../domain/relay/RelayError";
import { ChatBanner } from "./ChatBanner";

type Props = { isOnline: boolean; latest: ChatRow | undefined };

/** The problems that a retry will not get past for a while. */
const LASTING = (["ceiling", "switchedOff"] as const).map(
    reason => new RelayError(reason).message
);

/** Offers breathing while the coach cannot answer. */
export function PausedBanner({ isOnline, latest }: Props) {
    if (!isOnline)
        return (
            <ChatBanner
                icon="wifi-off"
                message="Coach needs a connection"
                leadsTo="Breathing"
            />
        );
    if (latest?.kind !== "failed" || !LASTING.includes(latest.problem))
        return null;
    return (
        <ChatBanner
            icon="timer-sand"
            message="Coach is paused"
            leadsTo="Breathing"
        />
    );
}

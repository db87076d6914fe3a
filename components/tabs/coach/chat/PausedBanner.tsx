import type { ChatRow } from "@/domain/coach/chatRows";
import type { RelayFailure } from "@/domain/relay/RelayError";
import { ChatBanner } from "./ChatBanner";

type Props = { isOnline: boolean; latest: ChatRow | undefined };

/** Failures for which an immediate retry would not help. */
const LASTING = new Set<RelayFailure | undefined>([
    "limit",
    "ceiling",
    "sharedCeiling",
    "switchedOff",
]);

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
    if (latest?.kind !== "failed" || !LASTING.has(latest.reason)) return null;
    return (
        <ChatBanner
            icon="timer-sand"
            message="Coach is paused"
            leadsTo="Breathing"
        />
    );
}

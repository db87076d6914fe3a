import { useIsOnline } from "@/hooks/phone/useIsOnline";
import { useConversationsLeft } from "./useConversationsLeft";

export type CoachAvailability = {
    state: "ready" | "offline" | "limit";
    /** Undefined for someone with no daily limit, and until it has been read. */
    conversationsLeft: number | undefined;
};

export function useCoachAvailability(): CoachAvailability {
    const isOnline = useIsOnline();
    const conversationsLeft = useConversationsLeft();
    const whenOnline = conversationsLeft === 0 ? "limit" : "ready";
    return { state: isOnline ? whenOnline : "offline", conversationsLeft };
}

import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useMemo } from "react";
import { chatRows } from "@/domain/coach/chatRows";
import { isFull } from "@/domain/coach/conversationRules";
import { MESSAGE_LIMIT } from "@/domain/relay/limits";
import { assessRisk } from "@/domain/risk/assessRisk";
import { useAiConsent } from "@/hooks/ai/useAiConsent";
import { useIsOnline } from "@/hooks/phone/useIsOnline";
import type { ScreenProps } from "@/navigation/routes";
import { useReplyStore } from "@/stores/replyStore";
import { useChatRisk } from "./useChatRisk";
import type { StoredChat } from "./useConversation";
import { useDailyLimit } from "./useDailyLimit";
import { useMessageDraft } from "./useMessageDraft";
import { useSendMessage } from "./useSendMessage";

export function useChat(stored: StoredChat) {
    const { id, messages } = stored;
    const navigation = useNavigation<ScreenProps<"Chat">["navigation"]>();
    const { sendAnyway } = useRoute<ScreenProps<"Chat">["route"]>().params;
    const isOnline = useIsOnline();
    const consent = useAiConsent();
    const { draft, setDraft, removeSent } = useMessageDraft(id);
    const risk = useChatRisk(draft, stored);
    const send = useSendMessage(id, {
        onDraftSent: removeSent,
        onDailyLimit: useDailyLimit({ isAtRisk: risk.level !== "none" }),
    });
    const attempts = useReplyStore(state => state.attempts);
    const rows = useMemo(
        () => chatRows(messages, attempts),
        [messages, attempts]
    );

    const isAwaiting = rows.some(row => row.kind === "awaited");
    const isReady = isOnline && !isAwaiting && draft.length <= MESSAGE_LIMIT;

    function sendDraft() {
        if (isReady) consent.ask(() => send({ draft }));
    }

    const onSendAnyway = useEffectEvent(() => {
        navigation.setParams({ sendAnyway: false });
        sendDraft();
    });
    useEffect(() => {
        if (sendAnyway) onSendAnyway();
    }, [sendAnyway]);

    return {
        rows,
        draft,
        setDraft,
        isOnline,
        isAwaiting,
        isFull: isFull(messages),
        risk,
        consentRequest: consent.request,
        /** Nothing that holds a message back may hold back the crisis card. */
        canSubmit: isReady
            ? draft.trim() !== ""
            : assessRisk(draft).level === "crisis",
        submit() {
            const { level, isUrgent } = assessRisk(draft);
            if (level !== "crisis") return sendDraft();
            navigation.navigate("CrisisBeforeSending", {
                conversationId: id,
                isUrgent,
                canSend: isReady,
            });
        },
        retry: (retryOf: string) => consent.ask(() => send({ retryOf })),
    };
}

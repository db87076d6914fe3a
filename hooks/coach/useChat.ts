import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useMemo } from "react";
import { useStore } from "zustand";
import { hasCard } from "@/domain/coach/cards/card";
import { chatRows } from "@/domain/coach/chatRows";
import { conversationRisk } from "@/domain/coach/conversationRisk";
import { isFull } from "@/domain/coach/conversationRules";
import { replyOffers } from "@/domain/coach/replyOffers";
import type { Message } from "@/domain/entities/message";
import { MESSAGE_LIMIT } from "@/domain/relay/limits";
import { lengthOf } from "@/domain/text/length";
import { useAiConsent } from "@/hooks/ai/useAiConsent";
import { useHelp, useRisk } from "@/hooks/crisis/useHelp";
import { useIsOnline } from "@/hooks/phone/useIsOnline";
import type { ScreenProps } from "@/navigation/routes";
import { useReplyStore } from "@/stores/replyStore";
import type { StoredChat } from "./useConversation";
import { useDailyLimit } from "./useDailyLimit";
import { useMessageDraft } from "./useMessageDraft";
import { useSendMessage } from "./useSendMessage";

export function useChat(stored: StoredChat, unsent: string | null) {
    const { id, messages, buttons } = stored;
    const navigation = useNavigation<ScreenProps<"Chat">["navigation"]>();
    const { sendAnyway } = useRoute<ScreenProps<"Chat">["route"]>().params;
    const isOnline = useIsOnline();
    const consent = useAiConsent();
    const { draft, change, removeSent, guard } = useMessageDraft(id, unsent);
    const help = useHelp();
    const draftRisk = useRisk();
    const risk = useMemo(() => conversationRisk(stored), [stored]);
    const isAtRisk = risk.level !== "none" || draftRisk.level !== "none";
    const send = useSendMessage(id, {
        onDraftSent: removeSent,
        onNeedsHelp: sent => help.offerForModelFlag(sent, risk),
        onDailyLimit: useDailyLimit({ isAtRisk }),
    });
    const attempts = useReplyStore(state => state.attempts);
    const rows = useMemo(
        () => chatRows(messages, attempts),
        [messages, attempts]
    );
    const offers = useMemo(
        () => replyOffers(messages, buttons, isAtRisk),
        [messages, buttons, isAtRisk]
    );

    const isAwaiting = rows.some(row => row.kind === "awaited");
    const hasDraft = useStore(draft, text => text !== "");
    const isCardWaiting = useStore(draft, hasCard);
    const canSend = (text: string) =>
        isOnline && !isAwaiting && lengthOf(text) <= MESSAGE_LIMIT;

    function sendDraft() {
        const text = draft.getState();
        if (canSend(text))
            consent.ask(() => send({ draft: text }), {
                hasCard: hasCard(text),
            });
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
        offers,
        draft,
        hasDraft,
        isCardWaiting,
        changeDraft: change,
        guard,
        isOnline,
        isAwaiting,
        isFull: isFull(messages),
        risk,
        consentRequest: consent.request,
        /**
         * Send is always enabled for words that suggest a crisis, so that it can
         * open the card even when no message can be sent.
         */
        canSubmit: (text: string) =>
            canSend(text) ? text.trim() !== "" : draftRisk.level === "crisis",
        submit() {
            const typed = help.assess();
            if (typed.level !== "crisis") return sendDraft();
            help.openCard(typed, {
                conversationId: id,
                canSend: canSend(draft.getState()),
            });
        },
        retry: ({ id: retryOf, text }: Message) =>
            consent.ask(() => send({ retryOf }), { hasCard: hasCard(text) }),
    };
}

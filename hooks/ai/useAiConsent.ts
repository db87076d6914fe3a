import { useState } from "react";
import { giveAiConsent, withdrawAiConsent } from "@/actions/ai/aiConsent";
import { aiConsent } from "@/database/repositories/aiConsent";
import { useAction } from "@/hooks/actions/useAction";
import { useStateValue } from "@/hooks/records/useStateValue";
import { toast } from "@/hooks/toast/toast";

export type ConsentRequest = {
    /** What has yet to be agreed to. */
    isForAi: boolean;
    isForCards: boolean;
    problem: string | null;
    onAgree: () => void;
    onClose: () => void;
};

type Waiting = { next?: () => void; hasCard: boolean };

/** While `request` is set, show it with `AiConsentSheet`. */
export function useAiConsent() {
    const given = useStateValue(aiConsent).data;
    const isGiven = Boolean(given);
    const [waiting, setWaiting] = useState<Waiting | null>(null);
    const coversCards = Boolean(waiting?.hasCard || given?.coversCards);
    const give = useAction(context => giveAiConsent(context, { coversCards }), {
        inline: true,
        onDone() {
            setWaiting(null);
            waiting?.next?.();
        },
    });
    const withdraw = useAction(withdrawAiConsent, {
        onDone: () => toast("Nothing more will be sent to the AI"),
    });

    const request: ConsentRequest | null = waiting && {
        isForAi: !isGiven,
        isForCards: waiting.hasCard,
        problem: give.problem,
        onAgree: give.run,
        onClose: () => setWaiting(null),
    };

    return {
        isGiven,
        request,
        /** Runs `next` at once if the user has agreed, and otherwise when they do. */
        ask(next?: () => void, { hasCard = false } = {}) {
            if (hasCard ? given?.coversCards : isGiven) next?.();
            else setWaiting({ next, hasCard });
        },
        withdraw: withdraw.run,
    };
}

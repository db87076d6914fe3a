import { useState } from "react";
import { giveAiConsent, withdrawAiConsent } from "@/actions/ai/aiConsent";
import { aiConsent } from "@/database/repositories/aiConsent";
import { useAction } from "@/hooks/actions/useAction";
import { useStateValue } from "@/hooks/records/useStateValue";
import { toast } from "@/hooks/toast/toast";

export type ConsentRequest = {
    problem: string | null;
    onAgree: () => void;
    onClose: () => void;
};

/** While `request` is set, show it with `AiConsentSheet`. */
export function useAiConsent() {
    const isGiven = Boolean(useStateValue(aiConsent).data);
    const [waiting, setWaiting] = useState<{ next?: () => void } | null>(null);
    const give = useAction(giveAiConsent, {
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
        problem: give.problem,
        onAgree: give.run,
        onClose: () => setWaiting(null),
    };

    return {
        isGiven,
        request,
        /** Runs `next` at once if the user has agreed, and otherwise when they do. */
        ask: (next?: () => void) => (isGiven ? next?.() : setWaiting({ next })),
        withdraw: withdraw.run,
    };
}

import { useMemo } from "react";
import type { Message } from "@/domain/entities/message";
import { assessRisk, type RiskAssessment } from "@/domain/risk/assessRisk";
import { useRiskOf } from "@/hooks/crisis/useRiskOf";
import { useReplyStore } from "@/stores/replyStore";

/** The risk in the draft or in the user's latest message, by the phrases or by the model's word. */
export function useChatRisk(
    draft: string,
    messages: readonly Message[]
): RiskAssessment {
    const { id = "", text = "" } =
        messages.filter(({ role }) => role === "user").at(-1) ?? {};
    const typed = useRiskOf(draft);
    const said = useMemo(() => assessRisk(text), [text]);
    const isFlagged = useReplyStore(state => state.attempts[id]?.needsHelp);

    return (
        [typed, said].find(({ level }) => level !== "none") ?? {
            level: isFlagged ? "concern" : "none",
            isUrgent: false,
        }
    );
}

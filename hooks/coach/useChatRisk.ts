import { useMemo } from "react";
import { conversationRisk } from "@/domain/coach/conversationRisk";
import type { RiskAssessment } from "@/domain/risk/assessRisk";
import { useRiskOf } from "@/hooks/crisis/useRiskOf";
import type { StoredChat } from "./useConversation";

/** The risk in the draft or in the conversation so far. */
export function useChatRisk(draft: string, stored: StoredChat): RiskAssessment {
    const typed = useRiskOf(draft);
    const said = useMemo(() => conversationRisk(stored), [stored]);
    return typed.isUrgent || said.level === "none" ? typed : said;
}

import type { Message } from "@/domain/entities/message";
import { assessRisk, type RiskAssessment } from "@/domain/risk/assessRisk";

type Talk = {
    messages: readonly Pick<Message, "role" | "text">[];
    /** The model has asked for the crisis card in this conversation. */
    needsHelp: boolean;
};

/** The gravest risk in anything that the user has said. A calmer message later does not take it back. */
export function conversationRisk({
    messages,
    needsHelp,
}: Talk): RiskAssessment {
    const risks = messages
        .filter(({ role }) => role === "user")
        .map(({ text }) => assessRisk(text))
        .filter(({ level }) => level !== "none");
    const isUrgent = risks.some(risk => risk.isUrgent);
    if (risks.some(({ level }) => level === "crisis"))
        return { level: "crisis", isUrgent };
    return {
        level: needsHelp || risks.length > 0 ? "concern" : "none",
        isUrgent,
    };
}

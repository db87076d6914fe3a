import { RISK_KEYWORDS } from "../../data/risk/keywords";

export type RiskLevel = "none" | "concern" | "crisis";

export type RiskAssessment = {
    level: RiskLevel;
    /** Someone may be in danger now, so the emergency call comes first. */
    isUrgent: boolean;
};

export function assessRisk(text: string): RiskAssessment {
    const words = ` ${text.toLowerCase().replace(/[^a-z]+/g, " ")} `;
    const found = RISK_KEYWORDS.filter(word => words.includes(` ${word} `));
    return {
        level: found.length > 0 ? "crisis" : "none",
        isUrgent: found.includes("overdose"),
    };
}

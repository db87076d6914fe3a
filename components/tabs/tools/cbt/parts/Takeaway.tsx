import { HelpLink } from "@/components/crisis/HelpLink";
import type { RiskAssessment } from "@/domain/risk/assessRisk";
import { FrogSays } from "./FrogSays";

type Props = { words: string; risk: RiskAssessment };

/**
 * A session's main lesson. After an answer that suggests a crisis it could sound
 * dismissive, so the help link is shown instead.
 */
export function Takeaway({ words, risk }: Props) {
    return risk.level === "crisis" ? (
        <HelpLink risk={risk} />
    ) : (
        <FrogSays words={words} />
    );
}

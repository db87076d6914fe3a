import { HelpLink } from "@/components/crisis/HelpLink";
import type { RiskAssessment } from "@/domain/risk/assessRisk";
import { FrogSays } from "./FrogSays";

type Props = { words: string; risk: RiskAssessment };

/** A session's lesson. Beside words about danger it could read as doubting them, so help stands in for it. */
export function Takeaway({ words, risk }: Props) {
    return risk.level === "crisis" ? (
        <HelpLink risk={risk} />
    ) : (
        <FrogSays words={words} />
    );
}

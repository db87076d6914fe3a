import { useEffect, useMemo, useState } from "react";
import { assessRisk, type RiskAssessment } from "@/domain/risk/assessRisk";

const TYPING_PAUSE_MS = 900;

/** The risk in a text that is being typed. It waits for a pause, so no keystroke pays for it. */
export function useRiskOf(text: string): RiskAssessment {
    const [settled, setSettled] = useState("");
    useEffect(() => {
        const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [text]);
    return useMemo(() => assessRisk(settled), [settled]);
}

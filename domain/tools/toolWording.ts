import { BREATHING_WORDS } from "@/data/tools/breathingWords";
import { type BreathingKind, formatRhythm, RHYTHMS } from "./breathing";

/** "Steady · 4-4-4-4" */
export function nameWithCounts(kind: BreathingKind): string {
    return `${BREATHING_WORDS[kind].name} · ${formatRhythm(RHYTHMS[kind])}`;
}

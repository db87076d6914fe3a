import { BREATHING_WORDS } from "@/data/tools/breathingWords";
import type { FeltAfter } from "@/domain/entities/toolSession";
import { type BreathingKind, formatRhythm, RHYTHMS } from "./breathing";
import type { ToolTally } from "./whatHelped";

/** "Steady · 4-4-4-4" */
export function nameWithCounts(kind: BreathingKind): string {
    return `${BREATHING_WORDS[kind].name} · ${formatRhythm(RHYTHMS[kind])}`;
}

export const FELT_WORDS: Record<FeltAfter, string> = {
    better: "Felt better",
    same: "Felt the same",
    worse: "Felt worse",
};

/** "You felt better after 5 of your last 6" */
export function describeTally({ better, answered }: ToolTally): string {
    if (better === 0) return "You haven't felt better after it yet";
    if (answered === 1) return "You felt better after it once";
    return `You felt better after ${better} of your last ${answered}`;
}

import type { BreathingKind, BreathPhase } from "@/domain/tools/breathing";

type BreathingWords = {
    /** What it is for. Every screen calls it this. */
    name: string;
    /** Its usual name, unless that is only its counts. */
    knownAs?: string;
    about: string;
    breatheOut: string;
};

export const BREATHING_WORDS: Record<BreathingKind, BreathingWords> = {
    box: {
        name: "Steady",
        knownAs: "Box",
        about: "For when you are wound up. Box breathing: in, hold, out, hold, for four counts each.",
        breatheOut: "slowly and evenly",
    },
    "478": {
        name: "Wind down",
        about: "For the end of the day. In for four, hold for seven, out for eight.",
        breatheOut: "through your mouth",
    },
    coherent: {
        name: "Calm",
        knownAs: "Coherent",
        about: "For any time, and the gentlest. Coherent breathing: in for five, out for five.",
        breatheOut: "slowly and evenly",
    },
};

export const PHASE_CUES: Record<BreathPhase, string> = {
    in: "Breathe in",
    hold: "Hold",
    out: "Breathe out",
    rest: "Hold",
};

export function phaseHint(kind: BreathingKind, phase: BreathPhase): string {
    return {
        in: "through your nose",
        hold: "with soft shoulders",
        out: BREATHING_WORDS[kind].breatheOut,
        rest: "and rest",
    }[phase];
}

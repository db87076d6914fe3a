import type { BreathingKind, BreathPhase } from "@/domain/tools/breathing";

type BreathingWords = {
    name: string;
    title: string;
    about: string;
    breatheOut: string;
};

export const BREATHING_WORDS: Record<BreathingKind, BreathingWords> = {
    box: {
        name: "Box",
        title: "Box breathing",
        about: "In, hold, out, hold, for four counts each. For when you want to feel steady.",
        breatheOut: "slowly and evenly",
    },
    "478": {
        name: "Wind down",
        title: "4-7-8 breathing",
        about: "In for four, hold for seven, out for eight. For the end of the day.",
        breatheOut: "through your mouth",
    },
    coherent: {
        name: "Coherent",
        title: "Coherent breathing",
        about: "In for five, out for five, with nothing to hold. The gentlest of the three.",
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

import type { ToolKind } from "@/domain/entities/toolSession";

export type BreathingKind = Exclude<ToolKind, "grounding">;
export const BREATHING_KINDS: BreathingKind[] = ["box", "478", "coherent"];

export const SESSION_MINUTES = [1, 3, 5] as const;
export type SessionMinutes = (typeof SESSION_MINUTES)[number];

/** "hold" is with full lungs, "rest" with empty ones. */
export type BreathPhase = "in" | "hold" | "out" | "rest";

/** Seconds per phase. A breath in or out of another length needs a new tone. */
export type Rhythm = { in: 4 | 5; hold: number; out: 4 | 5 | 8; rest: number };

export type Tone = `in-${Rhythm["in"]}` | `out-${Rhythm["out"]}`;

export const RHYTHMS: Record<BreathingKind, Rhythm> = {
    box: { in: 4, hold: 4, out: 4, rest: 4 },
    "478": { in: 4, hold: 7, out: 8, rest: 0 },
    coherent: { in: 5, hold: 0, out: 5, rest: 0 },
};

/** "4-7-8" */
export function formatRhythm(rhythm: Rhythm): string {
    return Object.values(rhythm).filter(Boolean).join("-");
}

/** "In for 4, hold for 7, out for 8" */
export function describeRhythm({
    in: inward,
    hold,
    out,
    rest,
}: Rhythm): string {
    const holding = (seconds: number) =>
        seconds ? `, hold for ${seconds}` : "";
    return `In for ${inward}${holding(hold)}, out for ${out}${holding(rest)}`;
}

/** The tone that lasts as long as the phase. A hold is silent. */
export function toneFor(rhythm: Rhythm, phase: BreathPhase): Tone | null {
    if (phase === "in") return `in-${rhythm.in}`;
    return phase === "out" ? `out-${rhythm.out}` : null;
}

function cycleSeconds(rhythm: Rhythm): number {
    "worklet";
    return rhythm.in + rhythm.hold + rhythm.out + rhythm.rest;
}

/**
 * The chosen minutes, rounded up to whole breaths, so that a session ends after a
 * breath out.
 */
export function sessionSeconds(
    rhythm: Rhythm,
    minutes: SessionMinutes
): number {
    const breaths = Math.ceil((minutes * 60) / cycleSeconds(rhythm));
    return breaths * cycleSeconds(rhythm);
}

/** Where a paused session picks up, since nobody can resume halfway through a hold. */
export function startOfBreath(rhythm: Rhythm, elapsed: number): number {
    return Math.floor(elapsed / cycleSeconds(rhythm)) * cycleSeconds(rhythm);
}

export type Breath = {
    phase: BreathPhase;
    /** Seconds until the next phase. */
    left: number;
    /** 0 for empty lungs to 1 for full. */
    fullness: number;
};

/** The words and the drawing both follow this, so neither can drift. */
export function breathAt(rhythm: Rhythm, elapsed: number): Breath {
    "worklet";
    const ease = (share: number) => (1 - Math.cos(Math.PI * share)) / 2;
    let left = rhythm.in - (elapsed % cycleSeconds(rhythm));
    if (left > 0)
        return { phase: "in", left, fullness: ease(1 - left / rhythm.in) };
    left += rhythm.hold;
    if (left > 0) return { phase: "hold", left, fullness: 1 };
    left += rhythm.out;
    if (left > 0)
        return { phase: "out", left, fullness: ease(left / rhythm.out) };
    return { phase: "rest", left: left + rhythm.rest, fullness: 0 };
}

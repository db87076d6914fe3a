import type { Mood } from "@/domain/entities/moodEntry";

export const colors = {
    background: "#0B1424",
    card: "#15223A",
    raised: "#1E2F4D",
    line: "#2A3D5F",
    scrim: "#060B16D9",
    text: "#F1F5FB",
    textSoft: "#A9B8D0",
    onAccent: "#12203A",
    /** For drawings and outlines. Too faint for text on a card. */
    notChosen: "#7587A6",
    /** Actions. */
    mint: "#7FDDBB",
    /** Streaks and Pro. */
    moon: "#F7DC8F",
    /** Help and danger. */
    rose: "#F4A0A8",
    /** The user's own chat bubble. */
    water: "#28526B",
    sky: "#86BDF2",
    lilac: "#B4A2F2",
} as const;

export const moodColors: Record<Mood, string> = {
    great: colors.moon,
    good: colors.mint,
    okay: colors.sky,
    low: colors.lilac,
    awful: colors.rose,
};

/** A see-through wash of a `#RRGGBB` colour. */
export function tint(color: string, opacity = 0.14): string {
    const alpha = Math.round(opacity * 255).toString(16);
    return color + alpha.padStart(2, "0");
}

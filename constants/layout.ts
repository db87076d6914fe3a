export const spacing = {
    xs: 4,
    sm: 8,
    /** Between cards. */
    gap: 12,
    /** Inside a card. */
    card: 16,
    /** At the screen's sides. */
    gutter: 20,
    section: 24,
} as const;

export const radius = {
    small: 12,
    control: 14,
    button: 18,
    card: 20,
    sheet: 28,
    round: 999,
} as const;

export const sizes = {
    /** The least that a thumb needs. */
    touch: 44,
    header: 48,
    button: 56,
    /** The narrowest phone. */
    smallPhone: 320,
    /** On a wider window the app is a centred column. */
    column: 430,
} as const;

/** Two taps this close in time and place are one double tap. */
export const doubleTap = { milliseconds: 300, radius: 30 } as const;

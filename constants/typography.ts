import type { TextStyle } from "react-native";

export const fonts = {
    hand: "ShantellSans_600SemiBold",
    regular: "Figtree_400Regular",
    medium: "Figtree_500Medium",
    bold: "Figtree_700Bold",
    italic: "Figtree_400Regular_Italic",
    boldItalic: "Figtree_700Bold_Italic",
} as const;

function preset(fontFamily: string, fontSize: number, leading = 1.3) {
    return {
        fontFamily,
        fontSize,
        lineHeight: Math.round(fontSize * leading),
    } satisfies TextStyle;
}

export const typography = {
    display: preset(fonts.hand, 32),
    title: preset(fonts.hand, 28),
    headline: preset(fonts.hand, 24),
    heading: preset(fonts.hand, 20),
    /** The frog speaking. */
    voice: preset(fonts.hand, 16),
    figure: preset(fonts.bold, 24),
    button: preset(fonts.bold, 18),
    strong: preset(fonts.bold, 16),
    medium: preset(fonts.medium, 16),
    body: preset(fonts.regular, 16, 1.4),
    smallStrong: preset(fonts.bold, 14),
    smallMedium: preset(fonts.medium, 14),
    small: preset(fonts.regular, 14, 1.4),
    captionStrong: preset(fonts.bold, 12),
    caption: preset(fonts.regular, 12),
} as const;

export type TextVariant = keyof typeof typography;

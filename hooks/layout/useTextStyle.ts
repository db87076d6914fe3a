import { type TextVariant, typography } from "@/constants/typography";
import { useTextScale } from "@/hooks/contexts";

/** As in the system's own text, no size gains more points than body text does. */
const MOST_GROWTH = typography.body.fontSize;

/**
 * A text preset at the system's text size. The app does the scaling so that
 * layouts can follow it; pair it with `allowFontScaling={false}`.
 */
export function useTextStyle(variant: TextVariant, maxScale = Infinity) {
    const { fontFamily, fontSize, lineHeight } = typography[variant];
    const extra = Math.min(useTextScale(), maxScale) - 1;
    const scale = 1 + extra * Math.min(1, MOST_GROWTH / fontSize) ** 2;
    return {
        fontFamily,
        fontSize: fontSize * scale,
        lineHeight: Math.round(lineHeight * scale),
    };
}

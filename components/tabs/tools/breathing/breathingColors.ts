import { colors } from "@/constants/colors";
import type { BreathingKind } from "@/domain/tools/breathing";

export const BREATHING_COLORS: Record<BreathingKind, string> = {
    box: colors.sky,
    "478": colors.lilac,
    coherent: colors.mint,
};

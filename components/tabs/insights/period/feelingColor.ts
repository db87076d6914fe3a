import { colors } from "@/constants/colors";
import type { FEELING_FAMILIES } from "@/data/feelings";
import { familyOf } from "@/domain/feelings/families";

const FAMILY_COLORS: Record<(typeof FEELING_FAMILIES)[number]["name"], string> =
    {
        Bright: colors.moon,
        "At ease": colors.mint,
        Flat: colors.sky,
        "On edge": colors.lilac,
        Heavy: colors.lilac,
        Heated: colors.rose,
    };

/** The colour of a feeling's family. The user's own words have none, and are grey. */
export function feelingColor(word: string): string {
    const family = familyOf(word);
    return family ? FAMILY_COLORS[family.name] : colors.textSoft;
}

import { colors } from "@/constants/colors";
import { FEELING_FAMILIES } from "@/data/feelings";
import { hasFeeling } from "@/domain/feelings/feelingChoice";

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
    const family = FEELING_FAMILIES.find(({ words }) =>
        hasFeeling(words, word)
    );
    return family ? FAMILY_COLORS[family.name] : colors.textSoft;
}

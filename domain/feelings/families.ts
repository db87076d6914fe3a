import { FEELING_FAMILIES } from "@/data/feelings";
import { isHardMood } from "@/domain/mood/moodScale";
import { hasFeeling } from "./feelingChoice";

/** A word of the user's own has none. */
export const familyOf = (feeling: string) =>
    FEELING_FAMILIES.find(({ words }) => hasFeeling(words, feeling));

/** A word of the user's own may be either, and counts as hard. */
export function isPleasant(feeling: string): boolean {
    const family = familyOf(feeling);
    return family !== undefined && !family.moods.some(isHardMood);
}

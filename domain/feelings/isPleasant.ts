import { FEELING_FAMILIES } from "@/data/feelings";
import { isHardMood } from "@/domain/mood/moodScale";
import { nameKey } from "@/domain/text/names";

/** A word of the user's own may be either, and counts as hard. */
export const isPleasant = (feeling: string) =>
    FEELING_FAMILIES.some(
        ({ moods, words }) =>
            !moods.some(isHardMood) &&
            words.some(word => nameKey(word) === nameKey(feeling))
    );

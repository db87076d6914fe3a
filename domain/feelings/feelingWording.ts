import type { MoodEntry } from "@/domain/entities/moodEntry";
import { capitalise } from "@/domain/text/wording";

/** A feeling as it stands inside a sentence. A spelling like "FOMO" is kept. */
export function feelingInSentence(word: string): string {
    const lowerCase = word.toLowerCase();
    return word === capitalise(lowerCase) ? lowerCase : word;
}

/** "anxious, tired", or nothing. */
export function describeFeelings(feelings: readonly string[]): string {
    return feelings.map(feelingInSentence).join(", ");
}

/** "Low · anxious, tired", or just "Low". */
export function describeMoodAndFeelings({
    mood,
    feelings,
}: Pick<MoodEntry, "mood" | "feelings">): string {
    return [capitalise(mood), describeFeelings(feelings)]
        .filter(Boolean)
        .join(" · ");
}

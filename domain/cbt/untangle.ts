import { FEELING_FAMILIES } from "@/data/feelings";
import { MAX_RATING } from "@/domain/entities/fields";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { isHardMood } from "@/domain/mood/moodScale";
import { assessRisk } from "@/domain/risk/assessRisk";
import { nameKey } from "@/domain/text/names";
import { type Answers, pickAnswers } from "./answers";

const STRONGEST_INTENSITY = 5;

/** Words that show any risk call for a person, and are never offered as a thought to test. */
export function canOfferUntangle(words: string | null): boolean {
    return assessRisk(words ?? "").level === "none";
}

/** A word of the user's own may be either, and counts as hard. */
const isPleasant = (feeling: string) =>
    FEELING_FAMILIES.some(
        ({ moods, words }) =>
            !moods.some(isHardMood) &&
            words.some(word => nameKey(word) === nameKey(feeling))
    );

/** The first answers of a thought record, from what the user has already said. */
export function carriedAnswers(
    checkIn: Pick<MoodEntry, "note" | "feelings" | "intensity"> | null,
    thought?: string
): Answers {
    const answers: Answers = {
        situation: checkIn?.note,
        thought,
        emotion: checkIn?.feelings.find(feeling => !isPleasant(feeling)),
        emotionBefore:
            checkIn?.intensity &&
            (checkIn.intensity * MAX_RATING) / STRONGEST_INTENSITY,
    };
    return pickAnswers(answers, id => Boolean(answers[id]));
}

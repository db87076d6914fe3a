import { MAX_RATING } from "@/domain/entities/fields";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { isPleasant } from "@/domain/feelings/families";
import { assessRisk } from "@/domain/risk/assessRisk";
import { type Answers, pickAnswers } from "./answers";

const STRONGEST_INTENSITY = 5;

/** Words that show any risk call for a person, and are never offered as a thought to test. */
export function canOfferUntangle(words: string | null): boolean {
    return assessRisk(words ?? "").level === "none";
}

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

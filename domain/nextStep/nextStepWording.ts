import type { MoodEntry } from "@/domain/entities/moodEntry";
import { isPleasant } from "@/domain/feelings/families";
import { feelingInSentence } from "@/domain/feelings/feelingWording";
import { capitalise, listOf } from "@/domain/text/wording";
import { describeRhythm, RHYTHMS } from "@/domain/tools/breathing";
import { describeTally } from "@/domain/tools/toolWording";
import type { NextStep } from "./nextStep";

type Felt = Pick<MoodEntry, "mood" | "feelings">;

/** Up to two, as in "anxious and tired". */
const hardFeelings = ({ feelings }: Felt) =>
    listOf(
        feelings
            .filter(feeling => !isPleasant(feeling))
            .slice(0, 2)
            .map(feelingInSentence)
    );

/** Words that show risk are never said back. */
export function sympathyFor(checkIn: Felt, showsRisk: boolean): string {
    const feelings = showsRisk ? "" : hardFeelings(checkIn);
    if (feelings.includes(" and ")) return `${capitalise(feelings)} is a lot.`;
    return feelings ? `Feeling ${feelings} is hard.` : "That sounds hard.";
}

/** How an entry about the check-in begins: a title, and its note to go on from unless that shows risk. */
export function entryStartFor(
    checkIn: Felt & Pick<MoodEntry, "note">,
    showsRisk: boolean
) {
    if (showsRisk) return { prompt: `Feeling ${checkIn.mood}` };
    return {
        prompt: `Feeling ${hardFeelings(checkIn) || checkIn.mood}`,
        opening: checkIn.note ?? undefined,
    };
}

export function describeNextStep({ tool, feeling, helped }: NextStep) {
    const isGrounding = tool === "grounding";
    const title = isGrounding
        ? "Come back to the room"
        : "Breathe for a minute";
    if (helped) return { title, detail: describeTally(helped) };
    if (feeling)
        return {
            title,
            detail: `${isGrounding ? "Grounding" : "It"} can help when you feel ${feelingInSentence(feeling)}`,
        };
    return {
        title,
        detail: isGrounding
            ? "Grounding, one sense at a time"
            : describeRhythm(RHYTHMS[tool]),
    };
}

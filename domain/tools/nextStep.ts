import { FEELING_FAMILIES } from "@/data/feelings";
import { MS_PER_MINUTE, toLocalDate } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { isStrong } from "@/domain/feelings/intensity";
import { isHardMood } from "@/domain/mood/moodScale";
import { nameKey } from "@/domain/text/names";

const OFFER_LASTS_MS = 120 * MS_PER_MINUTE;

/** The families of feelings that a tool suits, most pressing first. */
const TOOLS_BY_FAMILY = [
    { family: "On edge", whenStrong: "grounding" },
    { family: "Heated", whenStrong: "box" },
] as const;

export type NextStep = {
    tool: "grounding" | "box" | "coherent";
    /** The feeling that the tool was chosen for. */
    feeling: string | null;
};

/** For two hours after a low or awful check-in, unless a tool has been finished since. */
export function callsForNextStep(
    checkIn: MoodEntry,
    lastToolAt: string | null,
    now: Date
): boolean {
    const madeAt = Date.parse(checkIn.createdAt);
    const age = now.getTime() - madeAt;
    return (
        isHardMood(checkIn.mood) &&
        // Filling in a hard day from last week says nothing about now.
        checkIn.localDate >=
            toLocalDate(new Date(now.getTime() - OFFER_LASTS_MS)) &&
        Math.abs(age) < OFFER_LASTS_MS &&
        (lastToolAt === null || Date.parse(lastToolAt) < madeAt)
    );
}

const familyOf = (feeling: string) =>
    FEELING_FAMILIES.find(({ words }) =>
        words.some(word => nameKey(word) === nameKey(feeling))
    )?.name;

/** Slow, even breathing, unless a strong feeling calls for something else. */
export function nextStepFor({ feelings, intensity }: MoodEntry): NextStep {
    for (const { family, whenStrong } of TOOLS_BY_FAMILY) {
        const feeling = feelings.find(word => familyOf(word) === family);
        if (feeling)
            return {
                tool: isStrong(intensity) ? whenStrong : "coherent",
                feeling,
            };
    }
    return { tool: "coherent", feeling: null };
}

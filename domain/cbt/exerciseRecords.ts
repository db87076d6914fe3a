import type { LocalDate } from "@/domain/dates/localDate";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { countEach } from "@/domain/lists/countEach";
import { answerTo, chosenOptions } from "./answers";
import { questionsIn, sessionOf } from "./content/catalogue";
import { exerciseKey } from "./content/exercises";
import type { Option } from "./content/question";

/** Ratings run from 0 to 100. Whatever was skipped is null. */
export type ThoughtRecord = {
    /** The attempt's id. */
    id: string;
    date: LocalDate;
    thought: string;
    feeling: string | null;
    before: number | null;
    after: number | null;
    balancedThought: string | null;
};

export const textIn = ({ answers }: CbtProgress, id: string) =>
    answerTo({ id, kind: "text" }, answers)?.trim() || null;

const ratingIn = ({ answers }: CbtProgress, id: string) =>
    answerTo({ id, kind: "rating" }, answers) ?? null;

/** How strong a thought's feeling was, or how hard a worry pulled. */
export function ratingsIn(attempt: CbtProgress) {
    const either = (ofThought: string, ofWorry: string) =>
        ratingIn(attempt, ofThought) ?? ratingIn(attempt, ofWorry);
    return {
        before: either("emotionBefore", "pullBefore"),
        after: either("emotionAfter", "pullAfter"),
    };
}

/** How many have both ratings, and in how many of those the second is lower. */
export function countEased(
    ratings: readonly Pick<ThoughtRecord, "before" | "after">[]
) {
    const changes = ratings.flatMap(({ before, after }) =>
        before === null || after === null ? [] : after - before
    );
    return {
        rated: changes.length,
        eased: changes.filter(change => change < 0).length,
    };
}

/** Null if no thought was written. */
export function thoughtRecordOf(attempt: CbtProgress): ThoughtRecord | null {
    const thought = textIn(attempt, "thought");
    if (!thought) return null;
    return {
        id: attempt.id,
        date: attempt.localDate,
        thought,
        feeling: textIn(attempt, "emotion"),
        ...ratingsIn(attempt),
        balancedThought: textIn(attempt, "balancedThought"),
    };
}

export type TrapCount = { trap: Option; count: number };

/** The thinking traps that were ticked in these attempts, the commonest first. */
export function countTraps(attempts: CbtProgress[]): TrapCount[] {
    const asked = questionsIn(sessionOf(exerciseKey("untangle")).steps).filter(
        ({ id }) => id === "traps"
    );
    const ticked = attempts.flatMap(({ answers }) =>
        asked.flatMap(question => chosenOptions(question, answers))
    );
    return [...countEach(ticked)]
        .map(([trap, count]) => ({ trap, count }))
        .sort((a, b) => b.count - a.count);
}

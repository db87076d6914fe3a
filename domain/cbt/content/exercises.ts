import type { SessionKey } from "./programme";

/** An exercise is a session that stands alone in Tools. Its attempts have this `programId`. */
export const EXERCISES_ID = "tools";

export type ExerciseId = "untangle" | "worry-log";

export const exerciseKey = (sessionId: ExerciseId): SessionKey => ({
    programId: EXERCISES_ID,
    sessionId,
});

export const isExercise = ({ programId }: Pick<SessionKey, "programId">) =>
    programId === EXERCISES_ID;

/** The sessions of the programmes that hold the same exercise. A test checks the list. */
export const IN_PROGRAMMES: Record<ExerciseId, SessionKey[]> = {
    untangle: [
        { programId: "stress", sessionId: "weigh-a-thought" },
        { programId: "burnout", sessionId: "work-rules" },
        { programId: "anxiety", sessionId: "check-the-forecast" },
        { programId: "insomnia", sessionId: "night-thoughts" },
    ],
    "worry-log": [{ programId: "anxiety", sessionId: "worry-tree" }],
};

/** The exercise that a session is or holds, if any. */
export function exerciseIn(key: SessionKey): ExerciseId | undefined {
    return (["untangle", "worry-log"] as const).find(id =>
        [exerciseKey(id), ...IN_PROGRAMMES[id]].some(
            each =>
                each.programId === key.programId &&
                each.sessionId === key.sessionId
        )
    );
}

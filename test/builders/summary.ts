import { exerciseKey } from "@/domain/cbt/content/exercises";
import { anAttempt } from "./cbt";

const { programId, sessionId } = exerciseKey("untangle");

/** A finished one from Untangle, whose feeling eased from 80 to 45. */
export const aThoughtRecord = (
    localDate: string,
    thought: string,
    attempt = 1,
    answers = {}
) =>
    anAttempt(
        programId,
        sessionId,
        { thought, emotionBefore: 80, emotionAfter: 45, ...answers },
        {
            id: `thought-${attempt}`,
            attempt,
            localDate,
            status: "completed",
            completedAt: `${localDate}T12:00:00.000Z`,
        }
    );

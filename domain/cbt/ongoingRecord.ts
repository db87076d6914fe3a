import { toLocalDate } from "@/domain/dates/localDate";
import type { CbtProgress } from "@/domain/entities/cbtProgress";

/**
 * Answers that belong to no one session, such as a night of the sleep diary.
 * Such a record is never completed, so it is never counted as a session.
 */
export function ongoingRecord(
    fields: Pick<CbtProgress, "id" | "programId" | "sessionId" | "answers">,
    now: Date,
    localDate = toLocalDate(now)
): CbtProgress {
    return {
        ...fields,
        attempt: 1,
        stepIndex: 0,
        status: "in_progress",
        localDate,
        completedAt: null,
        updatedAt: now.toISOString(),
    };
}

import { formatRelativeDay } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import type { ProgrammeProgress, SessionProgress } from "./progress";

export function describeProgress({
    sessions,
    finishedCount,
    upNext,
}: ProgrammeProgress): string {
    if (finishedCount > 0)
        return `${finishedCount} of ${sessions.length} sessions`;
    if (upNext?.isUnderWay) return `Session ${upNext.number} under way`;
    return sessions.some(session => session.isLocked)
        ? "First session is free"
        : `${sessions.length} short sessions`;
}

/** Null for a session that has not been started. */
export function describeSessionStatus(
    { isUnderWay, lastFinishedOn }: SessionProgress,
    today: LocalDate,
    timesFinished = 1
): string | null {
    if (isUnderWay) return "Under way";
    if (!lastFinishedOn) return null;
    const done = timesFinished > 1 ? `Done ${timesFinished} times` : "Done";
    return `${done} · ${formatRelativeDay(lastFinishedOn, today)}`;
}

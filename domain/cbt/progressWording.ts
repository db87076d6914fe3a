import { formatRelativeDay } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Access } from "@/domain/pro/access";
import { exerciseIn, isExercise } from "./content/exercises";
import { EXERCISE_WORDS } from "./exerciseWording";
import { isSorted } from "./loggedWorry";
import {
    isSessionLocked,
    type ProgrammeProgress,
    type SessionProgress,
} from "./progress";
import { isBlank, type Worksheet } from "./worksheet";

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

/**
 * What to say after a session. It suggests only a session that the user can open,
 * and never mentions Pro at a hard moment.
 */
export function describeWhatFollows(
    { programme, session }: Pick<Worksheet, "programme" | "session">,
    access: Pick<Access, "can">,
    isHardMoment: boolean
): string {
    const { id: programId, sessions } = programme;
    const next = sessions[sessions.indexOf(session) + 1];
    if (!next)
        return "That was the last one. You can reread any session, or do it again.";
    if (!isSessionLocked({ programId, sessionId: next.id }, access))
        return `Next is “${next.title}”, in about a week or whenever you are ready.`;
    const reread = "You can reread your answers whenever you like.";
    return isHardMoment
        ? reread
        : `${reread} The rest of this programme is part of Pro.`;
}

/** The words of the page that follows a session or an exercise. */
export function describeFinish(
    sheet: Worksheet,
    access: Pick<Access, "can">,
    isHardMoment: boolean
): { title: string; message: string } {
    const { programme, session, answers } = sheet;
    const key = { programId: programme.id, sessionId: session.id };
    const exercise = isExercise(key) && exerciseIn(key);
    if (!exercise)
        return {
            title: "Session finished",
            message: describeWhatFollows(sheet, access, isHardMoment),
        };
    if (isBlank(session, answers))
        return {
            title: "Nothing to save this time",
            message: "It is in Tools whenever you want it.",
        };
    const { saved, past } = EXERCISE_WORDS[exercise];
    const isUnsorted = exercise === "worry-log" && !isSorted(answers);
    return {
        title: saved,
        message: `You can ${isUnsorted ? "sort it later" : "reread it"} in Tools, under ${past}.`,
    };
}

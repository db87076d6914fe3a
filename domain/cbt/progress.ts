import type { LocalDate } from "@/domain/dates/localDate";
import type { Access } from "@/domain/pro/access";
import { programmeOf } from "./content/catalogue";
import { isExercise } from "./content/exercises";
import type { Programme, Session, SessionKey } from "./content/programme";

/** All the attempts at one session, summed up. */
export type SessionTally = SessionKey & {
    lastFinishedOn: LocalDate | null;
    isUnderWay: boolean;
};

export type SessionProgress = SessionTally & {
    session: Session;
    number: number;
    isLocked: boolean;
};

export type ProgrammeProgress = {
    programme: Programme;
    sessions: SessionProgress[];
    finishedCount: number;
    /** A session left midway, or else the first that has never been finished. */
    upNext: SessionProgress | null;
};

/** The exercises are free, and so is each programme's first session. */
export function isSessionLocked(
    key: SessionKey,
    access: Pick<Access, "can">
): boolean {
    if (isExercise(key)) return false;
    const [first] = programmeOf(key.programId).sessions;
    return key.sessionId !== first?.id && !access.can("allSessions");
}

export function progressOf(
    programme: Programme,
    tallies: SessionTally[],
    access: Pick<Access, "can">
): ProgrammeProgress {
    const own = tallies.filter(tally => tally.programId === programme.id);
    const sessions = programme.sessions.map((session, index) => {
        const key = { programId: programme.id, sessionId: session.id };
        return {
            ...key,
            lastFinishedOn: null,
            isUnderWay: false,
            ...own.find(tally => tally.sessionId === session.id),
            session,
            number: index + 1,
            isLocked: isSessionLocked(key, access),
        };
    });
    return {
        programme,
        sessions,
        finishedCount: sessions.filter(each => each.lastFinishedOn).length,
        upNext:
            sessions.find(each => each.isUnderWay && !each.isLocked) ??
            sessions.find(each => !each.lastFinishedOn) ??
            null,
    };
}

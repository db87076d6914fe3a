import { programmeOf, sessionOf } from "@/domain/cbt/content/catalogue";
import { eachDay, lastDays } from "@/domain/dates/localDate";

export const aWorksheet = (
    programId,
    sessionId,
    answers = {},
    earlier = {}
) => ({
    programme: programmeOf(programId),
    session: sessionOf({ programId, sessionId }),
    answers,
    earlier,
});

/** Eight hours in bed, all of them asleep. */
export const aNight = (fields = {}) => ({
    intoBed: "23:00",
    lightsOut: "23:00",
    minutesToFallAsleep: 0,
    minutesAwake: 0,
    finalWaking: "07:00",
    outOfBed: "07:00",
    ...fields,
});

export const nightsUpTo = (lastMorning, count, fields = {}) =>
    eachDay(lastDays(count, lastMorning)).map(morning => ({
        morning,
        night: aNight(fields),
    }));

export const anAttempt = (programId, sessionId, answers, fields = {}) => ({
    id: `${programId}-${sessionId}`,
    programId,
    sessionId,
    attempt: 1,
    stepIndex: 0,
    answers,
    status: "in_progress",
    localDate: "2027-01-20",
    completedAt: null,
    updatedAt: "2027-01-20T12:00:00.000Z",
    ...fields,
});

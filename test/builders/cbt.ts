import { programmeOf, sessionOf } from "../../domain/cbt/content/catalogue";
import { eachDay, lastDays } from "../../domain/dates/localDate";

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

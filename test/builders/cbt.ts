import type { Context } from "@/actions/context";
import type { Answers } from "@/domain/cbt/answers";
import type { SessionKey } from "@/domain/cbt/content/programme";
import { openSession } from "@/actions/cbt/openSession";
import { saveAttempt } from "@/actions/cbt/saveAttempt";
import { collectionOf, sessionOf } from "@/domain/cbt/content/catalogue";
import { blankNight } from "@/domain/cbt/sleep/night";
import { NO_SLEEP_FACTS, sleepPlanOf } from "@/domain/cbt/sleep/sleepPlan";
import { eachDay, lastDays } from "@/domain/dates/localDate";

/** Its answers are its standing answers too. */
export const aWorksheet = (
    programId: string,
    sessionId: string,
    answers = {},
    earlier = {}
) => ({
    programme: collectionOf(programId),
    session: sessionOf({ programId, sessionId }),
    answers,
    earlier,
    standing: answers,
    sleep: sleepPlanOf({ ...NO_SLEEP_FACTS, standing: answers }, "2027-01-21"),
});

/** Eight hours in bed, all of them asleep. */
export const aNight = (fields = {}) => ({
    ...blankNight("2027-01-21"),
    intoBed: "23:00",
    lightsOut: "23:00",
    minutesToFallAsleep: 0,
    minutesAwake: 0,
    finalWaking: "07:00",
    outOfBed: "07:00",
    updatedAt: "2027-01-21T12:00:00.000Z",
    ...fields,
});

export const nightsUpTo = (lastMorning: string, count: number, fields = {}) =>
    eachDay(lastDays(count, lastMorning)).map(localDate =>
        aNight({ localDate, ...fields })
    );

export const aWindow = (since: string, fields = {}) => ({
    id: `window-${since}`,
    bedtime: "23:30",
    risingTime: "07:00",
    since,
    createdAt: `${since}T12:00:00.000Z`,
    endedAt: null,
    endReason: null,
    updatedAt: `${since}T12:00:00.000Z`,
    ...fields,
});

export const anAttempt = (
    programId: string,
    sessionId: string,
    answers: Answers,
    fields = {}
) => ({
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
    snapshot: null,
    localTime: null,
    ...fields,
});

/** Opens a session and saves these answers in it, as the player does. */
export async function workOn(
    context: Context<"ids" | "clock">,
    key: SessionKey,
    answers: Answers,
    more = {}
) {
    const { id, stepIndex, sheet } = await openSession(context, key);
    const draft = {
        ...key,
        id,
        stepIndex,
        answers: { ...sheet.answers, ...answers },
        standingBefore: sheet.standing,
        ...more,
    };
    await saveAttempt(context, draft);
    return draft;
}

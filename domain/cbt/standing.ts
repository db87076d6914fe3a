import { type Answers, pickAnswers } from "./answers";
import { questionsIn } from "./content/catalogue";
import type { Programme, Session } from "./content/programme";
import { hasSleepWarningSign } from "./flow";

/**
 * The record that holds a programme's standing answers, such as the sleep
 * safety questions. An attempt keeps a copy as history; this one decides.
 */
export const STANDING_SESSION_ID = "standing-answers";

export const standingIdOf = (programId: string) =>
    `${programId}-${STANDING_SESSION_ID}`;

const standingIdsIn = (session: Session) =>
    questionsIn(session.steps).flatMap(({ id, standing }) =>
        standing ? id : []
    );

/** What of a worksheet's answers its attempt keeps, and what the programme does. */
export function splitAnswers(
    programme: Programme,
    session: Session,
    answers: Answers
) {
    const anywhere = programme.sessions.flatMap(standingIdsIn);
    const here = standingIdsIn(session);
    return {
        own: pickAnswers(
            answers,
            id => here.includes(id) || !anywhere.includes(id)
        ),
        standing: pickAnswers(answers, id => here.includes(id)),
    };
}

/** A warning sign ends the sleep window, so that it does not return when the sign passes. */
export function changeStanding(before: Answers, changes: Answers): Answers {
    const answers = { ...before, ...changes };
    return hasSleepWarningSign(answers)
        ? pickAnswers(answers, id => id !== "sleepWindow")
        : answers;
}

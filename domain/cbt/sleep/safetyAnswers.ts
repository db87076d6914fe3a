import { type Answers, pickAnswers } from "@/domain/cbt/answers";
import { programmeOf, questionsIn } from "@/domain/cbt/content/catalogue";
import { type Answered, answeredAmong } from "@/domain/cbt/worksheet";
import { SLEEP_PROGRAMME_ID } from "./sleepPlan";

const SAFETY_QUESTION_IDS = ["sleepConditions", "sleepWarningSigns"];

/** The health conditions and warning signs that were ticked, to be read back. */
export function safetyAnswersIn(standing: Answers): Answered[] {
    const { sessions } = programmeOf(SLEEP_PROGRAMME_ID);
    const all = questionsIn(sessions.flatMap(session => session.steps));
    return answeredAmong(
        SAFETY_QUESTION_IDS.flatMap(id => all.find(one => one.id === id) ?? []),
        standing
    );
}

export const holdsSafetyAnswers = (answers: Answers) =>
    SAFETY_QUESTION_IDS.some(id => id in answers);

export const withoutSafetyAnswers = (answers: Answers) =>
    pickAnswers(answers, id => !SAFETY_QUESTION_IDS.includes(id));

import { assessRisk, type RiskAssessment } from "@/domain/risk/assessRisk";
import { type Answers, answerTo, typedText } from "./answers";
import { questionsIn } from "./content/catalogue";
import type { Programme, Session, Step } from "./content/programme";
import type { Question } from "./content/question";
import { describeAnswer } from "./describeAnswer";
import { questionsOnPath } from "./flow";

/** A session with everything that the user has answered for it. */
export type Worksheet = {
    programme: Programme;
    session: Session;
    answers: Answers;
    /** The latest answers to the programme's earlier sessions, by session id. */
    earlier: Record<string, Answers>;
};

export type Answered = { question: Question; answers: Answers };

/** A rating that was taken twice. */
export type Shift = { label: string; before: number; after: number };

type Recap = {
    shifts: Shift[];
    answered: Answered[];
    practice: string | null;
    risk: RiskAssessment;
};

const PRACTICE_IDS = ["practice", "otherPractice"];

const hasAnswer = ({ question, answers }: Answered) =>
    describeAnswer(question, answers).length > 0;

export function answeredAmong(
    questions: Question[],
    answers: Answers
): Answered[] {
    return questions.map(question => ({ question, answers })).filter(hasAnswer);
}

export function resolveReference(
    reference: string,
    { programme, session, answers, earlier }: Worksheet
): Answered | null {
    const [questionId, sessionId = session.id] = reference.split(".").reverse();
    const source = programme.sessions.find(({ id }) => id === sessionId);
    const question = questionsIn(source?.steps ?? []).find(
        ({ id }) => id === questionId
    );
    if (!question) return null;
    const isCurrent = source === session || question.standing;
    return {
        question,
        answers: isCurrent ? answers : (earlier[sessionId] ?? {}),
    };
}

/** The earlier answers that a step shows, without those that were skipped. */
export function quotesFor(step: Step, sheet: Worksheet): Answered[] {
    return step.quotes
        .flatMap(reference => resolveReference(reference, sheet) ?? [])
        .filter(hasAnswer);
}

function shiftOf(question: Question, sheet: Worksheet) {
    if (question.kind !== "rating" || !question.before) return [];
    const first = resolveReference(question.before, sheet);
    if (first?.question.kind !== "rating") return [];
    const before = answerTo(first.question, first.answers);
    const after = answerTo(question, sheet.answers);
    if (before === undefined || after === undefined) return [];
    const label = question.measures ?? question.label;
    return [
        { shift: { label, before, after }, pair: [first.question, question] },
    ];
}

/** What the user wrote along the path that their answers took. */
export function recapOf(sheet: Worksheet): Recap {
    const { session, answers } = sheet;
    const questions = questionsOnPath(session, answers);
    const rerated = questions.flatMap(question => shiftOf(question, sheet));
    const practice = questions.find(({ id }) => PRACTICE_IDS.includes(id));
    const shownApart = [practice, ...rerated.flatMap(({ pair }) => pair)];
    const [chosen = null] = practice ? describeAnswer(practice, answers) : [];

    return {
        shifts: rerated.map(({ shift }) => shift),
        answered: answeredAmong(
            questions.filter(
                one => one.kind !== "quiz" && !shownApart.includes(one)
            ),
            answers
        ),
        practice: chosen,
        risk: assessRisk(typedText(questions, answers)),
    };
}

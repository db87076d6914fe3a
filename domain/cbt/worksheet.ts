import { assessRisk, type RiskAssessment } from "@/domain/risk/assessRisk";
import { type Answers, answerTo, chosenOptions, typedText } from "./answers";
import { questionsIn } from "./content/catalogue";
import type { Collection, Session, Step } from "./content/programme";
import type { Option, Question } from "./content/question";
import { describeAnswer } from "./describeAnswer";
import { answersOnPath, type Journey } from "./flow";

/** A session with everything that the user has answered for it. */
export type Worksheet = Journey & {
    programme: Collection;
    standing: Answers;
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

const isPractice = ({ id }: Question) =>
    id === "practice" || id === "otherPractice";

const hasAnswer = ({ question, answers }: Answered) =>
    describeAnswer(question, answers).length > 0;

export function answeredAmong(
    questions: Question[],
    answers: Answers
): Answered[] {
    return questions.map(question => ({ question, answers })).filter(hasAnswer);
}

export function isBlank(session: Session, answers: Answers): boolean {
    return answeredAmong(questionsIn(session.steps), answers).length === 0;
}

export function resolveReference(
    reference: string,
    { programme, session, answers, earlier, standing }: Worksheet
): Answered | null {
    const [questionId, sessionId = session.id] = reference.split(".").reverse();
    const source = programme.sessions.find(({ id }) => id === sessionId);
    const question = questionsIn(source?.steps ?? []).find(
        ({ id }) => id === questionId
    );
    if (!question) return null;
    if (source === session) return { question, answers };
    return {
        question,
        answers: question.standing ? standing : (earlier[sessionId] ?? {}),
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

/** The week's practice among answers that lie on one path. */
export function practiceIn(session: Session, answers: Answers): Option | null {
    const [chosen = null] = questionsIn(session.steps)
        .filter(isPractice)
        .flatMap(question => chosenOptions(question, answers));
    return chosen;
}

/** What the user wrote along the path that their answers took. */
export function recapOf(sheet: Worksheet): Recap {
    const { session } = sheet;
    const answers = answersOnPath(sheet);
    const questions = questionsIn(session.steps);
    const rerated = questions.flatMap(question =>
        shiftOf(question, { ...sheet, answers })
    );
    const paired: Question[] = rerated.flatMap(({ pair }) => pair);

    return {
        shifts: rerated.map(({ shift }) => shift),
        answered: answeredAmong(
            questions.filter(
                one =>
                    one.kind !== "quiz" &&
                    !isPractice(one) &&
                    !paired.includes(one)
            ),
            answers
        ),
        practice: practiceIn(session, answers)?.label ?? null,
        risk: assessRisk(typedText(questions, answers)),
    };
}

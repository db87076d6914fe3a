import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { answerTo } from "./answers";
import { findCollection, findSession, questionsIn } from "./content/catalogue";
import { describeAnswer } from "./describeAnswer";
import { STANDING_SESSION_ID } from "./standing";

type ReadableAnswer = {
    questionId: string;
    question: string;
    answer: string | number;
};

type ReadableRecord = {
    programme: string;
    session: string;
    answers: ReadableAnswer[];
};

const asStored = (value: unknown) =>
    typeof value === "string" || typeof value === "number"
        ? value
        : JSON.stringify(value);

/**
 * A stored record in the words that the screens use. What this release does
 * not know, or cannot read, is given as stored, under its id.
 */
export function readableRecord(record: CbtProgress): ReadableRecord {
    const { programId, sessionId, answers } = record;
    const programme = findCollection(programId);
    const session = findSession(record);
    const isStanding = sessionId === STANDING_SESSION_ID;
    const steps = isStanding
        ? programme?.sessions.flatMap(each => each.steps)
        : session?.steps;
    const questions = new Map(
        questionsIn(steps ?? []).map(one => [one.id, one])
    );
    const ids = new Set([...questions.keys(), ...Object.keys(answers)]);

    const read = (questionId: string): ReadableAnswer => {
        const question = questions.get(questionId);
        const value = question && answerTo(question, answers);
        return {
            questionId,
            question: question?.label ?? questionId,
            answer:
                question && typeof value === "object"
                    ? describeAnswer(question, answers).join("\n")
                    : asStored(answers[questionId] ?? ""),
        };
    };

    return {
        programme: programme?.title ?? programId,
        session: session?.title ?? (isStanding ? "Current answers" : sessionId),
        answers: [...ids].map(read).filter(({ answer }) => answer !== ""),
    };
}

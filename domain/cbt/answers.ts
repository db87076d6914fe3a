import { z } from "zod";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { clockTimeField } from "@/domain/entities/fields";
import {
    NONE,
    type Question,
    type QuestionKind,
    type QuestionOf,
} from "./content/question";
import { sleepWindowSchema } from "./sleep/sleepWindow";

/** By question id. An imported value can have any shape. */
export type Answers = CbtProgress["answers"];

export const MAX_RATING = 100;

const rating = z.number().min(0).max(MAX_RATING);
const optionIds = z.array(z.string());
const itemSchema = z.object({
    text: z.string(),
    group: z.string().optional(),
    rating: rating.optional(),
});
const items = z.array(itemSchema);

const ANSWER_SCHEMAS = {
    text: z.string(),
    rating,
    time: clockTimeField,
    choice: optionIds,
    quiz: optionIds,
    list: items,
    sort: items,
    ladder: items,
    sleepWindow: sleepWindowSchema,
} satisfies Record<QuestionKind, z.ZodType>;

export type Item = z.infer<typeof itemSchema>;
type AnswerOf<Kind extends QuestionKind> = z.infer<
    (typeof ANSWER_SCHEMAS)[Kind]
>;

/** A value of the wrong shape reads as no answer. */
export function answerTo<Kind extends QuestionKind>(
    question: { id: string; kind: Kind },
    answers: Answers
) {
    const { data } = ANSWER_SCHEMAS[question.kind].safeParse(
        answers[question.id]
    );
    return data as AnswerOf<Kind> | undefined;
}

export function pickAnswers(
    answers: Answers,
    keep: (questionId: string) => boolean
): Answers {
    return Object.fromEntries(
        Object.entries(answers).filter(([id]) => keep(id))
    );
}

/** What is chosen after a tap. Past the limit, the oldest choice gives way. */
export function toggleOption(
    { options, max = options.length }: QuestionOf<"choice">,
    chosen: string[],
    tapped: string
): string[] {
    const offered = chosen.filter(id => options.some(one => one.id === id));
    if (offered.includes(tapped)) return offered.filter(id => id !== tapped);
    if (tapped === NONE) return [NONE];
    return [...offered.filter(id => id !== NONE), tapped].slice(-max);
}

export function writtenItems(all: Item[] = []): Item[] {
    return all.filter(item => item.text.trim() !== "");
}

/** What the user typed for these questions, field by field. */
export function typedPieces(questions: Question[], answers: Answers): string[] {
    return questions.flatMap(question => {
        switch (question.kind) {
            case "text":
                return answerTo(question, answers) ?? [];
            case "list":
            case "sort":
            case "ladder":
                return answerTo(question, answers)?.map(one => one.text) ?? [];
            default:
                return [];
        }
    });
}

export function typedText(questions: Question[], answers: Answers): string {
    return typedPieces(questions, answers).join("\n");
}

import { z } from "zod";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { clockTimeField, ratingField } from "@/domain/entities/fields";
import { windowHoursSchema } from "@/domain/entities/sleepWindow";
import {
    NONE,
    type Option,
    type Question,
    type QuestionKind,
    type QuestionOf,
} from "./content/question";

/** By question id. An imported value can have any shape. */
export type Answers = CbtProgress["answers"];

const optionIds = z.array(z.string());
const itemSchema = z.object({
    text: z.string(),
    group: z.string().optional(),
    rating: ratingField.optional(),
});
const items = z.array(itemSchema);

const ANSWER_SCHEMAS = {
    text: z.string(),
    rating: ratingField,
    time: clockTimeField,
    choice: optionIds,
    quiz: optionIds,
    list: items,
    sort: items,
    ladder: items,
    sleepWindow: windowHoursSchema,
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

export function isOnlyChoice(
    id: string,
    optionId: string,
    answers: Answers
): boolean {
    const chosen = answerTo({ id, kind: "choice" }, answers);
    return chosen?.length === 1 && chosen[0] === optionId;
}

/** None, unless the question is a choice. */
export function chosenOptions(question: Question, answers: Answers): Option[] {
    if (question.kind !== "choice") return [];
    const chosen = answerTo(question, answers) ?? [];
    return question.options.filter(({ id }) => chosen.includes(id));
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

export function writtenItems<Row extends Item>(all: Row[] = []): Row[] {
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

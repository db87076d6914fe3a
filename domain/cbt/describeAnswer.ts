import { MAX_RATING } from "@/domain/entities/fields";
import { formatTime } from "@/domain/dates/format";
import { type Answers, answerTo, writtenItems } from "./answers";
import type { Option, Question } from "./content/question";
import { rungsOf } from "./ladder";
import type { WindowHours } from "@/domain/entities/sleepWindow";

const labelOf = (options: Option[], id: string) =>
    options.find(option => option.id === id)?.label ?? id;

const noted = (text: string, note: string | number | undefined) =>
    note === undefined ? text : `${text} (${note})`;

export function formatSleepWindow(
    window: WindowHours,
    uses24Hours: boolean
): string {
    return [window.bedtime, window.risingTime]
        .map(time => formatTime(time, uses24Hours))
        .join(" to ");
}

/** An answer in words, a line for each choice or item. None when it was skipped. */
export function describeAnswer(
    question: Question,
    answers: Answers,
    uses24Hours = true
): string[] {
    switch (question.kind) {
        case "text": {
            const text = answerTo(question, answers);
            return text?.trim() ? [text] : [];
        }
        case "rating": {
            const rating = answerTo(question, answers);
            return rating === undefined
                ? []
                : [`${rating} out of ${MAX_RATING}`];
        }
        case "time": {
            const time = answerTo(question, answers);
            return time ? [formatTime(time, uses24Hours)] : [];
        }
        case "choice":
        case "quiz":
            return (answerTo(question, answers) ?? []).map(id =>
                labelOf(question.options, id)
            );
        case "list":
            return writtenItems(answerTo(question, answers)).map(
                item => item.text
            );
        case "sort":
            return writtenItems(answerTo(question, answers)).map(
                ({ text, group }) =>
                    noted(text, group && labelOf(question.groups, group))
            );
        case "ladder":
            return rungsOf(answerTo(question, answers)).map(rung =>
                noted(rung.text, rung.rating)
            );
        case "sleepWindow": {
            const window = answerTo(question, answers);
            return window ? [formatSleepWindow(window, uses24Hours)] : [];
        }
    }
}

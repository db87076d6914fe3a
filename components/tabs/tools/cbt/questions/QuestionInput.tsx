import { Card } from "@/components/common/card/Card";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { TimeRow } from "@/components/tabs/tools/cbt/parts/TimeRow";
import { WindowQuestion } from "@/components/tabs/tools/cbt/sleep/WindowQuestion";
import { type Answers, answerTo } from "@/domain/cbt/answers";
import type { Question } from "@/domain/cbt/content/question";
import { AnswerField } from "./AnswerField";
import { ChoiceQuestion } from "./ChoiceQuestion";
import { ItemsQuestion } from "./ItemsQuestion";
import { QuizQuestion } from "./QuizQuestion";
import { RatingSlider } from "./RatingSlider";

type Props = {
    question: Question;
    answers: Answers;
    /** It is the step's only question, so the step's title asks it. */
    isAlone: boolean;
    color: string;
    onChange: (value: unknown) => void;
};

export function QuestionInput({
    question,
    answers,
    isAlone,
    ...shared
}: Props) {
    const { label } = question;
    switch (question.kind) {
        case "text":
            return (
                <AnswerField
                    grows
                    label={label}
                    placeholder={question.hint}
                    lines={isAlone ? 4 : 3}
                    value={answerTo(question, answers) ?? ""}
                    onChangeText={shared.onChange}
                />
            );
        case "rating":
            return (
                <Card>
                    <RatingSlider
                        label={label}
                        low={question.low}
                        high={question.high}
                        value={answerTo(question, answers)}
                        {...shared}
                    />
                </Card>
            );
        case "time":
            return (
                <RowGroup>
                    <TimeRow
                        label={label}
                        suggested={question.suggested}
                        value={answerTo(question, answers)}
                        {...shared}
                    />
                </RowGroup>
            );
        case "choice":
            return (
                <ChoiceQuestion
                    question={question}
                    chosen={answerTo(question, answers) ?? []}
                    hideLabel={isAlone}
                    {...shared}
                />
            );
        case "quiz":
            return (
                <QuizQuestion
                    question={question}
                    chosen={answerTo(question, answers)?.[0]}
                    {...shared}
                />
            );
        case "list":
        case "sort":
        case "ladder":
            return (
                <ItemsQuestion
                    question={question}
                    items={answerTo(question, answers) ?? []}
                    blank={{ text: "" }}
                    {...shared}
                />
            );
        case "sleepWindow":
            return <WindowQuestion />;
    }
}

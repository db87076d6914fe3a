import { AnswerList } from "@/components/tabs/tools/cbt/parts/AnswerList";
import { QuestionInput } from "@/components/tabs/tools/cbt/questions/QuestionInput";
import { StepReading } from "@/components/tabs/tools/cbt/reading/StepReading";
import { SleepComparison } from "@/components/tabs/tools/cbt/sleep/SleepComparison";
import { SleepDiary } from "@/components/tabs/tools/cbt/sleep/SleepDiary";
import type { Step } from "@/domain/cbt/content/programme";
import type { Question } from "@/domain/cbt/content/question";
import { quotesFor, type Worksheet } from "@/domain/cbt/worksheet";
import { StepLinks } from "./StepLinks";

type Props = {
    step: Step;
    sheet: Worksheet;
    color: string;
    onAnswer: (question: Question, value: unknown) => void;
};

export function StepPage({ step, sheet, color, onAnswer }: Props) {
    return (
        <>
            <StepReading step={step} color={color} />
            <AnswerList answered={quotesFor(step, sheet)} color={color} />
            {step.sleep === "diary" && <SleepDiary />}
            {step.sleep === "comparison" && <SleepComparison />}
            {step.questions.map(question => (
                <QuestionInput
                    key={question.id}
                    question={question}
                    answers={sheet.answers}
                    isAlone={step.questions.length === 1}
                    color={color}
                    onChange={value => onAnswer(question, value)}
                />
            ))}
            <StepLinks links={step.links} color={color} />
        </>
    );
}

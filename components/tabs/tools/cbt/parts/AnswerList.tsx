import { describeAnswer } from "@/domain/cbt/describeAnswer";
import type { Answered } from "@/domain/cbt/worksheet";
import { useServices } from "@/hooks/contexts";
import { Quote } from "./Quote";

type Props = { answered: Answered[]; color: string };

/** The user's own answers, read back to them. */
export function AnswerList({ answered, color }: Props) {
    const uses24Hours = useServices().locale.uses24Hours();
    return answered.map(({ question, answers }) => (
        <Quote
            key={question.id}
            label={question.label}
            lines={describeAnswer(question, answers, uses24Hours)}
            color={color}
        />
    ));
}

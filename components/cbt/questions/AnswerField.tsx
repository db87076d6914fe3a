import type { ComponentProps } from "react";
import { ANSWER_LIMIT, lengthProblem } from "../../../domain/cbt/answerLimit";
import { Field } from "../../common/field/Field";

export function AnswerField(field: ComponentProps<typeof Field>) {
    return (
        <Field
            limit={ANSWER_LIMIT}
            countsLate
            error={lengthProblem(field.value)}
            {...field}
        />
    );
}

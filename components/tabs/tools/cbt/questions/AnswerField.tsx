import type { ComponentProps } from "react";
import { Field } from "@/components/common/field/Field";
import { ANSWER_LIMIT, lengthProblem } from "@/domain/cbt/answerLimit";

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

import { type Control, useController } from "react-hook-form";
import { Field } from "@/components/common/field/Field";
import { type JournalForm, TITLE_LIMIT } from "@/domain/journal/journalForm";

type Props = { control: Control<JournalForm>; onNext: () => void };

/** One line that wraps, so that a prompt can be read whole while it is answered. */
export function TitleField({ control, onNext }: Props) {
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name: "title" });

    return (
        <Field
            ref={ref}
            hideLabel
            grows
            label="Title"
            placeholder="Title (optional)"
            variant="heading"
            value={value}
            limit={TITLE_LIMIT}
            countsLate
            error={error?.message}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={typed => onChange(typed.replace(/\n/g, " "))}
            onSubmitEditing={onNext}
        />
    );
}

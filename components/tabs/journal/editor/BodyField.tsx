import { type Control, useController, useWatch } from "react-hook-form";
import { Field } from "@/components/common/field/Field";
import { journalTypes } from "@/constants/journalTypes";
import { entryText } from "@/domain/journal/entryText";
import { BODY_LIMIT, type JournalForm } from "@/domain/journal/journalForm";
import { PromptCard } from "./PromptCard";

type Props = {
    control: Control<JournalForm>;
    onUsePrompt: (prompt: string) => void;
};

export function BodyField({ control, onUsePrompt }: Props) {
    const [type, title] = useWatch({ control, name: ["type", "title"] });
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name: "body" });
    const isBlank = entryText({ title, body: value }) === "";

    return (
        <>
            <Field
                ref={ref}
                hideLabel
                grows
                fill
                lines={6}
                label="Entry"
                placeholder={journalTypes[type].placeholder}
                value={value}
                limit={BODY_LIMIT}
                error={error?.message}
                onChangeText={onChange}
            />
            {isBlank && <PromptCard type={type} onUse={onUsePrompt} />}
        </>
    );
}

import { useState } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { Field } from "@/components/common/field/Field";
import { journalTypes } from "@/constants/journalTypes";
import type { JournalType } from "@/domain/entities/journalEntry";
import {
    AIM_AND_STEP,
    shapeOf,
    THREE_LINES,
} from "@/domain/journal/entryShape";
import { entryText } from "@/domain/journal/entryText";
import { BODY_LIMIT, type JournalForm } from "@/domain/journal/journalForm";
import { PromptCard } from "./PromptCard";
import { AimAndStep, type BodyProps, ThreeLines } from "./shapes";

type Props = {
    control: Control<JournalForm>;
    onUsePrompt: (prompt: string) => void;
};

function ShapedBody({ type, ...body }: BodyProps & { type: JournalType }) {
    // Chosen once, so that the fields do not change under the cursor.
    const [shape] = useState(() => shapeOf(type, body.value));
    if (shape === THREE_LINES) return <ThreeLines {...body} />;
    if (shape === AIM_AND_STEP) return <AimAndStep {...body} />;
    return (
        <Field
            {...body}
            hideLabel
            grows
            fill
            lines={6}
            label="Entry"
            placeholder={journalTypes[type].placeholder}
            limit={BODY_LIMIT}
        />
    );
}

export function BodyField({ control, onUsePrompt }: Props) {
    const [type, title] = useWatch({ control, name: ["type", "title"] });
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name: "body" });
    const isBlank = entryText({ title, body: value }) === "";

    return (
        <>
            <ShapedBody
                key={type}
                ref={ref}
                type={type}
                value={value}
                error={error?.message}
                onChangeText={onChange}
            />
            {isBlank && <PromptCard type={type} onUse={onUsePrompt} />}
        </>
    );
}

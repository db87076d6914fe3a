import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { journalTypes } from "../../../../constants/journalTypes";
import { entryText } from "../../../../domain/journal/entryText";
import {
    BODY_LIMIT,
    type JournalForm,
} from "../../../../domain/journal/journalForm";
import { useRiskOf } from "../../../../hooks/safety/useRiskOf";
import { Field } from "../../../common/field/Field";
import { HelpLink } from "../../../crisis/HelpLink";
import { PromptCard } from "./PromptCard";

type Props = {
    control: Control<JournalForm>;
    onUsePrompt: (prompt: string) => void;
};

/** The only part of the editor that a keystroke in the body redraws. */
export function BodyField({ control, onUsePrompt }: Props) {
    const [type, title] = useWatch({ control, name: ["type", "title"] });
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name: "body" });
    const text = entryText({ title, body: value });
    const risk = useRiskOf(text);

    return (
        <>
            <Field
                ref={ref}
                hideLabel
                multiline
                fill
                label="Entry"
                placeholder={journalTypes[type].placeholder}
                value={value}
                limit={BODY_LIMIT}
                error={error?.message}
                onChangeText={onChange}
                style={styles.body}
            />
            {text === "" && <PromptCard type={type} onUse={onUsePrompt} />}
            <HelpLink risk={risk} />
        </>
    );
}

const styles = StyleSheet.create({
    body: { minHeight: 200 },
});

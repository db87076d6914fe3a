import { Field } from "@/components/common/field/Field";

type Props = {
    value: string;
    error: string | null;
    onChange: (typed: string) => void;
    onSubmit: () => void;
};

/** It wraps, so that the whole code can be checked against its copy. */
export function RecoveryCodeField({ value, error, onChange, onSubmit }: Props) {
    return (
        <Field
            grows
            autoFocus
            label="Recovery code"
            placeholder="6 groups of 4"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            // Without it, Enter would start a new line. Browsers lack `submitBehavior`.
            blurOnSubmit
            value={value}
            error={error}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
        />
    );
}

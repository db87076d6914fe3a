import { Field } from "./Field";

type Props = {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    autoFocus?: boolean;
};

export function SearchField(props: Props) {
    return (
        <Field
            hideLabel
            icon="magnify"
            placeholder={props.label}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            clearButtonMode="while-editing"
            {...props}
        />
    );
}

import { useIsLargeText } from "@/hooks/contexts";
import { Field } from "./Field";

type Props = {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    autoFocus?: boolean;
};

export function SearchField(props: Props) {
    const isLargeText = useIsLargeText();
    return (
        <Field
            hideLabel
            // Searches are not watched for risk: looking a word up is not saying
            // it.
            help="none"
            icon="magnify"
            placeholder={isLargeText ? "Search" : props.label}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            clearButtonMode="while-editing"
            {...props}
        />
    );
}

import { useState } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../../constants/layout";
import {
    type JournalForm,
    TITLE_LIMIT,
} from "../../../../domain/journal/journalForm";
import { useTextStyle } from "../../../../hooks/app/useTextStyle";
import { Field } from "../../../common/field/Field";
import { Text } from "../../../common/text/Text";

type Props = { control: Control<JournalForm>; onNext: () => void };

const PLACEHOLDER = "Title (optional)";
/** The counter appears only when it is about to matter. */
const COUNT_FROM = TITLE_LIMIT - 10;

/** One line that wraps, so that a prompt can be read whole while it is answered. */
export function TitleField({ control, onNext }: Props) {
    const { lineHeight } = useTextStyle("heading");
    const [height, setHeight] = useState(0);
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name: "title" });

    return (
        <View>
            <Text
                aria-hidden
                variant="heading"
                numberOfLines={6}
                onLayout={event => setHeight(event.nativeEvent.layout.height)}
                style={styles.ruler}
            >
                {value || PLACEHOLDER}
            </Text>
            <Field
                ref={ref}
                hideLabel
                multiline
                lines={Math.max(1, Math.round(height / lineHeight))}
                label="Title"
                placeholder={PLACEHOLDER}
                variant="heading"
                value={value}
                limit={value.length > COUNT_FROM ? TITLE_LIMIT : undefined}
                error={error?.message}
                enterKeyHint="next"
                submitBehavior="submit"
                onChangeText={typed => onChange(typed.replace(/\n/g, " "))}
                onSubmitEditing={onNext}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // An unseen copy of the title, to learn how many lines it needs.
    ruler: {
        position: "absolute",
        left: spacing.card,
        right: spacing.card,
        opacity: 0,
    },
});

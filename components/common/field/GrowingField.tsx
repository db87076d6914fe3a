import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors } from "../../../constants/colors";
import { spacing } from "../../../constants/layout";
import { useTextStyle } from "../../../hooks/app/useTextStyle";
import { Text } from "../text/Text";

type Props = {
    /** Only spoken. */
    label: string;
    placeholder: string;
    value: string;
    disabled?: boolean;
    invalid?: boolean;
    onChangeText: (text: string) => void;
};

/** A rounded field that starts as one line, grows with its text, and then scrolls. */
export function GrowingField({ label, disabled, invalid, ...input }: Props) {
    const [isFocused, setIsFocused] = useState(false);
    const font = useTextStyle("body");
    return (
        <View
            style={[
                styles.box,
                isFocused && styles.focused,
                invalid && styles.invalid,
                disabled && styles.disabled,
            ]}
        >
            {/* An unseen copy sets the height, the same way on every platform. */}
            <Text aria-hidden style={[styles.padded, styles.unseen]}>
                {`${input.value || input.placeholder} `}
            </Text>
            <TextInput
                multiline
                aria-label={label}
                aria-disabled={disabled}
                readOnly={disabled}
                allowFontScaling={false}
                keyboardAppearance="dark"
                placeholderTextColor={colors.textSoft}
                selectionColor={colors.mint}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[
                    StyleSheet.absoluteFill,
                    font,
                    styles.padded,
                    styles.input,
                ]}
                {...input}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        flex: 1,
        maxHeight: 140,
        overflow: "hidden",
        borderRadius: 26,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.mint },
    invalid: { borderColor: colors.rose },
    disabled: { borderColor: colors.card, backgroundColor: colors.background },
    padded: {
        paddingHorizontal: spacing.card,
        paddingTop: 14,
        paddingBottom: 14,
    },
    unseen: { opacity: 0 },
    input: {
        color: colors.text,
        textAlignVertical: "top",
        // The box's border shows the focus.
        outlineStyle: "solid",
        outlineWidth: 0,
    },
});

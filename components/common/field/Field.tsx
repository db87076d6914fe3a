import { NavigationContext } from "@react-navigation/native";
import { type Ref, use, useState } from "react";
import {
    Keyboard,
    Platform,
    type StyleProp,
    StyleSheet,
    TextInput,
    type TextInputProps,
    View,
    type ViewStyle,
} from "react-native";
import { Icon } from "@/components/common/icon/Icon";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { colors, tint } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { radius, spacing } from "@/constants/layout";
import type { TextVariant } from "@/constants/typography";
import type { HelpLevel } from "@/domain/risk/riskWatch";
import { lengthOf } from "@/domain/text/length";
import { useWatchedText } from "@/hooks/crisis/useHelp";
import { useFooterProblem } from "@/hooks/layout/useFooterProblem";
import { useTextStyle } from "@/hooks/layout/useTextStyle";
import { Counter } from "./Counter";
import { HeightCopy } from "./HeightCopy";

type Props = Omit<TextInputProps, "style" | "maxLength"> & {
    label: string;
    /** The label is only spoken, because the page already says it. */
    hideLabel?: boolean;
    value: string;
    /** Shows a counter. Longer text is kept, so that pasting loses nothing: the form refuses it. */
    limit?: number;
    /** The counter appears only when it is about to matter. */
    countsLate?: boolean;
    /**
     * Shown under a one-line field. A multiline field could push it out of sight,
     * so there it is shown in the screen's footer.
     */
    error?: string | null;
    /**
     * By default, words that suggest risk bring up the help link and the crisis
     * card. This can turn off the card, or both.
     */
    help?: HelpLevel;
    icon?: IconName;
    /** The height of a multiline field, beyond which it scrolls. */
    lines?: number;
    /** Takes at least the height that is left. */
    fill?: boolean;
    /** Starts at `lines` and grows with its text, as far as `maxHeight`. */
    grows?: boolean;
    maxHeight?: number;
    /** With round ends, as in a chat. */
    round?: boolean;
    variant?: TextVariant;
    /** Caps the system's text size in a field that is too narrow for it. */
    maxScale?: number;
    style?: StyleProp<ViewStyle>;
    ref?: Ref<TextInput>;
};

const PADDING = 13;
const NEARLY_FULL = 0.9;
/** iOS thins this colour behind selected text. Android paints it as given. */
const SELECTION =
    Platform.OS === "android" ? tint(colors.mint, 0.35) : colors.mint;

export function Field({
    label,
    hideLabel,
    limit,
    countsLate,
    error,
    help,
    icon,
    fill,
    grows,
    lines = grows ? 1 : 3,
    maxHeight,
    round,
    variant = "body",
    maxScale,
    style,
    onFocus,
    onBlur,
    ...input
}: Props) {
    const navigation = use(NavigationContext);
    const [isFocused, setIsFocused] = useState(false);
    const { lineHeight, ...font } = useTextStyle(variant, maxScale);
    const length = lengthOf(input.value);
    const isTooLong = limit !== undefined && length > limit;
    const isCounted =
        limit !== undefined && (!countsLate || length >= limit * NEARLY_FULL);
    const multiline = grows || input.multiline;
    const height = lines * lineHeight + 2 * PADDING;
    const isErrorInFooter = useFooterProblem(multiline ? error : null);
    useWatchedText(input.value, help);

    return (
        <View style={[styles.field, fill && styles.fill, style]}>
            {!hideLabel && (
                <Text variant="strong" aria-hidden>
                    {label}
                </Text>
            )}
            <View
                style={[
                    styles.box,
                    fill && styles.fill,
                    round && styles.round,
                    isFocused && styles.focused,
                    (Boolean(error) || isTooLong) && styles.invalid,
                    input.readOnly && styles.readOnly,
                ]}
            >
                <View style={[styles.line, fill && styles.fill, { maxHeight }]}>
                    {icon && (
                        <View
                            style={[
                                styles.icon,
                                multiline && {
                                    maxHeight: lineHeight + 2 * PADDING,
                                },
                            ]}
                        >
                            <Icon name={icon} color={colors.textSoft} />
                        </View>
                    )}
                    {/* A hidden copy of the text sets the height on every platform. */}
                    {grows && (
                        <View
                            aria-hidden
                            style={[
                                styles.words,
                                icon && styles.besideIcon,
                                styles.unseen,
                                { minHeight: height },
                            ]}
                        >
                            <HeightCopy
                                text={input.value || input.placeholder || ""}
                                variant={variant}
                                maxScale={maxScale}
                            />
                        </View>
                    )}
                    <TextInput
                        multiline={multiline}
                        aria-label={label}
                        aria-disabled={input.readOnly}
                        allowFontScaling={false}
                        keyboardAppearance="dark"
                        placeholderTextColor={colors.textSoft}
                        selectionColor={SELECTION}
                        cursorColor={colors.mint}
                        selectionHandleColor={colors.mint}
                        onFocus={event => {
                            setIsFocused(true);
                            // A form that fails validation focuses its field, even behind
                            // the crisis card.
                            if (navigation?.isFocused() === false)
                                Keyboard.dismiss();
                            onFocus?.(event);
                        }}
                        onBlur={event => {
                            setIsFocused(false);
                            onBlur?.(event);
                        }}
                        style={[
                            styles.words,
                            icon && styles.besideIcon,
                            styles.input,
                            font,
                            multiline && {
                                lineHeight,
                                textAlignVertical: "top",
                            },
                            multiline && !grows && { height },
                            grows && StyleSheet.absoluteFill,
                        ]}
                        {...input}
                    />
                </View>
                {isCounted && <Counter length={length} limit={limit} />}
            </View>
            {!isErrorInFooter && <Problem message={error} />}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    fill: { flexGrow: 1 },
    box: {
        borderRadius: radius.button,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    round: { borderRadius: 26, paddingHorizontal: 2 },
    focused: { borderColor: colors.mint },
    invalid: { borderColor: colors.rose },
    readOnly: { borderColor: colors.card, backgroundColor: colors.background },
    line: { flexDirection: "row", overflow: "hidden" },
    icon: {
        position: "absolute",
        top: 0,
        bottom: 0,
        left: 14,
        justifyContent: "center",
    },
    besideIcon: { paddingLeft: 44 },
    words: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        paddingHorizontal: 14,
        paddingVertical: PADDING,
    },
    input: {
        color: colors.text,
        // The box's border shows the focus.
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    unseen: { opacity: 0 },
});

import { type Ref, useRef } from "react";
import { StyleSheet, type TextInput, View } from "react-native";
import { Field } from "@/components/common/field/Field";
import { LineMark } from "@/components/tabs/journal/LineMark";
import { journalTypes } from "@/constants/journalTypes";
import { spacing } from "@/constants/layout";
import { AIM_AND_STEP, THREE_LINES } from "@/domain/journal/entryShape";
import { BODY_LIMIT } from "@/domain/journal/journalForm";
import { lengthOf } from "@/domain/text/length";
import { useParts } from "@/hooks/journal/useParts";

export type BodyProps = {
    ref: Ref<TextInput>;
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
};

const LINES = [
    {
        label: "First good thing",
        placeholder: journalTypes.gratitude.placeholder,
    },
    {
        label: "Second good thing",
        placeholder: "Someone, or something they did…",
    },
    { label: "Third good thing", placeholder: "One more, if it comes…" },
];

const onOneLine = (text: string) => text.replace(/\n/g, " ");

/** The parts share one limit, so each may have what the others leave. */
const limitFor = (part: string, whole: string) =>
    Math.max(0, BODY_LIMIT - lengthOf(whole) + lengthOf(part));

export function ThreeLines({ ref, value, error, onChangeText }: BodyProps) {
    const [parts, change] = useParts(THREE_LINES, value, onChangeText);
    const second = useRef<TextInput>(null);
    const third = useRef<TextInput>(null);
    const refs = [ref, second, third];
    const nextOf = [second, third];

    return (
        <View style={styles.parts}>
            {LINES.map((words, index) => {
                const part = parts[index] ?? "";
                const next = nextOf[index];
                return (
                    <View key={words.label} style={styles.line}>
                        <View style={styles.mark}>
                            <LineMark
                                icon={part.trim() ? "heart" : "heart-outline"}
                            />
                        </View>
                        <Field
                            style={styles.words}
                            ref={refs[index]}
                            {...words}
                            hideLabel
                            grows
                            countsLate
                            value={part}
                            limit={limitFor(part, value)}
                            error={index === 0 ? error : undefined}
                            onChangeText={typed =>
                                change(index, next ? onOneLine(typed) : typed)
                            }
                            {...(next && {
                                enterKeyHint: "next",
                                submitBehavior: "submit",
                                onSubmitEditing: () => next.current?.focus(),
                            })}
                        />
                    </View>
                );
            })}
        </View>
    );
}

export function AimAndStep({ ref, value, error, onChangeText }: BodyProps) {
    const [[aim = "", step = ""], change] = useParts(
        AIM_AND_STEP,
        value,
        onChangeText
    );
    return (
        <View style={styles.parts}>
            <Field
                ref={ref}
                hideLabel
                grows
                countsLate
                lines={4}
                label="Entry"
                placeholder={journalTypes.goal.placeholder}
                value={aim}
                limit={limitFor(aim, value)}
                error={error}
                onChangeText={typed => change(0, typed)}
            />
            <Field
                grows
                label="A first small step"
                placeholder="Something for tomorrow (optional)"
                value={step}
                enterKeyHint="done"
                submitBehavior="blurAndSubmit"
                onChangeText={typed => change(1, onOneLine(typed))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    parts: { gap: spacing.gap },
    line: { flexDirection: "row", gap: spacing.sm },
    mark: { paddingTop: 14 },
    words: { flex: 1 },
});

import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { Item } from "@/domain/cbt/answers";
import type { QuestionOf } from "@/domain/cbt/content/question";
import type { HelpLevel } from "@/domain/risk/riskWatch";
import { AnswerField } from "./AnswerField";
import { RatingSlider } from "./RatingSlider";

export type RowExtras<Row> = {
    help?: HelpLevel;
    /** Further fields of a row, under its text. */
    below?(row: Row, name: string, onChange: (row: Row) => void): ReactNode;
};

type Props<Row> = RowExtras<Row> & {
    question: QuestionOf<"list" | "sort" | "ladder">;
    /** What a screen reader calls this row. */
    name: string;
    item: Row;
    autoFocus: boolean;
    color: string;
    onChange: (item: Row) => void;
    onRemove: () => void;
};

export function ItemEditor<Row extends Item>({
    question,
    name,
    item,
    autoFocus,
    color,
    onChange,
    onRemove,
    help,
    below,
}: Props<Row>) {
    const [isAsking, setIsAsking] = useState(false);
    const isOwnWords =
        item.text !== "" && !question.suggestions.includes(item.text);

    function remove() {
        setIsAsking(false);
        onRemove();
    }

    return (
        <View style={(question.kind !== "list" || below) && styles.framed}>
            <View style={styles.line}>
                <AnswerField
                    hideLabel
                    label={name}
                    placeholder={question.hint}
                    autoFocus={autoFocus}
                    grows
                    help={help}
                    returnKeyType="done"
                    submitBehavior="blurAndSubmit"
                    value={item.text}
                    onChangeText={text => onChange({ ...item, text })}
                    style={styles.field}
                />
                <IconButton
                    icon="close"
                    label={`Remove ${name}`}
                    size={20}
                    color={colors.textSoft}
                    onPress={isOwnWords ? () => setIsAsking(true) : remove}
                />
            </View>
            {below?.(item, name, onChange)}
            {question.kind === "sort" && (
                <ChipGroup single label={`Sort ${name}`}>
                    {question.groups.map(({ id, label }) => (
                        <Chip
                            key={id}
                            single
                            label={label}
                            color={color}
                            selected={item.group === id}
                            onPress={() => onChange({ ...item, group: id })}
                        />
                    ))}
                </ChipGroup>
            )}
            {question.kind === "ladder" && (
                <RatingSlider
                    label="How hard is it?"
                    spokenLabel={`Rate ${name}`}
                    low={question.low}
                    high={question.high}
                    value={item.rating}
                    color={color}
                    onChange={rating => onChange({ ...item, rating })}
                />
            )}
            {isAsking && (
                <ConfirmDialog
                    danger
                    title="Remove this?"
                    message={item.text}
                    confirmLabel="Remove"
                    cancelLabel="Keep it"
                    onConfirm={remove}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    framed: {
        gap: spacing.sm,
        padding: spacing.gap,
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
    line: {
        flexDirection: "row",
        alignItems: "center",
        marginRight: -spacing.sm,
    },
    field: { flex: 1 },
});

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { type Item, writtenItems } from "@/domain/cbt/answers";
import type { QuestionOf } from "@/domain/cbt/content/question";
import { ItemEditor, type RowExtras } from "./ItemEditor";
import { LadderAdvice } from "./LadderAdvice";

type Props<Row> = RowExtras<Row> & {
    question: QuestionOf<"list" | "sort" | "ladder">;
    items: Row[];
    /** What a new row starts as. */
    blank: Row;
    color: string;
    onChange: (items: Row[]) => void;
};

export function ItemsQuestion<Row extends Item>({
    question,
    items,
    blank,
    color,
    onChange,
    ...extras
}: Props<Row>) {
    const [hasAddedRow, setHasAddedRow] = useState(false);
    const rows = items.length > 0 ? items : [blank];
    const unused = question.suggestions.filter(
        text => !items.some(item => item.text === text)
    );

    function addRow() {
        setHasAddedRow(true);
        onChange([...rows, blank]);
    }

    return (
        <View style={styles.list}>
            <Text variant="strong">{question.label}</Text>
            {rows.map((item, index) => (
                <ItemEditor
                    key={index}
                    {...extras}
                    question={question}
                    name={`${question.label} ${index + 1}`}
                    item={item}
                    autoFocus={hasAddedRow && item.text === ""}
                    color={color}
                    onChange={changed =>
                        onChange(
                            rows.map((row, at) =>
                                at === index ? changed : row
                            )
                        )
                    }
                    onRemove={() =>
                        onChange(rows.filter((_, at) => at !== index))
                    }
                />
            ))}
            {rows.length < question.most && (
                <ChipGroup label="Add to the list">
                    <Chip
                        icon="pencil-plus-outline"
                        label="Add another"
                        onPress={addRow}
                    />
                    {unused.map(text => (
                        <Chip
                            key={text}
                            icon="plus"
                            label={text}
                            spokenLabel={`Add ${text}`}
                            onPress={() =>
                                onChange([
                                    ...writtenItems(items),
                                    { ...blank, text },
                                ])
                            }
                        />
                    ))}
                </ChipGroup>
            )}
            {question.kind === "ladder" && (
                <LadderAdvice question={question} items={items} color={color} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
});

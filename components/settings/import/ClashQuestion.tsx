import { StyleSheet, View } from "react-native";
import { OptionCard } from "@/components/common/card/OptionCard";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import type { ImportAnswers } from "@/domain/import/diary";
import { countOf } from "@/domain/text/wording";

type Answer = ImportAnswers["onClash"];
type Props = {
    count: number;
    answer: Answer;
    onChange: (answer: Answer) => void;
};

const TITLE = "Add or replace?";

const CHOICES = [
    {
        value: "add",
        icon: "plus",
        title: "Add them",
        detail: "Those days will have both.",
    },
    {
        value: "replace",
        icon: "swap-horizontal",
        title: "Replace mine",
        detail: "Each row takes the place of one check-in. Any that you have edited stay as they are.",
    },
] as const;

/** Asks once about all the rows without a time that meet different check-ins on their days. */
export function ClashQuestion({ count, answer = "add", onChange }: Props) {
    if (count === 0) return null;
    return (
        <>
            <View>
                <Text variant="strong" role="heading">
                    {TITLE}
                </Text>
                <Text soft>
                    {countOf(
                        count,
                        "row without a time is for a day",
                        "rows without a time are for days"
                    )}{" "}
                    on which you already have a different check-in.
                </Text>
            </View>
            <View role="radiogroup" aria-label={TITLE} style={styles.choices}>
                {CHOICES.map(({ value, ...words }) => (
                    <OptionCard
                        key={value}
                        {...words}
                        selected={value === answer}
                        onPress={() => onChange(value)}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({ choices: { gap: spacing.gap } });

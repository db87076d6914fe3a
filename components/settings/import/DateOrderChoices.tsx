import { StyleSheet, View } from "react-native";
import { OptionCard } from "@/components/common/card/OptionCard";
import { spacing } from "@/constants/layout";
import { formatSpan } from "@/domain/dates/format";
import type { DateOrder, DateQuestion } from "@/domain/import/diary";
import { countOf } from "@/domain/text/wording";

type Props = {
    question: DateQuestion;
    chosen: DateOrder | null;
    onChoose: (order: DateOrder) => void;
};

export const DATE_ORDER_TITLE = "Which comes first?";

export const FIRST_PARTS: Record<DateOrder, string> = {
    "day-first": "The day",
    "month-first": "The month",
    "year-first": "The year",
};

export function DateOrderChoices({ question, chosen, onChoose }: Props) {
    return (
        <View
            role="radiogroup"
            aria-label={DATE_ORDER_TITLE}
            style={styles.choices}
        >
            {question.choices.map(({ order, range, unread }) => (
                <OptionCard
                    key={order}
                    icon="calendar-blank-outline"
                    title={FIRST_PARTS[order]}
                    detail={
                        formatSpan(range) +
                        (unread > 0
                            ? `, skipping ${countOf(unread, "row")}`
                            : "")
                    }
                    selected={order === chosen}
                    onPress={() => onChoose(order)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ choices: { gap: spacing.gap } });

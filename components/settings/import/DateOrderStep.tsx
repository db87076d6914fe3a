import { StyleSheet, View } from "react-native";
import { Frog } from "@/components/common/art/Frog";
import { Button } from "@/components/common/buttons/Button";
import { OptionCard } from "@/components/common/card/OptionCard";
import { spacing } from "@/constants/layout";
import { formatSpan } from "@/domain/dates/format";
import type { DateOrder, DateQuestion } from "@/domain/import/diary";
import type { ImportWork } from "@/hooks/import/useImportWork";
import { ImportPage } from "./ImportPage";
import { StepHeading } from "./StepHeading";

type Props = {
    work: ImportWork;
    question: DateQuestion;
    chosen: DateOrder | null;
    onChoose: (order: DateOrder) => void;
    onNext: () => void;
};

const TITLE = "Which comes first?";

const ORDER_NAMES: Record<DateOrder, string> = {
    "day-first": "The day",
    "month-first": "The month",
    "year-first": "The year",
};

export function DateOrderStep({
    work,
    question,
    chosen,
    onChoose,
    onNext,
}: Props) {
    return (
        <ImportPage
            work={work}
            announcement={TITLE}
            action={
                <Button label="Continue" disabled={!chosen} onPress={onNext} />
            }
        >
            <StepHeading
                title={TITLE}
                detail={`A date like ${question.example} can be read more than one way.`}
                art={<Frog pose="okay" size={76} />}
            />
            <View role="radiogroup" aria-label={TITLE} style={styles.choices}>
                {question.choices.map(({ order, range }) => (
                    <OptionCard
                        key={order}
                        icon="calendar-blank-outline"
                        title={ORDER_NAMES[order]}
                        detail={formatSpan(range)}
                        selected={order === chosen}
                        onPress={() => onChoose(order)}
                    />
                ))}
            </View>
        </ImportPage>
    );
}

const styles = StyleSheet.create({ choices: { gap: spacing.gap } });

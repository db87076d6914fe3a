import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../../constants/layout";
import type { QuestionOf } from "../../../../domain/cbt/content/question";
import { quizOptions, quizVerdict } from "../../../../domain/cbt/quiz";
import { OptionCard } from "../../../common/card/OptionCard";
import { FrogSays } from "../parts/FrogSays";
import { Quote } from "../parts/Quote";

type Props = {
    question: QuestionOf<"quiz">;
    chosen: string | undefined;
    color: string;
    onChange: (chosen: string[]) => void;
};

export function QuizQuestion({ question, chosen, color, onChange }: Props) {
    return (
        <>
            <Quote
                label="Which fits?"
                lines={[`“${question.label}”`]}
                color={color}
            />
            <View
                role="radiogroup"
                aria-label={question.label}
                style={styles.options}
            >
                {quizOptions(question).map(({ id, label, detail, icon }) => (
                    <Fragment key={id}>
                        <OptionCard
                            title={label}
                            detail={detail}
                            icon={icon}
                            color={color}
                            selected={id === chosen}
                            onPress={() => onChange([id])}
                        />
                        {id === chosen && (
                            <FrogSays
                                title={quizVerdict(question, id)}
                                words={question.explanation}
                            />
                        )}
                    </Fragment>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.sm },
});

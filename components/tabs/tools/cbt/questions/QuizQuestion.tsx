import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { OptionCard } from "@/components/common/card/OptionCard";
import { FrogSays } from "@/components/tabs/tools/cbt/parts/FrogSays";
import { Quote } from "@/components/tabs/tools/cbt/parts/Quote";
import { spacing } from "@/constants/layout";
import type { QuestionOf } from "@/domain/cbt/content/question";
import { quizOptions, quizVerdict } from "@/domain/cbt/quiz";

type Props = {
    question: QuestionOf<"quiz">;
    chosen: string | undefined;
    color: string;
    onChange: (chosen: string[]) => void;
};

/** Once answered, the other options make way, so that the verdict is in view on a small phone. */
export function QuizQuestion({ question, chosen, color, onChange }: Props) {
    const options = quizOptions(question);
    const answer = options.find(({ id }) => id === chosen);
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
                {(answer ? [answer] : options).map(
                    ({ id, label, detail, icon }) => (
                        <OptionCard
                            key={id}
                            title={label}
                            detail={detail}
                            icon={icon}
                            color={color}
                            selected={id === chosen}
                            onPress={() => onChange([id])}
                        />
                    )
                )}
            </View>
            {answer && (
                <>
                    <FrogSays
                        title={quizVerdict(question, answer.id)}
                        words={question.explanation}
                    />
                    <TextButton
                        small
                        label="Choose again"
                        color={color}
                        onPress={() => onChange([])}
                    />
                </>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.sm },
});

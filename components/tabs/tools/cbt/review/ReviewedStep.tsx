import { StyleSheet, View } from "react-native";
import type { PastAttempt } from "@/actions/cbt/readPastAttempt";
import { Notice } from "@/components/common/card/Notice";
import { Text } from "@/components/common/text/Text";
import { AnswerList } from "@/components/tabs/tools/cbt/parts/AnswerList";
import { Caution } from "@/components/tabs/tools/cbt/parts/Caution";
import { StepReading } from "@/components/tabs/tools/cbt/reading/StepReading";
import { WeekComparison } from "@/components/tabs/tools/cbt/sleep/WeekComparison";
import { spacing } from "@/constants/layout";
import { describeAnswer, formatSleepWindow } from "@/domain/cbt/describeAnswer";
import type { Passage } from "@/domain/cbt/transcript";
import type { Answered } from "@/domain/cbt/worksheet";
import { useServices } from "@/hooks/contexts";

type Props = { passage: Passage; past: PastAttempt; color: string };

export function ReviewedStep({ passage, past, color }: Props) {
    const uses24Hours = useServices().locale.uses24Hours();
    const { step, isReadable, answered } = passage;
    const weeks = past.snapshot?.sleepWeeks;

    function remarkOn({ question, answers }: Answered) {
        if (question.kind === "quiz")
            return (
                <Text key={question.id} soft>
                    {question.explanation}
                </Text>
            );
        if (question.kind !== "sleepWindow") return null;

        const { window } = past.sheet.sleep;
        const hoursNow = window && formatSleepWindow(window, uses24Hours);
        const [hoursThen] = describeAnswer(question, answers, uses24Hours);
        if (hoursNow === hoursThen) return null;
        const message = hoursNow
            ? `Your window has moved since then. It is now ${hoursNow}.`
            : "This window has ended, so you no longer keep to these hours.";
        return <Notice key={question.id} message={message} />;
    }

    return (
        <View style={[styles.step, isReadable && styles.apart]}>
            {isReadable ? (
                <StepReading step={step} color={color} />
            ) : (
                <Caution message={step.caution} />
            )}
            {step.sleep === "comparison" &&
                (weeks ? (
                    <WeekComparison {...weeks} />
                ) : (
                    <Notice message="Your diary had fewer than the 14 nights that comparing takes." />
                ))}
            <AnswerList answered={answered} color={color} />
            {answered.map(remarkOn)}
        </View>
    );
}

const styles = StyleSheet.create({
    step: { gap: spacing.gap },
    apart: { marginTop: spacing.gap },
});

import { StyleSheet, View } from "react-native";
import type { PastAttempt } from "@/actions/cbt/readPastAttempt";
import { Text } from "@/components/common/text/Text";
import { AnswerList } from "@/components/tabs/tools/cbt/parts/AnswerList";
import { Caution } from "@/components/tabs/tools/cbt/parts/Caution";
import { Takeaway } from "@/components/tabs/tools/cbt/parts/Takeaway";
import { StepReading } from "@/components/tabs/tools/cbt/reading/StepReading";
import { RatingShifts } from "@/components/tabs/tools/cbt/session/RatingShifts";
import { spacing } from "@/constants/layout";
import { transcriptOf } from "@/domain/cbt/transcript";
import { recapOf } from "@/domain/cbt/worksheet";

type Props = { past: PastAttempt; isLocked: boolean; color: string };

/** A whole session on one page. While it is locked, only the user's own answers. */
export function Transcript({
    past: { attempt, sheet },
    isLocked,
    color,
}: Props) {
    const { shifts, risk } = recapOf(sheet);
    return (
        <>
            {!isLocked && (
                <Takeaway words={sheet.session.takeaway} risk={risk} />
            )}
            <RatingShifts shifts={shifts} color={color} />
            {transcriptOf(sheet, attempt.answers, isLocked).map(
                ({ step, isReadable, answered }) => (
                    <View
                        key={step.id}
                        style={[styles.step, isReadable && styles.apart]}
                    >
                        {isReadable && (
                            <StepReading step={step} color={color} />
                        )}
                        <Caution message={step.caution} />
                        <AnswerList answered={answered} color={color} />
                        {answered.map(
                            ({ question }) =>
                                question.kind === "quiz" && (
                                    <Text key={question.id} soft>
                                        {question.explanation}
                                    </Text>
                                )
                        )}
                    </View>
                )
            )}
        </>
    );
}

const styles = StyleSheet.create({
    step: { gap: spacing.gap },
    apart: { marginTop: spacing.gap },
});

import { useNavigation } from "@react-navigation/native";
import type { PastAttempt } from "@/actions/cbt/readPastAttempt";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Text } from "@/components/common/text/Text";
import { HelpLink } from "@/components/crisis/HelpLink";
import { AnswerList } from "@/components/tabs/tools/cbt/parts/AnswerList";
import { Highlight } from "@/components/tabs/tools/cbt/parts/Highlight";
import { SetAside } from "@/components/tabs/tools/cbt/review/SetAside";
import { RatingShifts } from "@/components/tabs/tools/cbt/session/RatingShifts";
import { programmeColors } from "@/constants/programmeColors";
import { isExercise } from "@/domain/cbt/content/exercises";
import { describeAnswer } from "@/domain/cbt/describeAnswer";
import { exerciseReviewOf } from "@/domain/cbt/transcript";

type Props = { past: PastAttempt };

/** A thought record or a worry in the user's own words, without the lesson around it. */
export function ExerciseAnswers({ past: { attempt, sheet, snapshot } }: Props) {
    const navigation = useNavigation();
    const color = programmeColors[sheet.programme.id];
    const { shifts, answered, risk, setAside } = exerciseReviewOf(
        sheet,
        snapshot
    );
    const subject = answered.filter(({ question }) =>
        ["thought", "worry"].includes(question.id)
    );
    const balanced = answered.find(
        ({ question }) => question.id === "balancedThought"
    );
    const rest = answered.filter(
        each => each !== balanced && !subject.includes(each)
    );
    return (
        <>
            <HelpLink risk={risk} />
            <AnswerList answered={subject} color={color} />
            {balanced && (
                <Highlight
                    icon="scale-balance"
                    label={balanced.question.label}
                    color={color}
                >
                    <Text variant="medium">
                        {describeAnswer(balanced.question, balanced.answers)}
                    </Text>
                </Highlight>
            )}
            <RatingShifts shifts={shifts} color={color} />
            <AnswerList answered={rest} color={color} />
            {isExercise(attempt) ? (
                <SetAside answered={setAside} color={color} />
            ) : (
                <TextButton
                    small
                    label={`Reread the session, “${sheet.session.title}”`}
                    onPress={() =>
                        navigation.navigate("SessionReview", {
                            attemptId: attempt.id,
                        })
                    }
                />
            )}
        </>
    );
}

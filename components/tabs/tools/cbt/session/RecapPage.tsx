import { SectionTitle } from "@/components/common/text/SectionTitle";
import { Text } from "@/components/common/text/Text";
import { AnswerList } from "@/components/tabs/tools/cbt/parts/AnswerList";
import { PracticeCard } from "@/components/tabs/tools/cbt/parts/PracticeCard";
import { Takeaway } from "@/components/tabs/tools/cbt/parts/Takeaway";
import { CurrentWindow } from "@/components/tabs/tools/cbt/sleep/CurrentWindow";
import { windowQuestionOf } from "@/domain/cbt/sleep/windowAnswers";
import { recapOf, type Worksheet } from "@/domain/cbt/worksheet";
import { RatingShifts } from "./RatingShifts";

type Props = { sheet: Worksheet; color: string };

export function RecapPage({ sheet, color }: Props) {
    const { shifts, answered, practice, risk } = recapOf(sheet);
    const written = answered.filter(
        ({ question }) => question.kind !== "sleepWindow"
    );
    return (
        <>
            <Text variant="headline" role="heading">
                To take with you
            </Text>
            <Takeaway words={sheet.session.takeaway} risk={risk} />
            <RatingShifts shifts={shifts} color={color} />
            {windowQuestionOf(sheet.session) && (
                <CurrentWindow plan={sheet.sleep} />
            )}
            <PracticeCard practice={practice} color={color} />
            {written.length > 0 && <SectionTitle title="In your words" />}
            <AnswerList answered={written} color={color} />
        </>
    );
}

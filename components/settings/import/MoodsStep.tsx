import { Button } from "@/components/common/buttons/Button";
import { LongList } from "@/components/common/rows/LongList";
import type {
    Diary,
    ImportAnswers,
    MoodChoice,
    WrittenMood,
} from "@/domain/import/diary";
import { choiceFor, namedMoods } from "@/domain/import/moods";
import { countOf, formatCount } from "@/domain/text/wording";
import type { ImportWork } from "@/hooks/import/useImportWork";
import { ImportPage, type Position } from "./ImportPage";
import { MoodMatch } from "./MoodMatch";
import { ScaleQuestion } from "./ScaleQuestion";
import { StepHeading } from "./StepHeading";

type Props = {
    work: ImportWork;
    position?: Position;
    diary: Diary;
    answers: ImportAnswers;
    onAnswer: (answer: Partial<ImportAnswers>) => void;
    onNext: () => void;
};

const TITLE = "Match your moods";

/** With more than this, the list ends in one answer for all that are left. */
const MANY_NAMES = 12;

export function MoodsStep({
    work,
    position,
    diary,
    answers,
    onAnswer,
    onNext,
}: Props) {
    const named = namedMoods(diary, answers);
    const left = named.filter(mood => !choiceFor(mood, diary, answers));
    const isDone = left.length === 0;
    const offersRest = named.length > MANY_NAMES && left.length > 1;

    function choose(chosen: WrittenMood[], choice: MoodChoice | null) {
        const moods = new Map(answers.moods);
        for (const { name } of chosen) moods.set(name, choice);
        onAnswer({ moods });
    }

    return (
        <ImportPage
            fixed
            work={work}
            position={position}
            announcement={TITLE}
            action={
                <Button
                    label={
                        isDone
                            ? "Continue"
                            : `${formatCount(left.length)} left to match`
                    }
                    disabled={!isDone}
                    onPress={onNext}
                />
            }
        >
            <LongList
                data={named}
                extraData={answers}
                keyExtractor={({ name }) => name}
                renderItem={({ item }) => (
                    <MoodMatch
                        name={item.name}
                        detail={countOf(item.count, "check-in")}
                        chosen={choiceFor(item, diary, answers)}
                        onChoose={choice => choose([item], choice)}
                    />
                )}
                ListHeaderComponent={
                    <>
                        <StepHeading
                            title={TITLE}
                            detail={
                                named.every(({ proposal }) => proposal)
                                    ? "This is how I'd match them to faces. Change anything that I got wrong."
                                    : "Only you know what some of these meant. Choose the nearest face, or skip their rows."
                            }
                        />
                        {diary.scale && (
                            <ScaleQuestion
                                moods={diary.moods}
                                proposal={diary.scale}
                                scale={answers.scale ?? diary.scale}
                                onChange={scale => onAnswer({ scale })}
                            />
                        )}
                    </>
                }
                ListFooterComponent={
                    offersRest ? (
                        <MoodMatch
                            name="All the rest"
                            detail={countOf(left.length, "mood")}
                            onChoose={choice => choose(left, choice)}
                        />
                    ) : null
                }
            />
        </ImportPage>
    );
}

import { FlashList } from "@shopify/flash-list";
import { Button } from "@/components/common/buttons/Button";
import type { Mood } from "@/domain/entities/moodEntry";
import type { MoodQuestion } from "@/domain/import/diary";
import { countOf, formatCount } from "@/domain/text/wording";
import type { ImportWork } from "@/hooks/import/useImportWork";
import { ImportPage } from "./ImportPage";
import { MoodMatch } from "./MoodMatch";
import { StepHeading } from "./StepHeading";

type Props = {
    work: ImportWork;
    questions: MoodQuestion[];
    chosen: ReadonlyMap<string, Mood>;
    onChoose: (names: string[], mood: Mood) => void;
    onNext: () => void;
};

const TITLE = "Match your moods";

/** With more than this, the list ends in one answer for all that are left. */
const MANY_QUESTIONS = 12;

export function MoodsStep({
    work,
    questions,
    chosen,
    onChoose,
    onNext,
}: Props) {
    const left = questions
        .map(({ name }) => name)
        .filter(name => !chosen.has(name));
    const isDone = left.length === 0;
    const offersRest = questions.length > MANY_QUESTIONS && left.length > 1;

    return (
        <ImportPage
            fixed
            work={work}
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
            <FlashList
                data={questions}
                extraData={chosen}
                keyExtractor={({ name }) => name}
                renderItem={({ item: { name, count } }) => (
                    <MoodMatch
                        name={name}
                        detail={countOf(count, "check-in")}
                        chosen={chosen.get(name)}
                        onChoose={mood => onChoose([name], mood)}
                    />
                )}
                ListHeaderComponent={
                    <StepHeading
                        title={TITLE}
                        detail="Only you know what these meant. Choose the nearest face for each."
                    />
                }
                ListFooterComponent={
                    offersRest ? (
                        <MoodMatch
                            name="All the rest"
                            detail={countOf(left.length, "mood")}
                            onChoose={mood => onChoose(left, mood)}
                        />
                    ) : null
                }
                maintainVisibleContentPosition={{ disabled: true }}
                showsVerticalScrollIndicator={false}
            />
        </ImportPage>
    );
}

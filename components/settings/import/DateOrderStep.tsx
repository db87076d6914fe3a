import { Frog } from "@/components/common/art/Frog";
import { Button } from "@/components/common/buttons/Button";
import type { DateOrder, DateQuestion } from "@/domain/import/diary";
import type { ImportWork } from "@/hooks/import/useImportWork";
import { DATE_ORDER_TITLE, DateOrderChoices } from "./DateOrderChoices";
import { ImportPage, type Position } from "./ImportPage";
import { StepHeading } from "./StepHeading";

type Props = {
    work: ImportWork;
    position?: Position;
    question: DateQuestion;
    chosen: DateOrder | null;
    onChoose: (order: DateOrder) => void;
    onNext: () => void;
};

export function DateOrderStep({ work, position, onNext, ...choices }: Props) {
    return (
        <ImportPage
            work={work}
            position={position}
            announcement={DATE_ORDER_TITLE}
            action={
                <Button
                    label="Continue"
                    disabled={!choices.chosen}
                    onPress={onNext}
                />
            }
        >
            <StepHeading
                title={DATE_ORDER_TITLE}
                detail={`A date like ${choices.question.example} can be read more than one way.`}
                art={<Frog pose="okay" size={76} />}
            />
            <DateOrderChoices {...choices} />
        </ImportPage>
    );
}

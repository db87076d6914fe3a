import { useState } from "react";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { colors } from "@/constants/colors";
import type { DateOrder, DateQuestion } from "@/domain/import/diary";
import {
    DATE_ORDER_TITLE,
    DateOrderChoices,
    FIRST_PARTS,
} from "./DateOrderChoices";

type Props = {
    question: DateQuestion;
    answer: DateOrder | null;
    onChange: (order: DateOrder) => void;
};

/** Says how the dates were read, and lets that be changed. Nothing if there is only one way. */
export function DateOrderRow({ question, answer, onChange }: Props) {
    const [isChanging, setIsChanging] = useState(false);
    const order = answer ?? question.proposal;
    if (!order || question.choices.length < 2) return null;
    return (
        <>
            <RowGroup>
                <Row
                    icon="calendar-blank-outline"
                    color={colors.moon}
                    title={`${FIRST_PARTS[order]} comes first`}
                    detail={`In dates like ${question.example}`}
                    onPress={() => setIsChanging(true)}
                />
            </RowGroup>
            {isChanging && (
                <Sheet
                    title={DATE_ORDER_TITLE}
                    onClose={() => setIsChanging(false)}
                >
                    <DateOrderChoices
                        question={question}
                        chosen={order}
                        onChoose={chosen => {
                            setIsChanging(false);
                            if (chosen !== order) onChange(chosen);
                        }}
                    />
                </Sheet>
            )}
        </>
    );
}

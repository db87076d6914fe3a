import { useState } from "react";
import { deleteSafetyAnswers } from "@/actions/cbt/deleteAttempt";
import { TextButton } from "@/components/common/buttons/TextButton";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { AnswerList } from "@/components/tabs/tools/cbt/parts/AnswerList";
import { colors } from "@/constants/colors";
import { programmeColors } from "@/constants/programmeColors";
import type { Answered } from "@/domain/cbt/worksheet";
import { toast } from "@/hooks/toast/toast";

type Props = { answered: Answered[] };

export function SafetyAnswers({ answered }: Props) {
    const [isAsking, setIsAsking] = useState(false);
    return (
        <>
            {answered.length > 0 && (
                <SectionTitle
                    title="Safety answers"
                    right={
                        <TextButton
                            small
                            icon="trash-can-outline"
                            label="Delete"
                            spokenLabel="Delete your safety answers"
                            color={colors.textSoft}
                            onPress={() => setIsAsking(true)}
                        />
                    }
                />
            )}
            <AnswerList answered={answered} color={programmeColors.insomnia} />
            {isAsking && (
                <DeleteDialog
                    title="Delete your safety answers?"
                    message="They will be gone for good, from every session. Any sleep window ends, and the questions are asked again before a new one."
                    cancelLabel="Keep them"
                    action={deleteSafetyAnswers}
                    onDeleted={() => toast("Safety answers deleted")}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </>
    );
}

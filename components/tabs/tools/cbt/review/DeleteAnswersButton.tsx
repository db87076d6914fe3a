import { useState } from "react";
import { deleteAttempt } from "@/actions/cbt/deleteAttempt";
import type { PastAttempt } from "@/actions/cbt/readPastAttempt";
import { IconButton } from "@/components/common/buttons/IconButton";
import { OptionCard } from "@/components/common/card/OptionCard";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { colors } from "@/constants/colors";
import { holdsSafetyAnswers } from "@/domain/cbt/sleep/safetyAnswers";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { toast } from "@/hooks/toast/toast";

type Props = { past: PastAttempt };

export function DeleteAnswersButton({ past }: Props) {
    const [isAsking, setIsAsking] = useState(false);
    const [withSafetyAnswers, setWithSafetyAnswers] = useState(false);
    const goBack = useGoBack();
    const { attempt, sheet, count, isAloneInProgramme } = past;
    const hasSafetyAnswers = holdsSafetyAnswers(sheet.standing);
    const windowEnds = sheet.sleep.window ? "Your sleep window then ends." : "";

    const message = [
        "They will be gone for good.",
        count > 1 && "Answers from other times you did this session are kept.",
        hasSafetyAnswers &&
            (isAloneInProgramme
                ? `The health conditions and warning signs that you ticked go with them. ${windowEnds}`
                : "The health conditions and warning signs that you ticked are kept, because they decide what is safe in the other sessions."),
    ];

    return (
        <>
            <IconButton
                icon="trash-can-outline"
                label="Delete these answers"
                color={colors.textSoft}
                onPress={() => {
                    setWithSafetyAnswers(false);
                    setIsAsking(true);
                }}
            />
            {isAsking && (
                <DeleteDialog
                    title="Delete these answers?"
                    message={message.filter(Boolean).join(" ").trim()}
                    cancelLabel="Keep them"
                    action={context =>
                        deleteAttempt(context, attempt, { withSafetyAnswers })
                    }
                    onDeleted={() => {
                        toast("Answers deleted");
                        goBack();
                    }}
                    onClose={() => setIsAsking(false)}
                >
                    {hasSafetyAnswers && !isAloneInProgramme && (
                        <OptionCard
                            multiple
                            title="Delete those too"
                            detail={windowEnds}
                            color={colors.rose}
                            selected={withSafetyAnswers}
                            onPress={() => setWithSafetyAnswers(was => !was)}
                        />
                    )}
                </DeleteDialog>
            )}
        </>
    );
}

import { useState } from "react";
import { deleteAttempt } from "@/actions/cbt/deleteAttempt";
import { IconButton } from "@/components/common/buttons/IconButton";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { colors } from "@/constants/colors";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { toast } from "@/hooks/toast/toast";

type Props = { attempt: CbtProgress };

export function DeleteAnswersButton({ attempt }: Props) {
    const [isAsking, setIsAsking] = useState(false);
    const goBack = useGoBack();

    return (
        <>
            <IconButton
                icon="trash-can-outline"
                label="Delete these answers"
                color={colors.textSoft}
                onPress={() => setIsAsking(true)}
            />
            {isAsking && (
                <DeleteDialog
                    title="Delete these answers?"
                    message="They will be gone for good. Answers from other times you did this session are kept."
                    cancelLabel="Keep them"
                    action={context => deleteAttempt(context, attempt)}
                    onDeleted={() => {
                        toast("Answers deleted");
                        goBack();
                    }}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </>
    );
}

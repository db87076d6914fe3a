import { useState } from "react";
import { colors } from "../../../constants/colors";
import { IconButton } from "../../common/buttons/IconButton";
import { ConfirmDialog } from "../../common/overlay/ConfirmDialog";

type Props = { onDelete: () => void };

export function DeleteAnswersButton({ onDelete }: Props) {
    const [isAsking, setIsAsking] = useState(false);

    function confirm() {
        setIsAsking(false);
        onDelete();
    }

    return (
        <>
            <IconButton
                icon="trash-can-outline"
                label="Delete these answers"
                color={colors.textSoft}
                onPress={() => setIsAsking(true)}
            />
            {isAsking && (
                <ConfirmDialog
                    danger
                    title="Delete these answers?"
                    message="They will be gone for good. Answers from other times you did this session are kept."
                    confirmLabel="Delete"
                    cancelLabel="Keep them"
                    onConfirm={confirm}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </>
    );
}

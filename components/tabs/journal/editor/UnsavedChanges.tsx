import { useState } from "react";
import { Notice } from "@/components/common/card/Notice";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";

type Props = { onDiscard: () => void };

export function UnsavedChanges({ onDiscard }: Props) {
    const [isAsking, setIsAsking] = useState(false);
    return (
        <>
            <Notice
                icon="history"
                message="Your unsaved changes were kept."
                action={{
                    label: "Discard changes",
                    onPress: () => setIsAsking(true),
                }}
            />
            {isAsking && (
                <ConfirmDialog
                    danger
                    title="Discard your changes?"
                    message="The entry goes back to how you last saved it."
                    confirmLabel="Discard"
                    cancelLabel="Keep them"
                    onConfirm={onDiscard}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </>
    );
}

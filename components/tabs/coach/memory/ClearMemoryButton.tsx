import { useState } from "react";
import { clearMemory } from "@/actions/coach/forget";
import { Button } from "@/components/common/buttons/Button";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { Problem } from "@/components/common/text/Problem";
import { useAction } from "@/hooks/actions/useAction";
import { toast } from "@/hooks/toast/toast";

export function ClearMemoryButton() {
    const [isAsking, setIsAsking] = useState(false);
    const clear = useAction(clearMemory, {
        inline: true,
        failure: "That couldn't be cleared. Please try again.",
        onDone: () => toast("Memory cleared"),
    });
    return (
        <>
            <Button
                label="Clear memory"
                tone="secondary"
                icon="eraser"
                onPress={() => setIsAsking(true)}
            />
            {isAsking && (
                <ConfirmDialog
                    danger
                    title="Clear the coach's memory?"
                    message="It will start afresh. Your conversations stay on this phone."
                    confirmLabel="Clear"
                    cancelLabel="Keep it"
                    onConfirm={clear.run}
                    onClose={() => setIsAsking(false)}
                >
                    <Problem center message={clear.problem} />
                </ConfirmDialog>
            )}
        </>
    );
}

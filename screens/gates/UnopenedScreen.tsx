import { useState } from "react";
import { BackHandler } from "react-native";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Button } from "@/components/common/buttons/Button";
import { TypedConfirmDialog } from "@/components/common/overlay/TypedConfirmDialog";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { CrisisCard } from "@/components/crisis/CrisisCard";
import { CrisisHelpButton } from "@/components/crisis/CrisisHelpButton";
import { messageFor } from "@/domain/errors/Refusal";
import { useBackButton } from "@/hooks/navigation/useBackButton";

type Props = { error: unknown; onRetry: () => void; onStartOver: () => void };

/** Shown when the database will not open. Nothing is erased unless the user asks. */
export function UnopenedScreen({ error, onRetry, onStartOver }: Props) {
    const [showing, setShowing] = useState<"help" | "startOver" | null>(null);
    const close = () => setShowing(null);
    useBackButton(() => (showing ? close() : BackHandler.exitApp()));

    if (showing === "help") return <CrisisCard onClose={close} />;
    return (
        <Screen
            footer={
                <>
                    <Button label="Retry" onPress={onRetry} />
                    <Button
                        label="Start over"
                        tone="quiet"
                        small
                        onPress={() => setShowing("startOver")}
                    />
                </>
            }
        >
            <EmptyState
                art={<FrogOnPad pose="low" />}
                title="Your journal didn't open"
                message={messageFor(
                    error,
                    "Nothing has been deleted. Retry, or restart your phone."
                )}
            >
                <CrisisHelpButton onPress={() => setShowing("help")} />
            </EmptyState>
            {showing === "startOver" && (
                <TypedConfirmDialog
                    title="Start over?"
                    message="This deletes the journal on this phone for good. If you have a backup, you can import it afterwards."
                    confirmLabel="Delete and start over"
                    onConfirm={onStartOver}
                    onClose={close}
                />
            )}
        </Screen>
    );
}

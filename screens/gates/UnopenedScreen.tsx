import { useState } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { Scene } from "@/components/common/art/Scene";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { TypedConfirmDialog } from "@/components/common/overlay/TypedConfirmDialog";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { CrisisCard } from "@/components/crisis/CrisisCard";
import { CrisisHelpButton } from "@/components/crisis/CrisisHelpButton";
import { BackupIntro } from "@/components/settings/backup/BackupIntro";
import { RecoveryCodeField } from "@/components/settings/backup/RecoveryCodeField";
import { OldPhoneAdvice } from "@/components/unopened/OldPhoneAdvice";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { messageFor } from "@/domain/errors/Refusal";
import { useRecoverKey } from "@/hooks/backup/useRecoverKey";
import { useIsLargeText } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { useBackButton } from "@/hooks/navigation/useBackButton";
import { KeyNotFound } from "@/services/sqlite/sqlite";

type Props = { error: unknown; onRetry: () => void; onStartOver: () => void };

/** Shown when the database will not open. Nothing is erased unless the user asks. */
export function UnopenedScreen({ error, onRetry, onStartOver }: Props) {
    const hasSpareKey = error instanceof KeyNotFound && error.hasSpareKey;
    const isKeyGone = error instanceof KeyNotFound && !error.mayReturn;
    const startsAtCode = hasSpareKey && isKeyGone;

    const [asksForCode, setAsksForCode] = useState(startsAtCode);
    const [showing, setShowing] = useState<"help" | "startOver" | null>(null);
    const form = useRecoverKey(onRetry);
    const isNarrow = useIsNarrow();
    const isLargeText = useIsLargeText();
    const close = () => setShowing(null);
    const askForCode = () => setAsksForCode(true);

    useBackButton(() => {
        if (showing) close();
        else if (asksForCode !== startsAtCode) setAsksForCode(startsAtCode);
        else BackHandler.exitApp();
    });

    if (showing === "help") return <CrisisCard onClose={close} />;

    const header = (
        <View style={styles.header}>
            <CrisisHelpButton onPress={() => setShowing("help")} />
        </View>
    );

    if (asksForCode) {
        return (
            <Screen
                key="code"
                header={header}
                footer={
                    <Button
                        label="Open my journal"
                        busy={form.isRunning}
                        onPress={form.submit}
                    />
                }
            >
                <BackupIntro
                    art={
                        !isNarrow && (
                            <FrogOnPad
                                pose="good"
                                icon="key-variant"
                                color={colors.moon}
                            />
                        )
                    }
                    title="Enter your code"
                    message="Your journal is here, but its key is missing."
                />
                <RecoveryCodeField
                    value={form.typed}
                    error={form.problem}
                    onChange={form.change}
                    onSubmit={form.submit}
                />
                <TextButton
                    label="I don't have my code"
                    onPress={() => setAsksForCode(false)}
                />
            </Screen>
        );
    }

    const wayIn = isKeyGone ? (
        hasSpareKey && <Button label="Enter the code" onPress={askForCode} />
    ) : (
        <Button label="Retry" onPress={onRetry} />
    );

    return (
        <Screen
            header={header}
            footer={
                <>
                    {wayIn}
                    <Button
                        label="Start over"
                        tone={wayIn ? "quiet" : "secondary"}
                        small={Boolean(wayIn)}
                        onPress={() => setShowing("startOver")}
                    />
                </>
            }
        >
            {isKeyGone ? (
                <OldPhoneAdvice hasSpareKey={hasSpareKey} />
            ) : (
                <EmptyState
                    art={!isLargeText && <Scene name="failed" />}
                    title="Your journal didn't open"
                    message={messageFor(
                        error,
                        "Nothing has been deleted. Retry, or restart your phone."
                    )}
                >
                    {hasSpareKey && (
                        <TextButton
                            label="Use my recovery code"
                            onPress={askForCode}
                        />
                    )}
                </EmptyState>
            )}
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

const styles = StyleSheet.create({
    header: { alignItems: "flex-end", paddingHorizontal: spacing.gutter },
});

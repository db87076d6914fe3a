import { useEffect } from "react";
import { BackHandler, Keyboard } from "react-native";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Button } from "@/components/common/buttons/Button";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { CrisisCard } from "@/components/crisis/CrisisCard";
import { CrisisHelpButton } from "@/components/crisis/CrisisHelpButton";
import { colors } from "@/constants/colors";
import { useUnlock } from "@/hooks/lock/useUnlock";
import { useBackButton } from "@/hooks/navigation/useBackButton";

type Props = {
    needsHelp: boolean;
    onOpenHelp: () => void;
    onCloseHelp: () => void;
};

export function LockScreen({ needsHelp, onOpenHelp, onCloseHelp }: Props) {
    const { unlock, hasGivenUp } = useUnlock({ isPaused: needsHelp });

    useEffect(() => Keyboard.dismiss(), []);
    // Back must not reach the screens that are hidden behind the lock.
    useBackButton(() => (needsHelp ? onCloseHelp() : BackHandler.exitApp()));

    if (needsHelp) return <CrisisCard onClose={onCloseHelp} />;
    return (
        <Screen
            footer={
                <>
                    <Button
                        label={hasGivenUp ? "Try again" : "Unlock"}
                        icon="lock-open-variant"
                        onPress={unlock}
                    />
                    <CrisisHelpButton onPress={onOpenHelp} />
                </>
            }
        >
            <EmptyState
                art={<FrogOnPad pose="calm" icon="lock" color={colors.moon} />}
                title="Moonpond is locked"
                message={
                    hasGivenUp
                        ? "Your phone didn't recognise you. Try again when you're ready."
                        : "Unlock it with your face, fingerprint or passcode."
                }
            />
        </Screen>
    );
}

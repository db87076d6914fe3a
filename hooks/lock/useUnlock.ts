import { useEffect, useEffectEvent } from "react";
import { AUTOMATIC_PROMPTS } from "@/domain/lock/relock";
import { useIsForeground } from "@/hooks/phone/useForeground";
import { useLockStore } from "@/stores/lockStore";
import { useOwnerPrompt } from "./useOwnerPrompt";

/** Prompts by itself until it is cancelled or has failed three times. */
export function useUnlock({ isPaused }: { isPaused: boolean }) {
    const prompt = useOwnerPrompt();
    const isForeground = useIsForeground();
    const { failures, wasCancelled } = useLockStore();

    const unlock = () =>
        void prompt("Unlock Moonpond").then(verdict => {
            if (verdict === "failed")
                useLockStore.setState({ failures: failures + 1 });
            if (verdict === "cancelled")
                useLockStore.setState({ wasCancelled: true });
        });

    const hasGivenUp = failures >= AUTOMATIC_PROMPTS;
    const isDue = isForeground && !isPaused && !wasCancelled && !hasGivenUp;
    const promptByItself = useEffectEvent(unlock);
    useEffect(() => {
        if (isDue) promptByItself();
    }, [isDue, failures]);

    return { unlock, hasGivenUp };
}
